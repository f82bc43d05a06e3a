import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import pLimit from 'p-limit';

import { launchChromiumPrinter, type ChromiumPrinter } from './chromiumPrinter';

const enqueue = pLimit(1);

let printer: ChromiumPrinter | undefined;

async function printHtml(html: string): Promise<Uint8Array> {
  printer ??= await launchChromiumPrinter();
  try {
    return await printer.printHtml(html);
  } catch (error) {
    // The browser may have crashed, so the next request launches a new one.
    void printer.close();
    printer = undefined;
    throw error;
  }
}

/** Responds with the PDF of the HTML in the request body. */
export async function handlePrint(request: IncomingMessage, response: ServerResponse) {
  const pdf = await enqueue(printHtml, await text(request));
  response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
}
