import type { Clipboard } from '../../src/services/clipboard';
import type { ConfirmationRequest, Dialogs } from '../../src/services/dialogs';
import type { LinkOpener } from '../../src/services/linkOpener';
import type { Toaster } from '../../src/services/toaster';

export type FakeDialogs = Dialogs & {
  openRequest?: ConfirmationRequest;
  /** Presses the open dialog's button. Throws when no button has `label`. */
  pressButton: (label: string) => void;
};

export function createFakeDialogs(): FakeDialogs {
  let resolveRequest: ((isConfirmed: boolean) => void) | undefined;
  const dialogs: FakeDialogs = {
    requestConfirmation: (request) =>
      new Promise((resolve) => {
        dialogs.openRequest = request;
        resolveRequest = resolve;
      }),
    pressButton: (label) => {
      const request = dialogs.openRequest;
      if (label !== request?.confirmLabel && label !== request?.cancelLabel) {
        throw new Error(`no button "${label}" in open dialog ${JSON.stringify(request)}`);
      }
      dialogs.openRequest = undefined;
      resolveRequest?.(label === request.confirmLabel);
    },
  };
  return dialogs;
}

export type FakeToaster = Toaster & { successTitles: string[]; errorTitles: string[] };

export function createFakeToaster(): FakeToaster {
  const toaster: FakeToaster = {
    successTitles: [],
    errorTitles: [],
    showSuccess: (title) => toaster.successTitles.push(title),
    showError: (title) => toaster.errorTitles.push(title),
  };
  return toaster;
}

export type FakeClipboard = Clipboard & { text: string };

export function createFakeClipboard(): FakeClipboard {
  const clipboard: FakeClipboard = {
    text: '',
    readText: async () => clipboard.text,
    writeText: async (text) => {
      clipboard.text = text;
    },
  };
  return clipboard;
}

export type FakeLinkOpener = LinkOpener & {
  canDial: boolean;
  dialedNumbers: string[];
  settingsOpenCount: number;
};

export function createFakeLinkOpener(): FakeLinkOpener {
  const linkOpener: FakeLinkOpener = {
    canDial: true,
    dialedNumbers: [],
    settingsOpenCount: 0,
    dialPhoneNumber: async (phoneNumber) => {
      if (linkOpener.canDial) linkOpener.dialedNumbers.push(phoneNumber);
      return linkOpener.canDial;
    },
    openAppSettings: async () => {
      linkOpener.settingsOpenCount += 1;
    },
  };
  return linkOpener;
}
