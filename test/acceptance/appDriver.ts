import type { DeviceState } from './observeDevice';

export const DEVICE_SETUPS = ['default', 'earlierPurchase', 'imageAccessDenied'] as const;

/** What is true of the phone before the app is installed. */
export type DeviceSetup = (typeof DEVICE_SETUPS)[number];

/**
 * What a scenario can do and see. A `text` is the whole text of exactly one element of the top
 * screen, not counting the native header, because Detox rejects an ambiguous match.
 */
export type AppDriver = {
  getPlatform: () => 'ios' | 'android';
  /** Installs the app with no data and opens it, with the clock at noon on 2027-01-10. */
  launchApp: (setup?: DeviceSetup) => Promise<void>;
  pressText: (text: string) => Promise<void>;
  pressHeaderButton: (label: string) => Promise<void>;
  /** Leaves a pushed screen. */
  navigateBack: () => Promise<void>;
  typeText: (label: string, text: string) => Promise<void>;
  /** `date` is `YYYY-MM-DD`, and not today: the iOS picker opens on today and reports only a change. */
  pickDate: (label: string, date: string) => Promise<void>;
  /** Waits for `text`, inside the element with `containerTestId` when that is given. */
  expectText: (text: string, containerTestId?: string) => Promise<void>;
  expectNoText: (text: string) => Promise<void>;
  readDeviceState: () => Promise<DeviceState>;
};
