import { createClaim, createLine, createPayment } from '../../../test/builders';
import { getEvents } from '../../../test/claimEvents';
import { createClaimContext } from '../../../test/createClaimContext';
import { launchContext, type TestContext } from '../../../test/createTestContext';
import type { InvoiceLine } from '../../domain/records/invoiceLine';
import type { StatusChangeInput } from '../../domain/status/statusChangeInput';
import { findLatestStatusChange } from '../../domain/status/statusHistory';
import type { EventInput } from '../../domain/timeline/validateEventInput';
import { claimAtom, claimLinesAtom } from '../records/recordAtoms';
import { saveLine } from '../lines/saveLine';
import { saveEvent } from '../timeline/saveEvent';
import { changeClaimStatus } from './changeClaimStatus';
import { undoStatusChange } from './undoStatusChange';

const DATES = { submittedDate: '2026-10-15', decisionDate: '2026-10-26' };
const DENIAL = { explanation: 'Pre-existing', isDisputed: true };
const DENIED: StatusChangeInput = { ...DATES, nextStatus: 'denied', denial: DENIAL };
const PAID: StatusChangeInput = { ...DATES, nextStatus: 'paid', paidCents: 100 };

/** Returns the id of the event that undoes the change. */
function applyChange(context: TestContext, input: StatusChangeInput) {
  changeClaimStatus(context, 'claim-1', input);
  return findLatestStatusChange(getEvents(context.store)).id;
}

test('returns a skipped draft to its earlier values after a relaunch', () => {
  const context = createClaimContext();
  const eventId = applyChange(context, PAID);
  const relaunchedContext = launchContext(context.services);

  undoStatusChange(relaunchedContext, eventId);

  expect(relaunchedContext.store.get(claimAtom('claim-1'))).toEqual(
    createClaim({ updatedAt: expect.any(String) }),
  );
});

test('removes only the events that the change created', () => {
  const payment = createPayment(55_000);
  const context = createClaimContext({}, { records: { timelineEvents: [payment] } });
  const eventId = applyChange(context, PAID);

  undoStatusChange(context, eventId);

  expect(getEvents(context.store)).toEqual([payment]);
});

test('restores the lines that the change denied', () => {
  const line = createLine({
    decision: 'partial',
    allowedCents: 4000,
    explanation: 'Above the usual charge',
  });
  const context = createClaimContext({}, { records: { invoiceLines: [line] } });

  undoStatusChange(context, applyChange(context, DENIED));

  expect(context.store.get(claimLinesAtom('claim-1'))).toEqual([line]);
});

test.each<[string, Partial<InvoiceLine>]>([
  ['decision', { decision: 'partial', allowedCents: 4000 }],
  ['explanation', { explanation: 'Clause 4.2' }],
  ['reason code', { reasonCode: 'E4' }],
  ['dispute note', { disputeNote: 'The symptoms started after enrolment' }],
])('keeps a denied line whose %s the user changed afterwards', (_fieldName, changes) => {
  const context = createClaimContext();
  const eventId = applyChange(context, DENIED);
  const editedLine = createLine({ ...DENIAL, decision: 'denied', ...changes });
  saveLine(context, editedLine);

  undoStatusChange(context, eventId);

  expect(context.store.get(claimLinesAtom('claim-1'))).toEqual([editedLine]);
});

test('keeps a covered line whose allowed amount the user entered afterwards', () => {
  const invoiceLines = [createLine({ decision: 'pending' })];
  const context = createClaimContext({}, { records: { invoiceLines } });
  const eventId = applyChange(context, { ...PAID, shouldCoverLines: true });
  const editedLine = createLine({ allowedCents: 90_000 });
  saveLine(context, editedLine);

  undoStatusChange(context, eventId);

  expect(context.store.get(claimLinesAtom('claim-1'))).toEqual([editedLine]);
});

test('restores the reason and the dispute note of a line that an appeal overturned', () => {
  const line = createLine({ ...DENIAL, decision: 'denied', reasonCode: 'E4', disputeNote: 'New' });
  const context = createClaimContext(
    { ...DATES, status: 'appealed' },
    { records: { invoiceLines: [line] } },
  );

  undoStatusChange(context, applyChange(context, { ...PAID, shouldCoverLines: true }));

  expect(context.store.get(claimLinesAtom('claim-1'))).toEqual([line]);
});

test.each<Partial<EventInput>>([
  { summary: 'By cheque' },
  { contactRef: '88-2041' },
  { dueDate: '2027-01-20' },
  { type: 'note', summary: 'No payment yet' },
])('keeps the payment of the change after the user added %j', (changes) => {
  const context = createClaimContext();
  const eventId = applyChange(context, PAID);
  const events = getEvents(context.store);
  const payment = events.find(({ type }) => type === 'payment');
  saveEvent(context, { ...payment, type: 'payment', ...changes });

  undoStatusChange(context, eventId);

  expect(getEvents(context.store)).toMatchObject([changes]);
});

test('restores the first decision date when the outcome of an appeal is undone', () => {
  const context = createClaimContext();
  applyChange(context, DENIED);
  applyChange(context, { nextStatus: 'appealed', appealDate: '2026-11-01' });

  undoStatusChange(
    context,
    applyChange(context, { nextStatus: 'denied', decisionDate: '2026-12-01' }),
  );

  expect(context.store.get(claimAtom('claim-1'))).toMatchObject({
    status: 'appealed',
    decisionDate: '2026-10-26',
  });
});

test('undoes the change recorded last even when it has an earlier date', () => {
  const context = createClaimContext({ status: 'submitted' });
  applyChange(context, { nextStatus: 'pending' });

  undoStatusChange(context, applyChange(context, DENIED));

  expect(context.store.get(claimAtom('claim-1'))?.status).toBe('pending');
});

test('refuses a change that is not the latest', () => {
  const context = createClaimContext({ status: 'submitted' });
  const earlierEventId = applyChange(context, { nextStatus: 'pending' });
  applyChange(context, DENIED);

  expect(undoStatusChange(context, earlierEventId).ok).toBe(false);
});
