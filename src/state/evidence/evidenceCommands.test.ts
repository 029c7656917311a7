import { writeAttachment } from '../../../test/attachmentFixtures';
import { createEvidenceItem } from '../../../test/builders';
import { createClaimContext } from '../../../test/createClaimContext';
import { claimEvidenceAtom } from '../records/recordAtoms';
import { addSuggestedEvidenceItem } from './addSuggestedEvidenceItem';
import { deleteEvidenceItem } from './deleteEvidenceItem';
import { saveEvidenceItem } from './saveEvidenceItem';
import { setEvidenceItemDone } from './setEvidenceItemDone';

const ITEM_WITH_FILES = createEvidenceItem({
  imageUris: ['photo.jpg'],
  pdfAttachments: [{ uri: 'letter.pdf', name: 'Letter.pdf' }],
});

function createContext({ isPro = true, evidenceItems = [] } = {}) {
  const context = createClaimContext({}, { isPro, records: { evidenceItems } });
  writeAttachment(context.services.fileStore, 'photo.jpg', 'image');
  writeAttachment(context.services.fileStore, 'letter.pdf', 'document');
  return context;
}

function getItems(context) {
  return context.store.get(claimEvidenceAtom('claim-1'));
}

describe('saveEvidenceItem', () => {
  it('trims the title and drops blank notes', () => {
    const context = createContext();
    saveEvidenceItem(context, createEvidenceItem({ title: ' X-rays ', notes: ' \n' }));
    expect(getItems(context)).toEqual([createEvidenceItem({ title: 'X-rays' })]);
  });

  it('appends a new item after the existing items', () => {
    const context = createContext({ evidenceItems: [createEvidenceItem({ sortIndex: 4 })] });
    saveEvidenceItem(context, createEvidenceItem({ id: 'added' }));
    expect(getItems(context).map(({ id }) => id)).toEqual(['evidence-1', 'added']);
  });

  it('refuses a blank title', () => {
    const result = saveEvidenceItem(createContext(), createEvidenceItem({ title: '  ' }));
    expect(result).toMatchObject({ errorCode: 'invalidInput', fieldName: 'title' });
  });

  it('refuses an item of a deleted claim', () => {
    const result = saveEvidenceItem(createContext(), createEvidenceItem({ claimId: 'deleted' }));
    expect(result).toMatchObject({ errorCode: 'recordNotFound' });
  });

  it('requires Pro for a new attachment', () => {
    const result = saveEvidenceItem(createContext({ isPro: false }), ITEM_WITH_FILES);
    expect(result).toEqual({ ok: false, errorCode: 'proRequired', proFeature: 'attachments' });
  });

  it('edits an item with existing attachments without Pro', () => {
    const context = createContext({ isPro: false, evidenceItems: [ITEM_WITH_FILES] });
    saveEvidenceItem(context, { ...ITEM_WITH_FILES, title: 'Renamed' });
    expect(getItems(context)).toMatchObject([{ title: 'Renamed', imageUris: ['photo.jpg'] }]);
  });

  it('deletes the file of a removed attachment', () => {
    const context = createContext({ evidenceItems: [ITEM_WITH_FILES] });
    saveEvidenceItem(context, { ...ITEM_WITH_FILES, imageUris: [] });
    expect(context.services.fileStore.listFileNames('attachments')).toEqual(['letter.pdf']);
  });
});

describe('setEvidenceItemDone', () => {
  it('marks the item as done', () => {
    const context = createContext({ evidenceItems: [createEvidenceItem()] });
    setEvidenceItemDone(context, 'evidence-1', true);
    expect(getItems(context)).toMatchObject([{ done: true }]);
  });
});

describe('deleteEvidenceItem', () => {
  it('deletes the files of the item', () => {
    const context = createContext({ evidenceItems: [ITEM_WITH_FILES] });
    deleteEvidenceItem(context, 'evidence-1');
    expect(context.services.fileStore.listFileNames('attachments')).toEqual([]);
  });
});

describe('addSuggestedEvidenceItem', () => {
  it('adds an open item with the suggested owner', () => {
    const context = createContext();
    addSuggestedEvidenceItem(context, 'claim-1', { title: 'Medical records', owner: 'clinic' });
    expect(getItems(context)).toMatchObject([
      { title: 'Medical records', owner: 'clinic', done: false },
    ]);
  });

  it('adds nothing when the title exists with other letter case and apostrophe', () => {
    const context = createContext({
      evidenceItems: [createEvidenceItem({ title: "INSURER'S explanation" })],
    });
    addSuggestedEvidenceItem(context, 'claim-1', {
      title: 'Insurer’s explanation',
      owner: 'insurer',
    });
    expect(getItems(context)).toHaveLength(1);
  });
});
