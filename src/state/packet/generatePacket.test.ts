import { PDFDocument } from '@cantoo/pdf-lib';

import { createPdfBytes, JPEG_BYTES, writeAttachment } from '../../../test/attachmentFixtures';
import { createEvidenceItem, createPet } from '../../../test/builders';
import { createClaimContext } from '../../../test/createClaimContext';
import { generatePacket } from './generatePacket';
import { savePacketOptions } from './savePacketOptions';

function createContext({ isPro = true, ...records } = {}) {
  return createClaimContext({}, { isPro, records });
}

function createContextWithImages(imageCount) {
  const imageUris = Array.from({ length: imageCount }, (_, index) => `image-${index}.jpg`);
  const context = createContext({ evidenceItems: [createEvidenceItem({ imageUris })] });
  for (const uri of imageUris) writeAttachment(context.services.fileStore, uri, JPEG_BYTES);
  return context;
}

async function generatePdf(context) {
  const { value } = await generatePacket(context, 'claim-1');
  return PDFDocument.load(await context.services.fileStore.readBytes(value.document.uri));
}

async function generateWithPdf(content) {
  const pdfAttachments = [{ uri: 'letter.pdf', name: 'Letter.pdf' }];
  const context = createContext({ evidenceItems: [createEvidenceItem({ pdfAttachments })] });
  if (content !== undefined) writeAttachment(context.services.fileStore, 'letter.pdf', content);
  return (await generatePacket(context, 'claim-1')).value;
}

it('writes the printed pages and one page for each image', async () => {
  const pdf = await generatePdf(createContextWithImages(2));
  expect(pdf.getPages().map((page) => page.getWidth())).toEqual([612, 792, 792]);
});

it('leaves only the packet, with an ASCII name, in the temporary directory', async () => {
  const context = createContext({ pets: [createPet({ name: '../Zoë ポチ' })] });
  await generatePacket(context, 'claim-1');
  expect(context.services.fileStore.listFileNames('temporary')).toEqual([
    'Appeal-packet-Zoe-2026-10-14.pdf',
  ]);
});

it('reports progress for each exhibit and for the printing', async () => {
  const fractions = [];
  await generatePacket(createContextWithImages(2), 'claim-1', {
    onProgress: (fraction) => fractions.push(fraction),
  });
  expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});

it('writes each image to the file before it reads the next', async () => {
  const context = createContextWithImages(3);
  const { fileStore } = context.services;
  const { readBytes } = fileStore;
  const writtenImageCounts = [];
  fileStore.readBytes = async (uri) => {
    const [partialName] = fileStore.listFileNames('temporary');
    const text = partialName && fileStore.readText(fileStore.getFileUri('temporary', partialName));
    if (uri.endsWith('.jpg')) writtenImageCounts.push(text?.match(/DCTDecode/g)?.length ?? 0);
    return readBytes(uri);
  };
  await generatePacket(context, 'claim-1');
  expect(writtenImageCounts).toEqual([0, 1, 2]);
});

it('leaves no file when it is cancelled during the printing', async () => {
  const context = createContext();
  const { fileStore, pdfPrinter } = context.services;
  const { printHtml } = pdfPrinter;
  const controller = new AbortController();
  pdfPrinter.printHtml = (html, layout) => {
    controller.abort();
    return printHtml(html, layout);
  };
  const result = await generatePacket(context, 'claim-1', { signal: controller.signal });
  expect(result).toEqual({ ok: false, errorCode: 'cancelled' });
  expect(fileStore.listFileNames('temporary')).toEqual([]);
});

it('fails when the disk fills up, and reports no failed attachment', async () => {
  const context = createContextWithImages(2);
  const result = await generatePacket(context, 'claim-1', {
    onProgress: () => (context.services.fileStore.isDiskFull = true),
  });
  expect(result).toEqual({ ok: false, errorCode: 'writeFailed' });
});

it('requires Pro', async () => {
  const result = await generatePacket(createContext({ isPro: false }), 'claim-1');
  expect(result).toEqual({ ok: false, errorCode: 'proRequired', proFeature: 'appealPacket' });
});

it('refuses a claim without lines', async () => {
  const result = await generatePacket(createContext({ invoiceLines: [] }), 'claim-1');
  expect(result.message).toMatch('needs at least one invoice line');
});

it('refuses a packet with no section and no cover note', async () => {
  const context = createContext();
  savePacketOptions(context, 'claim-1', { sections: [] });
  expect((await generatePacket(context, 'claim-1')).message).toMatch('at least one section');
});

it('refuses 41 images', async () => {
  const result = await generatePacket(createContextWithImages(41), 'claim-1');
  expect(result.message).toMatch('up to 40 images and 41 are chosen');
});

it('accepts 41 images when one is left out', async () => {
  const context = createContextWithImages(41);
  savePacketOptions(context, 'claim-1', { excludedAttachmentUris: ['image-0.jpg'] });
  expect((await generatePacket(context, 'claim-1')).value.exhibitCount).toBe(40);
});

it('adds no exhibit when the section is off', async () => {
  const context = createContextWithImages(1);
  savePacketOptions(context, 'claim-1', { sections: ['evidence'] });
  expect((await generatePacket(context, 'claim-1')).value.pageCount).toBe(1);
});

it('fails when the printer fails', async () => {
  const context = createContext();
  context.services.pdfPrinter.isFailing = true;
  expect(await generatePacket(context, 'claim-1')).toEqual({
    ok: false,
    errorCode: 'writeFailed',
  });
});

it('appends every page of an attached PDF, a blank one included', async () => {
  const packet = await generateWithPdf(await createPdfBytes((pdf) => pdf.addPage()));
  expect(packet).toMatchObject({ pageCount: 3, exhibitCount: 1, failedAttachments: [] });
});

it('names a missing attachment', async () => {
  const packet = await generateWithPdf(undefined);
  expect(packet.failedAttachments).toMatchObject([
    { attachment: { name: 'Letter.pdf' }, reason: 'missing' },
  ]);
});

it('names a password-protected attachment', async () => {
  const packet = await generateWithPdf(
    await createPdfBytes((pdf) => pdf.encrypt({ userPassword: 'secret' })),
  );
  expect(packet.failedAttachments).toMatchObject([{ reason: 'encrypted' }]);
});

it('names a truncated attachment', async () => {
  const packet = await generateWithPdf((await createPdfBytes()).slice(0, 200));
  expect(packet.failedAttachments).toMatchObject([{ reason: 'unreadable' }]);
});
