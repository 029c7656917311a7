import { joinDetails } from '../format/joinDetails';
import type { LineInput } from './lineInput';

/** Returns `E4 · “Exam fees are not part of this plan.”`, or an empty string. */
export function describeLineReason({ reasonCode, explanation }: LineInput): string {
  return joinDetails(reasonCode, explanation && `“${explanation}”`);
}
