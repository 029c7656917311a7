import { writeAttachment } from '../../../test/attachmentFixtures';
import { createClaim, createEvidenceItem, createPet, createPolicy } from '../../../test/builders';
import { createTestContext, launchContext } from '../../../test/createTestContext';
import { deleteClaim } from '../claims/deleteClaim';
import { SUCCESS } from '../commandResult';
import { deletePet } from '../pets/deletePet';
import { savePet } from '../pets/savePet';
import { takeSnapshot } from '../recovery/takeSnapshot';
import { deleteUnusedAttachments } from './deleteUnusedAttachments';

const FILE_NAMES = ['photo.jpg', 'invoice.jpg', 'letter.pdf', 'unsaved.jpg'];

function createContext() {
  const pdfAttachments = [{ uri: 'letter.pdf', name: 'Letter' }];
  const context = createTestContext({
    isPro: true,
    records: {
      pets: [createPet({ photoUri: 'photo.jpg' })],
      policies: [createPolicy()],
      claims: [createClaim()],
      evidenceItems: [createEvidenceItem({ imageUris: ['invoice.jpg'], pdfAttachments })],
    },
  });
  for (const name of FILE_NAMES) writeAttachment(context.services.fileStore, name, name);
  return context;
}

function listFileNames({ services }) {
  return services.fileStore.listFileNames('attachments');
}

describe('a commit', () => {
  it('deletes only the files of the removed records', () => {
    const context = createContext();

    deleteClaim(context, 'claim-1');

    expect(listFileNames(context)).toEqual(['photo.jpg', 'unsaved.jpg']);
  });

  it('deletes the file that a changed record no longer names', () => {
    const context = createContext();

    savePet(context, { id: 'pet-1', name: 'Biscuit', photoUri: 'unsaved.jpg' });

    expect(listFileNames(context)).toEqual(['invoice.jpg', 'letter.pdf', 'unsaved.jpg']);
  });

  it('deletes the files of a removed record that a snapshot names', async () => {
    const context = createContext();
    await takeSnapshot(context);

    deleteClaim(context, 'claim-1');

    expect(listFileNames(context)).toEqual(['photo.jpg', 'unsaved.jpg']);
  });

  it('succeeds when a file cannot be deleted', () => {
    const context = createContext();
    jest.spyOn(context.services.fileStore, 'deleteFile').mockImplementation(() => {
      throw new Error('file is locked');
    });

    expect(deletePet(context, 'pet-1')).toEqual(SUCCESS);
  });
});

describe('deleteUnusedAttachments', () => {
  it('deletes the files that no record names', () => {
    const context = createContext();

    deleteUnusedAttachments(context);

    expect(listFileNames(context)).toEqual(['photo.jpg', 'invoice.jpg', 'letter.pdf']);
  });

  it('keeps a file that only a snapshot names', async () => {
    const context = createContext();
    await takeSnapshot(context);
    context.services.recordStore.values.set('evidenceItems', '{}');

    deleteUnusedAttachments(launchContext(context.services));

    expect(listFileNames(context)).toEqual(['photo.jpg', 'invoice.jpg', 'letter.pdf']);
  });

  it('keeps every file when the records are unreadable', () => {
    const context = createContext();
    context.services.recordStore.values.delete('pets');

    deleteUnusedAttachments(launchContext(context.services));

    expect(listFileNames(context)).toEqual(FILE_NAMES);
  });
});
