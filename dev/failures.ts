import type { PreviewServices } from './createPreviewServices';

function rejectRequest(): Promise<never> {
  return Promise.reject(new Error('the request was set to fail by the "fail" URL parameter'));
}

/** The values of the `fail` URL parameter. */
const FAILURES: Record<string, (services: PreviewServices) => unknown> = {
  write: (services) => (services.recordStore.isDiskFull = true),
  files: (services) => (services.fileStore.isDiskFull = true),
  // Only reads are affected, so the stored data is intact after a reload without the parameter.
  unreadable: ({ recordStore }) =>
    (recordStore.getString = (key) => (key === 'claims' ? '{"cut' : recordStore.values.get(key))),
  store: (services) => (services.purchaseService.availability = 'unreachable'),
  storeTimeout: (services) => (services.purchaseService.availability = 'unresponsive'),
  purchase: (services) => (services.purchaseService.nextPurchaseStatus = 'failed'),
  purchaseCancelled: (services) => (services.purchaseService.nextPurchaseStatus = 'cancelled'),
  purchasePending: (services) => (services.purchaseService.nextPurchaseStatus = 'pending'),
  mail: (services) => (services.mailer.nextErrorCode = 'connectionFailed'),
  photos: (services) => (services.photoLibrary.access = 'denied'),
  camera: (services) => (services.camera.nextResult = { status: 'denied' }),
  reminders: (services) => (services.reminderScheduler.permission = 'denied'),
  dial: (services) => (services.linkOpener.canDial = false),
  pdf: (services) => (services.pdfPrinter.printHtml = rejectRequest),
  share: (services) => (services.shareSheet.shareDocument = rejectRequest),
  viewer: (services) => (services.documentViewer.viewDocument = async () => 'noViewerInstalled'),
};

export function applyFailure(services: PreviewServices, failureName: string): void {
  const configureFailure = FAILURES[failureName];
  if (configureFailure === undefined) {
    throw new Error(
      `unknown failure "${failureName}"; expected one of ${Object.keys(FAILURES).join(', ')}`,
    );
  }
  configureFailure(services);
}
