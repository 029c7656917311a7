import { PDFDocument } from '@cantoo/pdf-lib';

import { JPEG_BYTES } from '../../../test/attachmentFixtures';
import { createPdfFileWriter } from './createPdfFileWriter';

/** Returns a PDF of two images, written one at a time, with one character for each byte. */
async function writePdfText() {
  const chunks = [];
  const document = await PDFDocument.create();
  const writer = createPdfFileWriter(document, { appendBytes: (bytes) => chunks.push(bytes) });
  for (const jpegBytes of [JPEG_BYTES, JPEG_BYTES]) {
    document.addPage().drawImage(await document.embedJpg(jpegBytes));
    await writer.writeStreams();
  }
  await writer.finishFile();
  return Buffer.concat(chunks).toString('latin1');
}

// pdf-lib and Poppler both repair wrong offsets when they read, so these tests read the bytes.

it('lists the offset of every object in the order of their numbers', async () => {
  const text = await writePdfText();
  const listedOffsets = [...text.matchAll(/^(\d{10}) 00000 n/gm)].map((match) => Number(match[1]));
  const objectOffsets = [...text.matchAll(/^(\d+) 0 obj$/gm)]
    .sort((first, second) => first[1] - second[1])
    .map((match) => match.index);
  expect(objectOffsets).not.toHaveLength(0);
  expect(listedOffsets).toEqual(objectOffsets);
});

it('ends with the offset of the cross-reference table', async () => {
  const text = await writePdfText();
  expect(text).toMatch(new RegExp(`startxref\n${text.indexOf('xref\n0 ')}\n%%EOF\n$`));
});
