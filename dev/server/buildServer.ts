import { createServer, type Server } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { handlePreviewApi } from './previewApi';

/** Serves the output of `npm run build:preview` on the loopback interface. */
export function startBuildServer(port: number): Server {
  const serveFile = sirv(path.resolve(__dirname, '../preview/dist'), { dev: true });
  return createServer((request, response) =>
    handlePreviewApi(request, response, () => serveFile(request, response)),
  ).listen(port, '127.0.0.1');
}
