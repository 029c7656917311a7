import type { Browser } from 'playwright-core';

/** Prints `html` offline and without scripts. Its `@page` rule sets the page size and margins. */
export async function printHtmlToPdf(browser: Browser, html: string): Promise<Uint8Array> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return new Uint8Array(await page.pdf({ preferCSSPageSize: true, printBackground: true }));
  } finally {
    await page.close();
  }
}
