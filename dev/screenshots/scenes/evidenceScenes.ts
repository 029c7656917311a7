import { attachFile, attachSampleFiles, deleteAttachmentFiles } from '../attachmentSteps';
import type { PreviewPage } from '../PreviewPage';
import { FREE_QUERY, HOUSEHOLD_QUERY, LONG_TEXT_QUERY } from '../sampleQueries';
import type { Scene } from '../scene';

async function openNewItem(app: PreviewPage): Promise<void> {
  await app.openClaim({ tab: 'Evidence' });
  await app.pressControl('Add item');
}

async function saveSampleFiles(app: PreviewPage): Promise<void> {
  await attachSampleFiles(app);
  await app.pressControl('Save item');
}

function createNewItemScene(name: string, query: string, ...controlNames: string[]): Scene {
  return {
    name,
    query,
    prepare: async (app) => {
      await openNewItem(app);
      for (const controlName of controlNames) await app.pressControl(controlName);
    },
  };
}

function createPhotoGridScene(name: string, configureLibrary: () => void): Scene {
  return {
    name,
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await app.page.evaluate(configureLibrary);
      await openNewItem(app);
      await app.pressControl('Photos');
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'evidence-empty',
    query: HOUSEHOLD_QUERY,
    prepare: (app) => app.openClaim({ claimTitle: 'Ear infection', tab: 'Evidence' }),
  },
  { name: 'evidence-filled', query: HOUSEHOLD_QUERY, prepare: saveSampleFiles },
  {
    name: 'evidence-overdue',
    query: HOUSEHOLD_QUERY,
    prepare: (app) =>
      app.openClaim({ petName: 'Juniper', claimTitle: 'Tooth extraction', tab: 'Evidence' }),
  },
  {
    name: 'evidence-long-text',
    query: LONG_TEXT_QUERY,
    prepare: (app) =>
      app.openClaim({ petName: 'Sir Bartholomew', claimTitle: /^Bilateral/, tab: 'Evidence' }),
  },
  createNewItemScene('evidenceEditor-error', HOUSEHOLD_QUERY, 'Save item'),
  createNewItemScene('evidenceEditor-locked', FREE_QUERY),
  createNewItemScene('evidenceEditor-denied', `${HOUSEHOLD_QUERY}&fail=photos`, 'Photos'),
  { name: 'evidenceEditor-filled', query: HOUSEHOLD_QUERY, prepare: attachSampleFiles },
  {
    name: 'evidenceEditor-refused',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await openNewItem(app);
      await attachFile(app, 'Statement.pdf', Buffer.from('<html>'));
    },
  },
  {
    name: 'evidenceEditor-missing',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await saveSampleFiles(app);
      await deleteAttachmentFiles(app);
      await app.pressControl('Itemized invoice');
    },
  },
  createNewItemScene('photoGrid-filled', HOUSEHOLD_QUERY, 'Photos', 'Photo 2', 'Photo 4'),
  createPhotoGridScene('photoGrid-limited', () => {
    const { photoLibrary } = window.preview.services;
    photoLibrary.access = 'limited';
    photoLibrary.photoUris = photoLibrary.photoUris.slice(0, 4);
  }),
  createPhotoGridScene('photoGrid-empty', () => {
    window.preview.services.photoLibrary.photoUris = [];
  }),
  createPhotoGridScene('photoGrid-error', () => {
    const { photoLibrary } = window.preview.services;
    if (photoLibrary.kind === 'grid')
      photoLibrary.listPhotos = () => Promise.reject(new Error('listPhotos was set to fail'));
  }),
  createNewItemScene('imageViewer-filled', HOUSEHOLD_QUERY, 'Camera', 'Open Photo 1'),
  createNewItemScene('imageViewer-zoomed', HOUSEHOLD_QUERY, 'Camera', 'Open Photo 1', 'Zoom in'),
  {
    name: 'petPhoto-filled',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await app.pressControl('Add pet');
      await app.pressControl('Camera');
      await app.waitForText('Remove photo');
    },
  },
];
