import type { IncomingMessage, ServerResponse } from 'node:http';

import { createPdfjsEndpoint } from './pdfjsEndpoint';
import { handlePrint } from './printEndpoint';
import { handleRuns } from './runsEndpoint';

type Endpoint = (request: IncomingMessage, response: ServerResponse) => Promise<void>;

const ENDPOINTS: Record<string, Endpoint | undefined> = {
  'GET /api/runs': handleRuns,
  'POST /api/print': handlePrint,
  'GET /api/pdf.mjs': createPdfjsEndpoint('pdf.min.mjs'),
  'GET /api/pdf.worker.mjs': createPdfjsEndpoint('pdf.worker.min.mjs'),
};

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

function isFromPreviewPage({ socket, headers }: IncomingMessage): boolean {
  const isSameOrigin = !headers.origin || headers.origin === `http://${headers.host}`;
  return LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') && isSameOrigin;
}

/** Connect-style middleware, used by Metro and by the server of the static build. */
export function handlePreviewApi(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  const endpoint = ENDPOINTS[`${request.method} ${request.url}`];
  if (!endpoint) {
    next();
  } else if (!isFromPreviewPage(request)) {
    response.writeHead(403).end('The preview API answers same-origin loopback requests only');
  } else {
    endpoint(request, response).catch((error: unknown) =>
      response.writeHead(500).end(String(error)),
    );
  }
}
