/**
 * A log that stays on the device and holds no user data. `eventName` is a constant such as
 * `storage.commitFailed`. An error's message can quote user data, so only its name and code are logged.
 */
export type Logger = {
  logError: (eventName: string, error: unknown) => void;
  clearLog: () => void;
};
