import type { IncomingMessage, ServerResponse } from 'node:http';

export async function handlePrint(_request: IncomingMessage, response: ServerResponse) {
  response.writeHead(501).end();
}
