import type { ProFeature } from '../domain/pro/proFeature';

export type CommandFailure =
  | { ok: false; errorCode: 'proRequired'; proFeature: ProFeature }
  /** `message` is for the user. `fieldName` is the record property that it belongs to. */
  | { ok: false; errorCode: 'invalidInput'; fieldName?: string; message: string }
  | { ok: false; errorCode: 'recordNotFound' }
  | { ok: false; errorCode: 'writeFailed' };

/** A failed command has changed nothing. */
export type CommandResult<Value = undefined> = { ok: true; value: Value } | CommandFailure;

export const SUCCESS: CommandResult = { ok: true, value: undefined };
export const RECORD_NOT_FOUND: CommandFailure = { ok: false, errorCode: 'recordNotFound' };
export const WRITE_FAILED: CommandFailure = { ok: false, errorCode: 'writeFailed' };

export function createSuccess<Value>(value: Value): CommandResult<Value> {
  return { ok: true, value };
}

export function rejectInput(message: string, fieldName?: string): CommandFailure {
  return { ok: false, errorCode: 'invalidInput', fieldName, message };
}

export function requirePro(proFeature: ProFeature): CommandFailure {
  return { ok: false, errorCode: 'proRequired', proFeature };
}
