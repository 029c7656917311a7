import type { ProFeature } from '../domain/pro/proFeature';

export type CommandFailure =
  | { ok: false; errorCode: 'proRequired'; proFeature: ProFeature }
  /** `message` is for the user. `fieldName` is the record property that it belongs to. */
  | { ok: false; errorCode: 'invalidInput'; fieldName?: string; message: string }
  | { ok: false; errorCode: 'recordNotFound' }
  | { ok: false; errorCode: 'writeFailed' };

/** A failed command has changed nothing. */
export type CommandResult<Value = undefined> = { ok: true; value: Value } | CommandFailure;
