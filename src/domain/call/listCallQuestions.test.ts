import {
  type ClaimSpec,
  createPolicyRecords,
  reconcileLastClaim,
  USD_FORMAT,
} from '../../../test/reconciliation/createPolicyRecords';
import { findDifferenceCauses } from '../reconciliation/findDifferenceCauses';
import { isDisputedLine } from '../reconciliation/lineTotals';
import { listCallQuestions } from './listCallQuestions';

test.each<[string, ClaimSpec, string]>([
  [
    'an explained difference',
    { paidCents: 55_000 },
    'Does my plan apply the rate or the deductible first?',
  ],
  [
    'an unexplained difference',
    { paidCents: 51_234 },
    'Which allowed amount, deductible and rate led to $512.34? Can I have that in writing?',
  ],
  [
    'a disputed line',
    { lines: [{ description: 'Exam', decision: 'denied', isDisputed: true }], paidCents: 0 },
    'Which part of my policy applies to “Exam”?',
  ],
  ['an undecided claim', {}, 'Has my claim arrived, and is anything missing?'],
])('starts with the question about %s', (_situation, claim, question) => {
  const records = createPolicyRecords({}, [claim]);

  const questions = listCallQuestions(
    reconcileLastClaim(records),
    findDifferenceCauses(records, 'claim-1'),
    records.lines.filter(isDisputedLine),
    USD_FORMAT,
  );

  expect(questions[0]).toBe(question);
});
