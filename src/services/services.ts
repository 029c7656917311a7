import type { ComponentType } from 'react';

import type { DeviceLocale } from '../domain/format/deviceLocale';
import type { AppLifecycle } from './appLifecycle';
import type { Camera } from './camera';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { DateTimePickerProps } from './dateTimePicker';
import type { Dialogs } from './dialogs';
import type { DocumentPicker } from './documentPicker';
import type { DocumentViewer } from './documentViewer';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { IdGenerator } from './idGenerator';
import type { ImageProcessor } from './imageProcessor';
import type { KeyValueStore } from './keyValueStore';
import type { LinkOpener } from './linkOpener';
import type { Logger } from './logger';
import type { Mailer } from './mailer';
import type { PdfPrinter } from './pdfPrinter';
import type { PhotoLibrary } from './photoLibrary';
import type { PurchaseService } from './purchaseService';
import type { ReminderScheduler } from './reminderScheduler';
import type { ShareSheet } from './shareSheet';
import type { StackHostProps } from './stackHost';
import type { TextScale } from './textScale';
import type { Toaster } from './toaster';

/** The device capabilities that work without React. Commands receive these. */
export type DeviceServices = {
  appVersion: string;
  locale: DeviceLocale;
  recordStore: KeyValueStore;
  entitlementStore: KeyValueStore;
  appLifecycle: AppLifecycle;
  camera: Camera;
  clipboard: Clipboard;
  clock: Clock;
  dialogs: Dialogs;
  documentPicker: DocumentPicker;
  documentViewer: DocumentViewer;
  fileStore: FileStore;
  haptics: Haptics;
  idGenerator: IdGenerator;
  imageProcessor: ImageProcessor;
  linkOpener: LinkOpener;
  logger: Logger;
  mailer: Mailer;
  pdfPrinter: PdfPrinter;
  photoLibrary: PhotoLibrary;
  purchaseService: PurchaseService;
  reminderScheduler: ReminderScheduler;
  shareSheet: ShareSheet;
  toaster: Toaster;
};

/** Everything that an entry point passes to `App`. */
export type Services = DeviceServices & {
  textScale: TextScale;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  StackHost: ComponentType<StackHostProps>;
};
