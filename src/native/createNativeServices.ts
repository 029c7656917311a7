import { randomUUID } from 'expo-crypto';
import { useWindowDimensions } from 'react-native';

import { version } from '../../package.json';
import type { Services } from '../services/services';
import { createNativeDocumentPicker } from './documents/createNativeDocumentPicker';
import { createNativeDocumentViewer } from './documents/createNativeDocumentViewer';
import { createNativePdfPrinter } from './documents/createNativePdfPrinter';
import { createNativeShareSheet } from './documents/createNativeShareSheet';
import { createNativeMailer } from './mail/createNativeMailer';
import { NativeStackHost } from './NativeStackHost';
import { createNativeCamera } from './photos/createNativeCamera';
import { createNativeImageProcessor } from './photos/createNativeImageProcessor';
import { createNativePhotoLibrary } from './photos/createNativePhotoLibrary';
import { createNativePurchaseService } from './purchases/createNativePurchaseService';
import { createNativeReminderScheduler } from './reminders/createNativeReminderScheduler';
import { createNativeFileStore } from './storage/createNativeFileStore';
import { createNativeKeyValueStore } from './storage/createNativeKeyValueStore';
import { createNativeLogger } from './storage/createNativeLogger';
import { createNativeAppLifecycle } from './system/createNativeAppLifecycle';
import { createNativeClipboard } from './system/createNativeClipboard';
import { createNativeDialogs } from './system/createNativeDialogs';
import { createNativeHaptics } from './system/createNativeHaptics';
import { createNativeLinkOpener } from './system/createNativeLinkOpener';
import { createNativeToaster } from './system/createNativeToaster';
import { NativeDateTimePicker } from './system/NativeDateTimePicker';
import { readDeviceLocale } from './system/readDeviceLocale';

function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** Metro inlines named imports (see metro.config.js), so most packages are evaluated on first use. */
export function createNativeServices(): Services {
  const logger = createNativeLogger();
  const fileStore = createNativeFileStore();
  const idGenerator = { createId: () => randomUUID() };

  return {
    appVersion: version,
    locale: readDeviceLocale(),
    recordStore: createNativeKeyValueStore('records'),
    entitlementStore: createNativeKeyValueStore('entitlement'),
    appLifecycle: createNativeAppLifecycle(logger),
    camera: createNativeCamera(),
    clipboard: createNativeClipboard(),
    clock: { getNow: () => new Date() },
    dialogs: createNativeDialogs(),
    documentPicker: createNativeDocumentPicker(fileStore, idGenerator),
    documentViewer: createNativeDocumentViewer(),
    fileStore,
    haptics: createNativeHaptics(logger),
    idGenerator,
    imageProcessor: createNativeImageProcessor(),
    linkOpener: createNativeLinkOpener(),
    logger,
    mailer: createNativeMailer(logger),
    pdfPrinter: createNativePdfPrinter(),
    photoLibrary: createNativePhotoLibrary(),
    purchaseService: createNativePurchaseService(),
    reminderScheduler: createNativeReminderScheduler(logger),
    shareSheet: createNativeShareSheet(),
    toaster: createNativeToaster(),
    textScale: { useFontScale },
    DateTimePicker: NativeDateTimePicker,
    StackHost: NativeStackHost,
  };
}
