import { type PDFFont, type PDFPage, rgb } from '@cantoo/pdf-lib';

import { PAGE_MARGINS } from '../pageLayout';

// The standard PDF fonts encode only Latin text, so no stamp holds text that the user typed.
const DISCLAIMER = 'Organized by the owner; verify all figures.';

const FOOTER_BASELINE_Y = 32;
const FOOTER_FONT_SIZE = 8.5;
const HEADING_FONT_SIZE = 11;
const RULE_GAP = 12;
const TEXT_COLOR = rgb(0.34, 0.38, 0.36);
const ACCENT_COLOR = rgb(0.05, 0.37, 0.32);
const RULE_COLOR = rgb(0.82, 0.82, 0.79);

function drawRule(page: PDFPage, y: number): void {
  page.drawLine({
    start: { x: PAGE_MARGINS.left, y },
    end: { x: page.getWidth() - PAGE_MARGINS.right, y },
    thickness: 0.5,
    color: RULE_COLOR,
  });
}

/** Draws the disclaimer and the page number in the bottom margin of each page. */
export function stampFooters(pages: PDFPage[], font: PDFFont): void {
  const style = { y: FOOTER_BASELINE_Y, font, size: FOOTER_FONT_SIZE, color: TEXT_COLOR };
  pages.forEach((page, pageIndex) => {
    const pageLabel = `Page ${pageIndex + 1} of ${pages.length}`;
    const labelWidth = font.widthOfTextAtSize(pageLabel, FOOTER_FONT_SIZE);
    drawRule(page, FOOTER_BASELINE_Y + FOOTER_FONT_SIZE + RULE_GAP / 2);
    page.drawText(DISCLAIMER, { ...style, x: PAGE_MARGINS.left });
    page.drawText(pageLabel, { ...style, x: page.getWidth() - PAGE_MARGINS.right - labelWidth });
  });
}

/** Draws the exhibit's number in the top margin of each of its pages. */
export function stampExhibitHeadings(pages: PDFPage[], exhibitNumber: number, font: PDFFont): void {
  pages.forEach((page, pageIndex) => {
    const sheetLabel = pages.length > 1 ? `, sheet ${pageIndex + 1} of ${pages.length}` : '';
    page.drawText(`Exhibit ${exhibitNumber}${sheetLabel}`, {
      x: PAGE_MARGINS.left,
      y: page.getHeight() - PAGE_MARGINS.top + RULE_GAP,
      font,
      size: HEADING_FONT_SIZE,
      color: ACCENT_COLOR,
    });
    drawRule(page, page.getHeight() - PAGE_MARGINS.top + RULE_GAP / 2);
  });
}
