export type LinkOpener = {
  /** Resolves to false when the device cannot make calls. */
  dialPhoneNumber: (phoneNumber: string) => Promise<boolean>;
  openAppSettings: () => Promise<void>;
};
