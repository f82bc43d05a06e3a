import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';

/** Serves a module of PDF.js as it is, because Metro cannot bundle its computed imports. */
export function createPdfjsEndpoint(fileName: string) {
  return async (_request: IncomingMessage, response: ServerResponse) => {
    const source = await readFile(require.resolve(`pdfjs-dist/legacy/build/${fileName}`));
    response.writeHead(200, { 'Content-Type': 'text/javascript' }).end(source);
  };
}
