import { PDFDocument, PDFName } from '@cantoo/pdf-lib';

import { createPdfBytes, JPEG_BYTES, writeAttachment } from '../../../test/attachmentFixtures';
import {
  createClaim,
  createEvidenceItem,
  createLine,
  createPet,
  createPolicy,
} from '../../../test/builders';
import { createTestContext, launchContext } from '../../../test/createTestContext';
import { claimAtom } from '../records/recordAtoms';
import { generatePacket } from './generatePacket';
import { savePacketOptions } from './savePacketOptions';

function createContext({ isPro = true, ...records } = {}) {
  return createTestContext({
    isPro,
    records: {
      pets: [createPet()],
      policies: [createPolicy()],
      claims: [createClaim()],
      invoiceLines: [createLine()],
      ...records,
    },
  });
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

function createContextWithPdf(content) {
  const pdfAttachments = [{ uri: 'letter.pdf', name: 'Letter.pdf' }];
  const context = createContext({ evidenceItems: [createEvidenceItem({ pdfAttachments })] });
  if (content !== undefined) writeAttachment(context.services.fileStore, 'letter.pdf', content);
  return context;
}

async function generateWithPdf(content) {
  return (await generatePacket(createContextWithPdf(content), 'claim-1')).value;
}

/** `getConfiguration` returns the default viewing configuration for the layer's reference. */
function createPdfWithLayer(getConfiguration, layerEntries = {}) {
  return createPdfBytes(({ catalog, context }) => {
    const layerRef = context.register(context.obj({ Type: 'OCG', ...layerEntries }));
    const properties = { OCGs: [layerRef], D: getConfiguration(layerRef) };
    catalog.set(PDFName.of('OCProperties'), context.obj(properties));
  });
}

describe('generatePacket', () => {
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
      const text =
        partialName && fileStore.readText(fileStore.getFileUri('temporary', partialName));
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

  it('fails when the disk fills up, and does not blame an attachment', async () => {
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

  it('keeps the footer upright when a PDF’s page tree is rotated', async () => {
    const pdfBytes = await createPdfBytes((pdf) =>
      pdf.catalog.Pages().set(PDFName.of('Rotate'), pdf.context.obj(90)),
    );
    const pdf = await generatePdf(createContextWithPdf(pdfBytes));
    expect(pdf.getPage(1).getRotation().angle).toBe(0);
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

  it.each([
    ['is off', (layerRef) => ({ OFF: [layerRef] }), {}],
    ['is off by default', () => ({ BaseState: 'OFF' }), {}],
    ['is only printed', () => ({}), { Usage: { View: { ViewState: 'OFF' } } }],
  ])('leaves out a PDF with a layer that %s', async (_state, getConfiguration, layerEntries) => {
    const packet = await generateWithPdf(await createPdfWithLayer(getConfiguration, layerEntries));
    expect(packet).toMatchObject({ pageCount: 1, failedAttachments: [{ reason: 'hiddenLayer' }] });
  });

  it('leaves out a PDF with content that shows only while a layer is off', async () => {
    const pdfBytes = await createPdfBytes((pdf) => {
      const properties = pdf.context.obj({ Notes: { Type: 'OCMD', P: 'AllOff' } });
      pdf.getPage(0).node.Resources().set(PDFName.of('Properties'), properties);
    });
    expect((await generateWithPdf(pdfBytes)).failedAttachments).toMatchObject([
      { reason: 'hiddenLayer' },
    ]);
  });

  it('appends a PDF whose layers are all visible', async () => {
    const packet = await generateWithPdf(await createPdfWithLayer(() => ({})));
    expect(packet).toMatchObject({ exhibitCount: 1, failedAttachments: [] });
  });

  it.each(['Metadata', 'PieceInfo'])('drops the %s of an object inside a PDF', async (key) => {
    const pdfBytes = await createPdfBytes((pdf) => {
      const privateRef = pdf.context.register(pdf.context.stream('Private author'));
      const logoRef = pdf.context.register(pdf.context.stream('', { [key]: privateRef }));
      pdf.getPage(0).node.newXObject('Logo', logoRef);
    });
    const context = createContextWithPdf(pdfBytes);
    const { value } = await generatePacket(context, 'claim-1');
    expect(context.services.fileStore.readText(value.document.uri)).not.toContain('Private author');
  });

  it('leaves out a PDF whose black-out box cannot be drawn', async () => {
    const pdfBytes = await createPdfBytes((pdf) => {
      const box = pdf.context.obj({ Subtype: 'Square', Rect: [70, 690, 300, 730], IC: [0] });
      pdf.getPage(0).node.addAnnot(pdf.context.register(box));
    });
    expect(await generateWithPdf(pdfBytes)).toMatchObject({
      pageCount: 1,
      failedAttachments: [{ reason: 'unreadable' }],
    });
  });
});

describe('savePacketOptions', () => {
  it('keeps the cover note across a launch', () => {
    const context = createContext();
    savePacketOptions(context, 'claim-1', { coverNote: 'Please review.' });
    const claim = launchContext(context.services).store.get(claimAtom('claim-1'));
    expect(claim.packetOptions.coverNote).toBe('Please review.');
  });

  it('refuses a cover note above 10,000 characters', () => {
    const result = savePacketOptions(createContext(), 'claim-1', { coverNote: 'a'.repeat(10_001) });
    expect(result).toMatchObject({ errorCode: 'invalidInput', fieldName: 'coverNote' });
  });

  it('requires Pro', () => {
    expect(
      savePacketOptions(createContext({ isPro: false }), 'claim-1', { coverNote: 'Note' }),
    ).toMatchObject({ errorCode: 'proRequired' });
  });
});
