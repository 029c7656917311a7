import type { DeviceServices } from '../../src/services/services';
import { createFakeFileStore } from './createFakeFileStore';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakePurchaseService } from './createFakePurchaseService';
import {
  createFakeDocumentPicker,
  createFakeDocumentViewer,
  createFakePdfPrinter,
  createFakeShareSheet,
} from './documentFakes';
import {
  createFakeClipboard,
  createFakeDialogs,
  createFakeLinkOpener,
  createFakeToaster,
} from './interactionFakes';
import { US_LOCALE } from './locales';
import { createFakeMailer, createFakeReminderScheduler } from './messagingFakes';
import { createFakeCamera, createFakeImageProcessor, createFakePhotoLibrary } from './photoFakes';
import {
  createFakeAppLifecycle,
  createFakeClock,
  createFakeIdGenerator,
  createFakeLogger,
} from './systemFakes';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices(platform: string = 'ios') {
  const fileStore = createFakeFileStore();
  const idGenerator = createFakeIdGenerator();
  return {
    appVersion: '1.0.0',
    locale: US_LOCALE,
    recordStore: createFakeKeyValueStore(),
    entitlementStore: createFakeKeyValueStore(),
    appLifecycle: createFakeAppLifecycle(),
    camera: createFakeCamera(),
    clipboard: createFakeClipboard(),
    clock: createFakeClock(),
    dialogs: createFakeDialogs(),
    documentPicker: createFakeDocumentPicker(fileStore, idGenerator),
    documentViewer: createFakeDocumentViewer(),
    fileStore,
    haptics: { playLightImpact: (): void => undefined },
    idGenerator,
    imageProcessor: createFakeImageProcessor(fileStore, idGenerator),
    linkOpener: createFakeLinkOpener(),
    logger: createFakeLogger(),
    mailer: createFakeMailer(),
    pdfPrinter: createFakePdfPrinter(fileStore, idGenerator),
    photoLibrary: createFakePhotoLibrary(platform === 'android' ? 'systemPicker' : 'grid'),
    purchaseService: createFakePurchaseService(),
    reminderScheduler: createFakeReminderScheduler(),
    shareSheet: createFakeShareSheet(fileStore),
    toaster: createFakeToaster(),
  } satisfies DeviceServices;
}
