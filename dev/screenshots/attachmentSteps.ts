import { createPdfBytes } from '../../test/attachmentFixtures';
import type { PreviewPage } from './PreviewPage';

export async function attachFile(
  app: PreviewPage,
  name: string,
  content: Uint8Array,
): Promise<void> {
  const fileChooserPromise = app.page.waitForEvent('filechooser');
  await app.pressControl('PDF');
  await (
    await fileChooserPromise
  ).setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.from(content) });
  await app.waitForText(name);
}

/** Opens the sample claim's invoice item and adds two photos and a PDF, without saving. */
export async function attachSampleFiles(app: PreviewPage, pdfBytes?: Uint8Array): Promise<void> {
  await app.openClaim({ tab: 'Evidence' });
  await app.pressControl('Itemized invoice');
  await app.pressControl('Photos');
  await app.pressControl('Photo 1');
  await app.pressControl('Photo 2');
  await app.pressControl('Add 2 photos');
  await attachFile(app, 'Maple Vet invoice 20418.pdf', pdfBytes ?? (await createPdfBytes()));
}

export function deleteAttachmentFiles(app: PreviewPage): Promise<void> {
  return app.page.evaluate(() => window.preview.services.fileStore.clearDirectory('attachments'));
}
