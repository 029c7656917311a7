import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import type { Connect, Plugin } from 'vite';

import { launchChromium } from '../scripts/chromium/launchChromium.mts';
import { printHtmlToPdf } from '../scripts/chromium/printHtmlToPdf.mts';

async function printRequestBody(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const html = String(await json(request));
  const browser = await launchChromium();
  try {
    response.setHeader('Content-Type', 'application/pdf');
    response.end(await printHtmlToPdf(browser, html));
  } finally {
    await browser.close();
  }
}

function addPrintRoute({ middlewares }: { middlewares: Connect.Server }): void {
  middlewares.use('/print', (request, response, next) => {
    // A page on another origin cannot send this content type without a CORS preflight.
    if (request.headers['content-type'] !== 'application/json') return next();
    printRequestBody(request, response).catch(next);
  });
}

/** Serves `POST /print`, which takes HTML as a JSON string and returns the PDF that Chromium prints. */
export function createPdfPrintPlugin(): Plugin {
  return {
    name: 'pdf-print',
    configureServer: addPrintRoute,
    configurePreviewServer: addPrintRoute,
  };
}
