import type { FormatCents } from '../format/formatter';
import { LINE_DECISION_LABELS } from '../format/labels';
import { MAX_NOTE_LENGTH } from '../inputLimits';
import { describeLineReason } from './describeLineReason';
import type { LineInput } from './lineInput';

export type LineChange = { previousLine: LineInput; line: LineInput };

/** Returns event summaries with the old and new decision of each line whose decision is replaced. */
export function describeDecisionChanges(changes: LineChange[], formatCents: FormatCents): string[] {
  const sentences = changes.filter(isDecisionReplaced).map(({ previousLine, line }) => {
    const subject = `${line.description} (${formatCents(line.billedCents)})`;
    const previousDecision = describeDecision(previousLine, formatCents);
    return `${subject} changed from ${previousDecision} to ${describeDecision(line, formatCents)}.`;
  });
  return splitIntoNotes(sentences.join('\n'));
}

function isDecisionReplaced({ previousLine, line }: LineChange): boolean {
  if (previousLine.billedCents < 0 || previousLine.decision === 'pending') return false;
  const isReplaced = (fieldName: 'reasonCode' | 'explanation'): boolean =>
    previousLine[fieldName] !== undefined && previousLine[fieldName] !== line[fieldName];
  return (
    previousLine.decision !== line.decision ||
    previousLine.allowedCents !== line.allowedCents ||
    isReplaced('reasonCode') ||
    isReplaced('explanation')
  );
}

function describeDecision(line: LineInput, formatCents: FormatCents): string {
  const label = LINE_DECISION_LABELS[line.decision].toLowerCase();
  const details = [
    line.allowedCents === undefined ? '' : `${formatCents(line.allowedCents)} allowed`,
    describeLineReason(line),
  ].filter(Boolean);
  return details.length === 0 ? label : `${label} (${details.join(', ')})`;
}

/** Splits `text` into notes of at most `MAX_NOTE_LENGTH`, at a line break where there is one. */
function splitIntoNotes(text: string): string[] {
  const notes: string[] = [];
  let remainder = text;
  while (remainder.length > MAX_NOTE_LENGTH) {
    const breakIndex = remainder.lastIndexOf('\n', MAX_NOTE_LENGTH);
    const endIndex = breakIndex > 0 ? breakIndex : MAX_NOTE_LENGTH;
    notes.push(remainder.slice(0, endIndex));
    remainder = remainder.slice(endIndex).trimStart();
  }
  return remainder === '' ? notes : [...notes, remainder];
}
