import { useAtomValue } from 'jotai/react';

import type { Services } from '../src/services/services';
import { createFakeServices } from '../test/fakes/createFakeServices';
import { SWEDISH_LOCALE, UK_LOCALE, US_LOCALE } from '../test/fakes/locales';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import {
  createBrowserDocumentPicker,
  createBrowserDocumentViewer,
  createBrowserShareSheet,
  createServerPdfPrinter,
} from './standIns/browserDocuments';
import { createCanvasImageProcessor, SAMPLE_PHOTO_URIS } from './standIns/browserPhotos';
import { BrowserStackHost } from './standIns/BrowserStackHost';
import { createBrowserFileStore, createBrowserKeyValueStore } from './standIns/browserStorage';
import { fontScaleAtom, openDialogAtom, previewStore, toastAtom } from './standIns/previewState';

export type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;

const LOCALES = [US_LOCALE, UK_LOCALE, SWEDISH_LOCALE];

/** The fakes of the tests, with browser stand-ins wherever a person needs to see or keep something. */
export async function createPreviewServices(parameters: URLSearchParams) {
  const fakes = createFakeServices(parameters.get('platform') ?? 'ios');
  fakes.photoLibrary.photoUris = SAMPLE_PHOTO_URIS;
  const fileStore = await createBrowserFileStore();
  const startTime = parameters.get('now');
  const clockOffsetMs = startTime === null ? 0 : new Date(startTime).getTime() - Date.now();
  document.addEventListener('visibilitychange', () =>
    fakes.appLifecycle.emitState(document.hidden ? 'background' : 'active'),
  );

  return {
    ...fakes,
    locale: LOCALES.find(({ regionCode }) => regionCode === parameters.get('region')) ?? US_LOCALE,
    recordStore: createBrowserKeyValueStore('records.'),
    entitlementStore: createBrowserKeyValueStore('entitlement.'),
    fileStore,
    clipboard: {
      readText: () => navigator.clipboard.readText().catch(() => ''),
      writeText: (text) => navigator.clipboard.writeText(text),
    },
    clock: { getNow: () => new Date(Date.now() + clockOffsetMs) },
    dialogs: {
      requestConfirmation: (request) =>
        new Promise<boolean>((resolve) => previewStore.set(openDialogAtom, { request, resolve })),
    },
    documentPicker: createBrowserDocumentPicker(fileStore),
    documentViewer: createBrowserDocumentViewer(fileStore),
    idGenerator: { createId: (): string => crypto.randomUUID() },
    imageProcessor: createCanvasImageProcessor(fileStore),
    logger: { logError: console.warn, clearLog: console.clear },
    pdfPrinter: createServerPdfPrinter(fileStore),
    shareSheet: createBrowserShareSheet(fileStore),
    toaster: {
      showSuccess: (title) => previewStore.set(toastAtom, { title, isError: false }),
      showError: (title) => previewStore.set(toastAtom, { title, isError: true }),
    },
    textScale: { useFontScale: () => useAtomValue(fontScaleAtom, { store: previewStore }) },
    DateTimePicker: BrowserDateTimePicker,
    StackHost: BrowserStackHost,
  } satisfies Services;
}
