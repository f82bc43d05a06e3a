import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { handlePreviewApi } from './previewApi';

// Serves the output of `npm run build:preview` on the port given as the first argument.
const serveFile = sirv(path.resolve(__dirname, '../preview/dist'), { dev: true });

createServer((request, response) =>
  handlePreviewApi(request, response, () => serveFile(request, response)),
).listen(Number(process.argv[2]), '127.0.0.1');
