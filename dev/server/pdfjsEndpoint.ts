import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';

// Inside Metro's configuration, tsx appends a query string to the result of `require.resolve`.
const BUILD_DIRECTORY = path.resolve(__dirname, '../../node_modules/pdfjs-dist/legacy/build');

/** Serves a module of PDF.js as it is, because Metro cannot bundle its computed imports. */
export function createPdfjsEndpoint(fileName: string) {
  return async (_request: IncomingMessage, response: ServerResponse) => {
    const source = await readFile(path.join(BUILD_DIRECTORY, fileName));
    response.writeHead(200, { 'Content-Type': 'text/javascript' }).end(source);
  };
}
