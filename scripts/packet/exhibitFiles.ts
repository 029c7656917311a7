import { degrees, PDFDocument, type PDFPage, rgb } from '@cantoo/pdf-lib';
import type { Browser } from 'playwright-core';

import { createPdfBytes } from '../../test/attachmentFixtures';

export const ROTATIONS = [0, 90, 180, 270];

async function createJpeg(browser: Browser, width: number, height: number): Promise<Uint8Array> {
  const page = await browser.newPage({ viewport: { width, height }, offline: true });
  await page.setContent(
    `<body style="margin:0;height:100vh;display:grid;place-items:center;font:120px sans-serif;background:linear-gradient(#ddeee8,#86abda)">${width} × ${height}`,
  );
  const jpegBytes = await page.screenshot({ type: 'jpeg' });
  await page.close();
  return jpegBytes;
}

/** Writes `label` into the corner that a viewer shows at the bottom left, where the footer goes. */
function drawCornerLabel(page: PDFPage, rotation: number, label: string): void {
  const { x, y, width, height } = page.getCropBox();
  const inset = 10;
  page.drawRectangle({ x, y, width, height, color: rgb(0.96, 0.96, 0.94) });
  page.drawText(label, {
    x: rotation === 90 || rotation === 180 ? x + width - inset : x + inset,
    y: rotation >= 180 ? y + height - inset : y + inset,
    rotate: degrees(rotation),
    size: 14,
  });
}

async function createIrregularPdf(): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (const rotation of ROTATIONS) {
    const page = pdf.addPage([612, 792]);
    page.setCropBox(40, 60, 500, 700);
    page.setRotation(degrees(rotation));
    drawCornerLabel(page, rotation, `Rotation${rotation}`);
  }
  drawCornerLabel(pdf.addPage([200, 1400]), 0, 'Receipt');
  pdf.addPage([2480, 3508]);
  return pdf.save();
}

function addFilledField(pdf: PDFDocument): void {
  const field = pdf.getForm().createTextField('diagnosis');
  field.setText('Gastroenteritis');
  field.addToPage(pdf.getPage(0), { x: 72, y: 640, width: 240, height: 28 });
}

/** Returns attachment contents by URI. */
export async function createExhibitFiles(
  browser: Browser,
): Promise<Record<string, Uint8Array | string>> {
  return {
    'portrait.jpg': await createJpeg(browser, 1536, 2048),
    'landscape.jpg': await createJpeg(browser, 2048, 1152),
    'irregular.pdf': await createIrregularPdf(),
    'form.pdf': await createPdfBytes(addFilledField),
    'restricted.pdf': await createPdfBytes((pdf) => pdf.encrypt({ ownerPassword: 'owner' })),
    'locked.pdf': await createPdfBytes((pdf) => pdf.encrypt({ userPassword: 'user' })),
    'private.pdf': await createPdfBytes((pdf) => pdf.getPage(0).drawText('PrivateContent')),
    'damaged.pdf': '%PDF-1.7\n1 0 obj\n<< /Type',
  };
}
