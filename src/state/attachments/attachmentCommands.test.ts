import { writeAttachment } from '../../../test/attachmentFixtures';
import { createPet } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { discardUnnamedAttachments } from './discardUnnamedAttachments';
import { importImage } from './importImage';
import { importPdf } from './importPdf';
import { pickAndImportPdf } from './pickAndImportPdf';

function writeTemporaryFile({ services: { fileStore } }, content) {
  const uri = fileStore.getFileUri('temporary', 'picked');
  fileStore.writeFile(uri, content);
  return uri;
}

describe('importImage', () => {
  it('limits the long edge to 2048 pixels', async () => {
    const context = createTestContext({ isPro: true });
    await importImage(context, 'ph://photo-1');
    expect(context.services.imageProcessor.requests).toEqual([
      { sourceUri: 'ph://photo-1', maxEdgePixels: 2048 },
    ]);
  });

  it('gives each import of one image its own file', async () => {
    const context = createTestContext({ isPro: true });
    const results = [
      await importImage(context, 'ph://photo-1'),
      await importImage(context, 'ph://photo-1'),
    ];
    expect(context.services.fileStore.listFileNames('attachments')).toEqual(
      results.map(({ value }) => value),
    );
  });

  it('deletes the picker’s copy, which holds the location', async () => {
    const context = createTestContext({ isPro: true });
    await importImage(context, writeTemporaryFile(context, 'raw photo'));
    expect(context.services.fileStore.listFileNames('temporary')).toEqual([]);
  });

  it('requires Pro', async () => {
    const result = await importImage(createTestContext(), 'ph://photo-1');
    expect(result).toEqual({ ok: false, errorCode: 'proRequired', proFeature: 'attachments' });
  });

  it('reports an image that cannot be decoded', async () => {
    const context = createTestContext({ isPro: true });
    context.services.imageProcessor.unreadableUris = ['ph://photo-1'];
    expect((await importImage(context, 'ph://photo-1')).message).toMatch('couldn’t be read');
  });
});

describe('importPdf', () => {
  function importContent(context, content, name = 'Überweisung 請求.pdf') {
    return importPdf(context, { uri: writeTemporaryFile(context, content), name });
  }

  it('stores the file under an ASCII name and keeps its display name', async () => {
    const result = await importContent(createTestContext({ isPro: true }), '%PDF-1.7');
    expect(result.value).toEqual({
      uri: expect.stringMatching(/^[\w-]+\.pdf$/),
      name: 'Überweisung 請求.pdf',
    });
  });

  it('accepts a header that follows a byte order mark and blank lines', async () => {
    const result = await importContent(createTestContext({ isPro: true }), '\ufeff\r\n%PDF-1.4');
    expect(result.ok).toBe(true);
  });

  it.each([
    ['a web page', '<html></html>'],
    ['an empty file', ''],
  ])('refuses %s', async (_, content) => {
    const result = await importContent(createTestContext({ isPro: true }), content, 'bill.pdf');
    expect(result.message).toBe('“bill.pdf” isn’t a PDF. Choose a PDF file.');
  });

  it('leaves no file when it refuses', async () => {
    const context = createTestContext({ isPro: true });
    await importContent(context, 'text');
    expect(context.services.fileStore.files.size).toBe(0);
  });

  it('reports a full disk as a failed write', async () => {
    const context = createTestContext({ isPro: true });
    const uri = writeTemporaryFile(context, '%PDF-1.7');
    context.services.fileStore.isDiskFull = true;
    expect(await importPdf(context, { uri, name: 'bill.pdf' })).toMatchObject({
      errorCode: 'writeFailed',
    });
  });

  it('requires Pro', async () => {
    expect(await importContent(createTestContext(), '%PDF-1.7')).toMatchObject({
      errorCode: 'proRequired',
    });
  });
});

describe('pickAndImportPdf', () => {
  it('refuses a file above 25 MB', async () => {
    const context = createTestContext({ isPro: true });
    const content = new Uint8Array(25 * 1024 * 1024 + 1);
    context.services.documentPicker.nextDocument = { name: 'bill.pdf', content };
    expect((await pickAndImportPdf(context)).message).toBe(
      '“bill.pdf” is larger than 25 MB. Choose a smaller file.',
    );
  });
});

describe('discardUnnamedAttachments', () => {
  it('deletes only the imports that no record names', () => {
    const context = createTestContext({
      records: { pets: [createPet({ photoUri: 'saved.jpg' })] },
    });
    writeAttachment(context.services.fileStore, 'saved.jpg', 'image');
    writeAttachment(context.services.fileStore, 'unsaved.jpg', 'image');
    discardUnnamedAttachments(context, ['saved.jpg', 'unsaved.jpg']);
    expect(context.services.fileStore.listFileNames('attachments')).toEqual(['saved.jpg']);
  });
});
