import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, Platform } from 'react-native';

import { JPEG_BYTES, writeAttachment } from '../../../../test/attachmentFixtures';
import {
  createClaim,
  createEvidenceItem,
  createPet,
  createPolicy,
} from '../../../../test/builders';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { renderApp } from '../../../../test/renderApp';
import {
  flushUpdates,
  openClaim,
  pickDate,
  pressControl,
  pressDialogButton,
  typeText,
} from '../../../../test/userActions';

async function openEvidence({ isPro = true, evidenceItems = [] } = {}) {
  const services = createFakeServices(Platform.OS);
  if (evidenceItems.some(({ imageUris }) => imageUris.includes('photo.jpg')))
    writeAttachment(services.fileStore, 'photo.jpg', JPEG_BYTES);
  await renderApp({
    services,
    isPro,
    records: {
      pets: [createPet()],
      policies: [createPolicy()],
      claims: [createClaim()],
      evidenceItems,
    },
  });
  await openClaim({ tab: 'Evidence' });
  return services;
}

async function openNewItem(options) {
  const services = await openEvidence(options);
  await pressControl('Add item');
  await typeText('Title', 'X-ray report');
  return services;
}

async function addLibraryPhoto() {
  await pressControl('Photos');
  if (Platform.OS === 'android') return;
  await pressControl('Photo 1');
  await pressControl('Add 1 photo');
}

describe('checklist', () => {
  it('marks an item that was due yesterday as overdue', async () => {
    await openNewItem();
    await pickDate('Due date', '2027-01-09');
    await pressControl('Save item');
    expect(screen.getByText('Overdue by 1 day')).toBeOnTheScreen();
  });

  it('clears the overdue mark when the item is ticked', async () => {
    await openEvidence({ evidenceItems: [createEvidenceItem({ dueDate: '2027-01-09' })] });
    await pressControl('Done: Letter from the vet');
    expect(screen.queryByText(/overdue/i)).toBeNull();
  });

  it('adds a suggested item with one tap', async () => {
    await openEvidence();
    await pressControl('Add Medical records');
    expect(screen.getByRole('checkbox', { name: 'Done: Medical records' })).not.toBeChecked();
  });

  it('asks for a title', async () => {
    await openNewItem();
    await typeText('Title', ' ');
    await pressControl('Save item');
    expect(screen.getByText('Enter a title for this item')).toBeOnTheScreen();
  });

  it('keeps the form open when the write fails', async () => {
    const services = await openNewItem();
    services.recordStore.isDiskFull = true;
    await pressControl('Save item');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('X-ray report');
  });

  it('names the attachments that a deletion takes with it', async () => {
    const services = await openEvidence({
      evidenceItems: [createEvidenceItem({ imageUris: ['photo.jpg'] })],
    });
    await pressControl('Letter from the vet');
    await pressControl('Delete item');
    expect(services.dialogs.openRequest.message).toMatch('its 1 attachment');
    await pressDialogButton(services, 'Delete');
    expect(screen.getByText('No evidence yet')).toBeOnTheScreen();
  });
});

describe('attachments', () => {
  it('shows a saved library photo at full size', async () => {
    await openNewItem();
    await addLibraryPhoto();
    await pressControl('Save item');
    await pressControl('Open Photo 1');
    expect(screen.getByLabelText('Attached photo')).toBeOnTheScreen();
  });

  it('opens an attached PDF in the viewer', async () => {
    const services = await openNewItem();
    services.documentPicker.nextDocument = { name: 'Report.pdf', content: '%PDF-1.7' };
    await pressControl('PDF');
    await pressControl('Open Report.pdf');
    expect(services.documentViewer.viewedDocuments).toMatchObject([
      { title: 'Report.pdf', mimeType: 'application/pdf' },
    ]);
  });

  it('names a file that is too large', async () => {
    const services = await openNewItem();
    services.documentPicker.nextDocument = {
      name: 'Scan.pdf',
      content: new Uint8Array(26 * 1024 * 1024),
    };
    await pressControl('PDF');
    expect(screen.getByText(/“Scan.pdf” is larger than 25 MB/)).toBeOnTheScreen();
  });

  it('leaves no file after a cancelled form', async () => {
    const services = await openNewItem();
    await pressControl('Camera');
    await pressControl('Cancel');
    await pressDialogButton(services, 'Discard');
    expect(services.fileStore.files.size).toBe(0);
  });

  it('leaves no file when the form closes during an import', async () => {
    const services = await openNewItem();
    let finishPhoto;
    services.camera.takePhoto = () => new Promise((resolve) => (finishPhoto = resolve));
    await pressControl('Camera');
    await pressControl('Cancel');
    await pressDialogButton(services, 'Discard');
    finishPhoto({ status: 'picked', uris: ['ph://photo-1'] });
    await flushUpdates();
    expect(services.fileStore.files.size).toBe(0);
  });

  it('keeps the file of a removed photo when the form is cancelled', async () => {
    const services = await openEvidence({
      evidenceItems: [createEvidenceItem({ imageUris: ['photo.jpg'] })],
    });
    await pressControl('Letter from the vet');
    await pressControl('Remove Photo 1');
    await pressControl('Cancel');
    await pressDialogButton(services, 'Discard');
    expect(services.fileStore.listFileNames('attachments')).toEqual(['photo.jpg']);
  });

  it('links to the settings when camera access is denied', async () => {
    const services = await openNewItem();
    services.camera.nextResult = { status: 'denied' };
    await pressControl('Camera');
    await pressControl('Open Settings');
    expect(services.linkOpener.settingsOpenCount).toBe(1);
  });

  it('explains a camera that does not open', async () => {
    const services = await openNewItem();
    services.camera.nextResult = new Error('no camera');
    await pressControl('Camera');
    expect(screen.getByText(/The camera didn’t open/)).toBeOnTheScreen();
  });

  it('shows “Attachment missing” for a file that is gone', async () => {
    await openEvidence({ evidenceItems: [createEvidenceItem({ imageUris: ['gone.jpg'] })] });
    await pressControl('Letter from the vet');
    expect(screen.getByText('Attachment missing')).toBeOnTheScreen();
  });

  it('opens Upgrade for a free user', async () => {
    await openNewItem({ isPro: false });
    await pressControl('Attach files with Pro');
    expect(screen.getByRole('heading', { name: 'Upgrade' })).toBeOnTheScreen();
  });

  it('keeps only the last of two pet photos', async () => {
    const { services } = await renderApp({ isPro: true, records: { pets: [createPet()] } });
    await pressControl('Add pet');
    await typeText('Name', 'Juniper');
    await pressControl('Camera');
    await addLibraryPhoto();
    await pressControl('Save pet');
    const [fileName, ...otherFileNames] = services.fileStore.listFileNames('attachments');
    expect(otherFileNames).toEqual([]);
    expect(
      services.fileStore.readText(services.fileStore.getFileUri('attachments', fileName)),
    ).toContain('ph://photo-1');
  });
});

// The grid is tested on both platforms with the library kind that iOS has.
describe('photo grid', () => {
  async function openGrid(libraryChanges) {
    const services = createFakeServices('ios');
    Object.assign(services.photoLibrary, libraryChanges);
    await renderApp({
      services,
      isPro: true,
      records: { pets: [createPet()], policies: [createPolicy()], claims: [createClaim()] },
    });
    await openClaim({ tab: 'Evidence' });
    await pressControl('Add item');
    await pressControl('Photos');
    return services;
  }

  it('saves the item without a photo when access is denied', async () => {
    await openGrid({ access: 'denied' });
    expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
    await typeText('Title', 'X-ray report');
    await pressControl('Save item');
    expect(screen.getByRole('checkbox', { name: 'Done: X-ray report' })).toBeOnTheScreen();
  });

  it('imports the photos in the order of selection', async () => {
    const services = await openGrid();
    await pressControl('Photo 3');
    await pressControl('Photo 1');
    await pressControl('Add 2 photos');
    expect(services.imageProcessor.requests.map(({ sourceUri }) => sourceUri)).toEqual([
      'ph://photo-3',
      'ph://photo-1',
    ]);
  });

  it('loads the next page at the end of the list', async () => {
    await openGrid({ photoUris: Array.from({ length: 45 }, (_, index) => `ph://photo-${index}`) });
    const grid = screen.UNSAFE_getAllByType(FlatList).at(-1);
    fireEvent(grid, 'endReached');
    await flushUpdates();
    expect(grid.props.data).toHaveLength(45);
  });

  it('shows the photos that are newly allowed under limited access', async () => {
    const services = await openGrid({ access: 'limited', photoUris: [] });
    services.photoLibrary.photoUris = ['ph://photo-1'];
    await pressControl('Allow more photos');
    expect(screen.getByRole('checkbox', { name: 'Photo 1' })).toBeOnTheScreen();
  });

  it('loads the photos on a second try', async () => {
    const listPhotos = jest
      .fn()
      .mockRejectedValueOnce(new Error('unavailable'))
      .mockResolvedValue({ uris: ['ph://photo-1'] });
    await openGrid({ listPhotos });
    await pressControl('Try again');
    expect(screen.getByRole('checkbox', { name: 'Photo 1' })).toBeOnTheScreen();
  });
});
