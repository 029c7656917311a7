import path from 'node:path';

import type { Browser } from 'playwright-core';

import type { Capture } from './captureScene';

const CAPTURES_PER_SHEET = 5;

function renderFigure({ name, width, png }: Capture): string {
  return `<figure style="margin:0;width:${width}px"><figcaption>${name}</figcaption>
    <img width="${width}" src="data:image/png;base64,${png.toString('base64')}"></figure>`;
}

/** Writes the captures side by side, and returns the paths of the sheets. */
export async function writeContactSheets(
  browser: Browser,
  captures: Capture[],
  outputDirectory: string,
): Promise<string[]> {
  const page = await browser.newPage();
  const sheetPaths: string[] = [];
  for (let index = 0; index < captures.length; index += CAPTURES_PER_SHEET) {
    const figures = captures.slice(index, index + CAPTURES_PER_SHEET).map(renderFigure);
    await page.setContent(
      `<main style="display:flex;gap:10px;width:max-content;padding:8px;background:#bbb;font:13px/20px sans-serif">${figures.join('')}</main>`,
    );
    const sheetPath = path.join(outputDirectory, `sheet-${sheetPaths.length + 1}.png`);
    await page.locator('main').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}
