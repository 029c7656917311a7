import type { ProFeature } from '../domain/pro/proFeature';
import type { CommandFailure, CommandResult } from './commandResult';

export const SUCCESS: CommandResult = { ok: true, value: undefined };
export const RECORD_NOT_FOUND: CommandFailure = { ok: false, errorCode: 'recordNotFound' };
export const WRITE_FAILED: CommandFailure = { ok: false, errorCode: 'writeFailed' };

export function succeed<Value>(value: Value): CommandResult<Value> {
  return { ok: true, value };
}

export function rejectInput(message: string, fieldName?: string): CommandFailure {
  return { ok: false, errorCode: 'invalidInput', fieldName, message };
}

export function requirePro(proFeature: ProFeature): CommandFailure {
  return { ok: false, errorCode: 'proRequired', proFeature };
}
