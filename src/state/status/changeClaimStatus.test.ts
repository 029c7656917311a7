import { createClaim, createLine, createPayment } from '../../../test/builders';
import { createClaimContext } from '../../../test/createClaimContext';
import { getEvents, listTimelineTexts } from '../../../test/claimEvents';
import type { InvoiceLine } from '../../domain/records/invoiceLine';
import type { StatusChangeInput } from '../../domain/status/statusChangeInput';
import { reconciliationAtom } from '../records/reconciliationAtoms';
import { claimAtom, claimLinesAtom } from '../records/recordAtoms';
import { changeClaimStatus } from './changeClaimStatus';

const PAID: StatusChangeInput = {
  nextStatus: 'paid',
  submittedDate: '2026-10-15',
  decisionDate: '2026-10-26',
  paidCents: 55_000,
};
const DENIED: StatusChangeInput = { nextStatus: 'denied', decisionDate: '2026-10-26' };

test.each<[string, string, Partial<StatusChangeInput>]>([
  ['submittedDate', 'Enter the date you sent the claim', { submittedDate: undefined }],
  ['submittedDate', 'Enter the treatment date or a later one', { submittedDate: '2026-10-13' }],
  ['submittedDate', 'Enter today or an earlier date', { submittedDate: '2027-01-11' }],
  ['decisionDate', 'Enter the date of the insurer’s decision', { decisionDate: undefined }],
  [
    'decisionDate',
    'Enter the day you sent the claim or a later one',
    { decisionDate: '2026-10-14' },
  ],
  ['paidCents', 'Enter the amount paid, or 0 if nothing was paid', { paidCents: undefined }],
  [
    'appealDueDate',
    'Enter the day of the decision or a later one',
    { appealDueDate: '2026-10-25' },
  ],
  ['status', 'A claim can’t move from Draft to Appealed', { nextStatus: 'appealed' }],
])('rejects %s on a skip from draft with "%s"', (fieldName, message, overrides) => {
  const result = changeClaimStatus(createClaimContext(), 'claim-1', { ...PAID, ...overrides });

  expect(result).toEqual({ ok: false, errorCode: 'invalidInput', fieldName, message });
});

test('records the submission, decision and payment of a skip on their own dates', () => {
  const context = createClaimContext();

  changeClaimStatus(context, 'claim-1', PAID);

  expect(listTimelineTexts(context)).toEqual([
    '2026-10-15 Submitted',
    '2026-10-26 Claim paid',
    '2026-10-26 Payment received',
  ]);
});

test('flags the difference of the amount paid', () => {
  const context = createClaimContext();

  changeClaimStatus(context, 'claim-1', PAID);

  expect(context.store.get(reconciliationAtom('claim-1'))).toMatchObject({
    diffCents: -5000,
    isFlagged: true,
  });
});

test('accepts 0.00 as the amount paid and records no payment', () => {
  const context = createClaimContext({ status: 'pending' });

  changeClaimStatus(context, 'claim-1', { ...PAID, paidCents: 0 });

  expect(listTimelineTexts(context)).toEqual(['2026-10-26 Claim paid']);
});

test('needs no amount when the claim has a payment', () => {
  const context = createClaimContext(
    { status: 'pending' },
    { records: { timelineEvents: [createPayment(55_000)] } },
  );

  expect(changeClaimStatus(context, 'claim-1', { ...PAID, paidCents: undefined }).ok).toBe(true);
});

test('requires Pro for a second sent claim', () => {
  const claims = [createClaim(), createClaim({ id: 'claim-2', status: 'pending' })];
  const context = createClaimContext({}, { records: { claims } });

  expect(changeClaimStatus(context, 'claim-1', PAID)).toMatchObject({
    proFeature: 'additionalSentClaim',
  });
});

test('lets a sent claim progress beyond the free limit', () => {
  const claims = [
    createClaim({ status: 'pending' }),
    createClaim({ id: 'claim-2', status: 'pending' }),
  ];
  const context = createClaimContext({}, { records: { claims } });

  expect(changeClaimStatus(context, 'claim-1', PAID).ok).toBe(true);
});

test('denies and disputes every charge with one reason, and no discount', () => {
  const discount = createLine({
    id: 'line-2',
    sortIndex: 1,
    billedCents: -500,
    decision: 'pending',
  });
  const context = createClaimContext(
    { status: 'pending' },
    { records: { invoiceLines: [createLine(), discount] } },
  );

  changeClaimStatus(context, 'claim-1', {
    ...DENIED,
    denial: { explanation: ' Pre-existing ', isDisputed: true },
  });

  expect(context.store.get(claimLinesAtom('claim-1'))).toEqual([
    createLine({ decision: 'denied', explanation: 'Pre-existing', isDisputed: true }),
    discount,
  ]);
});

test('keeps the decided lines when an appeal is denied', () => {
  const context = createClaimContext({ status: 'appealed', decisionDate: '2026-10-20' });

  changeClaimStatus(context, 'claim-1', { ...DENIED, denial: { isDisputed: false } });

  expect(context.store.get(claimLinesAtom('claim-1'))).toEqual([createLine()]);
});

test('covers the pending lines of a paid claim on request', () => {
  const context = createClaimContext(
    {},
    { records: { invoiceLines: [createLine({ decision: 'pending' })] } },
  );

  changeClaimStatus(context, 'claim-1', { ...PAID, shouldCoverLines: true });

  expect(context.store.get(claimLinesAtom('claim-1'))).toEqual([
    createLine({ decision: 'covered' }),
  ]);
});

describe('a successful appeal', () => {
  const DENIED_LINE = createLine({ id: 'line-2', sortIndex: 1, decision: 'denied' });
  const DISPUTED_LINE = createLine({ decision: 'denied', explanation: 'Dental', isDisputed: true });

  function recordOutcome(...invoiceLines: InvoiceLine[]) {
    const context = createClaimContext(
      { status: 'appealed', decisionDate: '2026-10-20' },
      { records: { invoiceLines } },
    );
    changeClaimStatus(context, 'claim-1', { ...PAID, shouldCoverLines: true });
    return context.store;
  }

  test('covers only the disputed lines', () => {
    const store = recordOutcome(DISPUTED_LINE, DENIED_LINE);

    expect(store.get(claimLinesAtom('claim-1'))).toEqual([createLine(), DENIED_LINE]);
  });

  test('covers the denied lines when none is disputed', () => {
    const store = recordOutcome(DENIED_LINE);

    expect(store.get(claimLinesAtom('claim-1'))).toMatchObject([{ decision: 'covered' }]);
  });

  test('keeps the original denial on the timeline', () => {
    const events = getEvents(recordOutcome(DISPUTED_LINE));

    expect(events.find(({ type }) => type === 'decision')?.summary).toBe(
      'Emergency treatment ($1,000.00) changed from denied (“Dental”) to covered.',
    );
  });
});

test('moves a pending stage that was recorded late back to the day of the decision', () => {
  const context = createClaimContext({ status: 'submitted' });
  changeClaimStatus(context, 'claim-1', { nextStatus: 'pending' });

  changeClaimStatus(context, 'claim-1', DENIED);

  expect(listTimelineTexts(context)).toEqual([
    '2026-10-26 Marked as pending',
    '2026-10-26 Claim denied',
  ]);
});

test('lists a change dated yesterday after one that was recorded yesterday evening', () => {
  const context = createClaimContext({ status: 'denied', decisionDate: '2026-10-26' });
  context.services.clock.now = new Date(2027, 0, 9, 23, 59);
  changeClaimStatus(context, 'claim-1', { nextStatus: 'appealed' });
  context.services.clock.now = new Date(2027, 0, 10, 0, 1);

  changeClaimStatus(context, 'claim-1', { ...DENIED, decisionDate: '2027-01-09' });

  expect(listTimelineTexts(context)).toEqual(['2027-01-09 Appealed', '2027-01-09 Claim denied']);
});

test('rejects an appeal dated before the decision', () => {
  const context = createClaimContext({ status: 'denied', decisionDate: '2026-10-26' });

  expect(
    changeClaimStatus(context, 'claim-1', { nextStatus: 'appealed', appealDate: '2026-10-25' }),
  ).toMatchObject({ fieldName: 'appealDate' });
});

test('rejects an outcome dated before the appeal', () => {
  const context = createClaimContext({ status: 'denied', decisionDate: '2026-10-20' });
  changeClaimStatus(context, 'claim-1', { nextStatus: 'appealed', appealDate: '2026-11-05' });

  expect(changeClaimStatus(context, 'claim-1', DENIED)).toMatchObject({
    message: 'Enter the day you appealed or a later one',
  });
});

test('keeps the status when the write fails', () => {
  const context = createClaimContext();
  context.services.recordStore.setString = () => {
    throw new Error('disk full');
  };

  changeClaimStatus(context, 'claim-1', PAID);

  expect(context.store.get(claimAtom('claim-1'))?.status).toBe('draft');
});
