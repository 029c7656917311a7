import { PDFDocument, PDFName } from '@cantoo/pdf-lib';

import { createPdfBytes } from '../../../test/attachmentFixtures';
import { getPageLayout } from '../pageLayout';
import { createPdfPages } from './createPdfPages';

async function createPages(pdfBytes) {
  return createPdfPages(await PDFDocument.create(), pdfBytes, getPageLayout('US'));
}

/** `getConfiguration` returns the default viewing configuration for the layer's reference. */
function createPdfWithLayer(getConfiguration, layerEntries = {}) {
  return createPdfBytes(({ catalog, context }) => {
    const layerRef = context.register(context.obj({ Type: 'OCG', ...layerEntries }));
    const properties = { OCGs: [layerRef], D: getConfiguration(layerRef) };
    catalog.set(PDFName.of('OCProperties'), context.obj(properties));
  });
}

it('keeps the page upright when the source’s page tree is rotated', async () => {
  const pdfBytes = await createPdfBytes((pdf) =>
    pdf.catalog.Pages().set(PDFName.of('Rotate'), pdf.context.obj(90)),
  );
  const [page] = await createPages(pdfBytes);
  expect(page.getRotation().angle).toBe(0);
});

it.each([
  ['is off', (layerRef) => ({ OFF: [layerRef] }), {}],
  ['is off by default', () => ({ BaseState: 'OFF' }), {}],
  ['is only printed', () => ({}), { Usage: { View: { ViewState: 'OFF' } } }],
])('rejects a PDF with a layer that %s', async (_state, getConfiguration, layerEntries) => {
  const pdfBytes = await createPdfWithLayer(getConfiguration, layerEntries);
  await expect(createPages(pdfBytes)).rejects.toMatchObject({ reason: 'hiddenLayer' });
});

it('rejects a PDF with content that shows only while a layer is off', async () => {
  const pdfBytes = await createPdfBytes((pdf) => {
    const properties = pdf.context.obj({ Notes: { Type: 'OCMD', P: 'AllOff' } });
    pdf.getPage(0).node.Resources().set(PDFName.of('Properties'), properties);
  });
  await expect(createPages(pdfBytes)).rejects.toMatchObject({ reason: 'hiddenLayer' });
});

it('accepts a PDF whose layers are all visible', async () => {
  expect(await createPages(await createPdfWithLayer(() => ({})))).toHaveLength(1);
});

it.each(['Metadata', 'PieceInfo'])('drops the %s of an object on the page', async (key) => {
  const pdfBytes = await createPdfBytes((pdf) => {
    const privateRef = pdf.context.register(pdf.context.stream('Private author'));
    const logoRef = pdf.context.register(pdf.context.stream('Logo', { [key]: privateRef }));
    pdf.getPage(0).node.newXObject('Logo', logoRef);
  });
  const [page] = await createPages(pdfBytes);
  expect(page.doc.context.enumerateIndirectObjects().join()).not.toContain('Private author');
});

it('rejects a PDF with an opaque annotation that has no appearance', async () => {
  const pdfBytes = await createPdfBytes((pdf) => {
    const box = pdf.context.obj({ Subtype: 'Square', Rect: [70, 690, 300, 730], IC: [0] });
    pdf.getPage(0).node.addAnnot(pdf.context.register(box));
  });
  await expect(createPages(pdfBytes)).rejects.toThrow('has no appearance stream');
});
