import fc from 'fast-check';

import { createPayment } from '../../../test/builders';
import {
  editClaims,
  editDeductible,
  editForAssumption,
  editLines,
  editTerms,
  getReferenceCents,
} from '../../../test/reconciliation/assumptionEdits';
import {
  createPolicyRecords,
  getLastClaim,
  reconcileLastClaim,
  USD_FORMAT,
} from '../../../test/reconciliation/createPolicyRecords';
import {
  policyRecordsArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/reconciliation/policyRecordsArbitrary';
import type { LineDecision } from '../records/invoiceLine';
import type { PolicyRecords } from '../records/policyRecords';
import { correctRecords } from './causes/correction';
import { type DifferenceCause, listAssumptions } from './causes/differenceCause';
import { getCorrectionOffer } from './causes/getCorrectionOffer';
import { findDifferenceCauses } from './findDifferenceCauses';

/** An earlier claim or draft, then an invoice whose amounts are multiples of `stepCents`. */
function createInvoiceArbitrary(stepCents: number, minLineCount = 3, maxLineCount = 20) {
  const lineArbitrary = fc.record({
    billedCents: fc
      .integer({ min: 1000 / stepCents, max: 40_000 / stepCents })
      .map((stepCount) => stepCount * stepCents),
    decision: fc.constantFrom<LineDecision>(
      'covered',
      'covered',
      'covered',
      'covered',
      'denied',
      'pending',
    ),
  });
  const valuesArbitrary = fc.record({
    deductibleCents: fc.constantFrom(10_000, 25_000, 50_000),
    ratePct: fc.constantFrom(70, 80, 90),
    earlierStatus: fc.constantFrom('draft', 'submitted'),
    earlierCents: fc.constantFrom(0, 4500, 8000, 60_000),
    lines: fc.array(lineArbitrary, {
      minLength: minLineCount,
      maxLength: maxLineCount,
      size: 'max',
    }),
  });
  return fc
    .noBias(valuesArbitrary)
    .map(({ earlierStatus, earlierCents, lines, ...terms }) =>
      createPolicyRecords(terms, [{ status: earlierStatus, lines: [earlierCents] }, { lines }]),
    );
}

function payLastClaim(records: PolicyRecords, paidCents: number): PolicyRecords {
  const claimId = getLastClaim(records).id;
  const otherEvents = records.events.filter((event) => event.claimId !== claimId);
  const events = [...otherEvents, createPayment(paidCents, { claimId })];
  return { ...editClaims(records, [claimId], { status: 'paid' }), events };
}

const findCauses = (records: PolicyRecords) =>
  findDifferenceCauses(records, getLastClaim(records).id);

function listCharges(records: PolicyRecords, decision: LineDecision) {
  const { id } = getLastClaim(records);
  return records.lines.filter(
    (line) => line.claimId === id && line.decision === decision && line.billedCents >= 0,
  );
}

type Edit = (records: PolicyRecords) => PolicyRecords;

const EDITS: [DifferenceCause['kind'], Edit][] = [
  ['calculationOrder', (records) => editTerms(records, { calculationOrder: 'rateFirst' })],
  [
    'draftClaim',
    (records) => {
      const ids = records.claims.filter(({ status }) => status === 'draft').map(({ id }) => id);
      return editClaims(records, ids, { isDeductibleWaived: true });
    },
  ],
  ['deductibleAppliedAgain', (records) => editDeductible(records, records.policy.deductibleCents)],
  ['deductibleAlreadyMet', (records) => editDeductible(records, 0)],
  ['secondDeductible', (records) => editDeductible(records, records.policy.deductibleCents * 2)],
  [
    'differentRate',
    (records) => editTerms(records, { ratePct: 50 + (records.lines.length % 11) * 5 }),
  ],
  [
    'linesExcluded',
    (records) => editLines(records, listCharges(records, 'covered').slice(-1), 'denied'),
  ],
  ['linesIncluded', (records) => editLines(records, listCharges(records, 'pending'), 'covered')],
  [
    'linesIncluded',
    (records) => editLines(records, listCharges(records, 'denied').slice(-1), 'covered'),
  ],
];

const PAYMENT_GENERATORS: [DifferenceCause['kind'], (records: PolicyRecords) => PolicyRecords][] = [
  ...EDITS.map(([kind, edit]): [DifferenceCause['kind'], Edit] => [
    kind,
    (records) => payLastClaim(records, getReferenceCents(edit(records))),
  ]),
  [
    'rounding',
    (records) => payLastClaim(records, Math.round(getReferenceCents(records) / 100) * 100),
  ],
  [
    'offsetByOtherClaim',
    (records) => {
      const other = createPolicyRecords({}, [{ id: 'other', lines: [], paidCents: 1234 }]);
      const claims = [...other.claims, ...records.claims];
      const paidCents = Math.max(0, getReferenceCents(records) - 1234);
      return payLastClaim({ ...records, claims, events: other.events }, paidCents);
    },
  ],
];

test.each(PAYMENT_GENERATORS)('explains a payment generated from %s', (kind, generatePayment) => {
  fc.assert(
    fc.property(createInvoiceArbitrary(1).map(generatePayment), (records) => {
      const { paidCents, isFlagged } = reconcileLastClaim(records);
      fc.pre(isFlagged && paidCents > 0);

      expect(findCauses(records).map((cause) => cause.kind)).toContain(kind);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 200 },
  );
});

test('explains a payment generated from another rate for all claims under the same terms', () => {
  const rateArbitrary = fc.constantFrom(50, 55, 60, 65, 70, 75, 80, 85, 90, 95, 100);
  fc.assert(
    fc.property(policyRecordsArbitrary, rateArbitrary, (records, ratePct) => {
      const editedRecords = correctRecords(records, getLastClaim(records), { ratePct });
      const paidRecords = payLastClaim(records, getReferenceCents(editedRecords));
      const { paidCents, isFlagged } = reconcileLastClaim(paidRecords);
      const kinds = findCauses(paidRecords).map((cause) => cause.kind);
      // Three earlier kinds can fill the list.
      fc.pre(isFlagged && paidCents > 0 && kinds.length < 3);

      expect(kinds).toContain('differentRate');
    }),
    PROPERTY_OPTIONS,
  );
});

describe('on any policy, with a payment generated from one or two assumptions', () => {
  const editArbitrary = fc.constantFrom(...EDITS.map(([, edit]) => edit));
  const paidRecordsArbitrary = fc
    .tuple(
      fc.oneof(policyRecordsArbitrary, createInvoiceArbitrary(1)),
      fc.array(editArbitrary, { minLength: 1, maxLength: 2 }),
    )
    .map(([records, edits]) => {
      const editedRecords = edits.reduce((result, edit) => edit(result), records);
      return payLastClaim(records, getReferenceCents(editedRecords));
    });

  function checkCauses(assertCause: (cause: DifferenceCause, records: PolicyRecords) => void) {
    fc.assert(
      fc.property(paidRecordsArbitrary, (records) => {
        const causes = findCauses(records);
        fc.pre(causes.length > 0);
        causes.forEach((cause) => assertCause(cause, records));
      }),
      PROPERTY_OPTIONS,
    );
  }

  test('the arithmetic of every cause ends in the payment', () => {
    checkCauses((cause, records) => {
      const { paidCents } = reconcileLastClaim(records);
      const { expectedCents } = cause.payout;

      if (cause.kind === 'rounding') {
        expect(Math.round(expectedCents / 100) * 100).toBe(paidCents);
      } else if (cause.kind === 'offsetByOtherClaim') {
        const other = reconcileLastClaim({
          ...records,
          claims: [
            ...records.claims.filter((claim) => claim !== cause.otherClaim),
            cause.otherClaim,
          ],
        });
        expect(expectedCents - other.diffCents).toBe(paidCents);
      } else {
        expect(expectedCents).toBe(paidCents);
      }
    });
  });

  test('the reference gives the payment under the assumptions of every cause', () => {
    checkCauses((cause, records) => {
      const editedRecords = listAssumptions(cause).reduce<PolicyRecords | undefined>(
        (result, assumption) => result && editForAssumption(result, assumption),
        records,
      );
      if (editedRecords === undefined) return;

      expect(getReferenceCents(editedRecords)).toBe(reconcileLastClaim(records).paidCents);
    });
  });

  test('every offered correction clears the flag', () => {
    checkCauses((cause, records) => {
      const offer = getCorrectionOffer(cause, USD_FORMAT);
      if (offer === undefined) return;

      const correctedRecords = correctRecords(records, getLastClaim(records), offer.correction);

      expect(reconcileLastClaim(correctedRecords).diffCents).toBe(0);
    });
  });
});

test.each([
  ['with cents', 1, 1],
  ['whole, with payments in cents', 100, 1],
  ['whole, with whole payments', 100, 100],
])(
  'gives under 2%% of unrelated payments a firm cause on 20 lines %s',
  (_name, lineStepCents, paymentStepCents) => {
    const paymentArbitrary = fc.noBias(fc.integer({ min: 300, max: 1200 }));
    const samples = fc.sample(
      fc.tuple(createInvoiceArbitrary(lineStepCents, 20), paymentArbitrary),
      {
        ...PROPERTY_OPTIONS,
        numRuns: 2000,
      },
    );

    const explainedSamples = samples.filter(([records, permille]) => {
      const stepCount = Math.round(
        (getReferenceCents(records) * permille) / 1001 / paymentStepCents,
      );
      return findCauses(payLastClaim(records, stepCount * paymentStepCents)).some(
        (cause) => !cause.isTentative,
      );
    });

    expect(explainedSamples.length / samples.length).toBeLessThan(0.02);
  },
);
