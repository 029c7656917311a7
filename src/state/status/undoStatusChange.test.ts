import { createClaim, createLine, createPayment } from '../../../test/builders';
import { createClaimContext } from '../../../test/createClaimContext';
import { launchContext, type TestContext } from '../../../test/createTestContext';
import type { StatusChangeInput } from '../../domain/status/statusChangeInput';
import { findLatestStatusChange } from '../../domain/status/statusHistory';
import { claimAtom, claimEventsAtom, claimLinesAtom } from '../records/recordAtoms';
import { runTransaction } from '../transaction/runTransaction';
import { SUCCESS } from '../commandResults';
import { changeClaimStatus } from './changeClaimStatus';
import { undoStatusChange } from './undoStatusChange';

const DATES = { submittedDate: '2026-10-15', decisionDate: '2026-10-26' };
const DENIED: StatusChangeInput = {
  ...DATES,
  nextStatus: 'denied',
  denial: { explanation: 'Pre-existing', isDisputed: true },
};

/** Returns the id of the event that undoes the change. */
function applyChange(context: TestContext, input: StatusChangeInput) {
  changeClaimStatus(context, 'claim-1', input);
  return findLatestStatusChange(context.store.get(claimEventsAtom('claim-1')))!.id;
}

test('returns a skipped draft to its earlier values after a relaunch', () => {
  const context = createClaimContext();
  const eventId = applyChange(context, { ...DATES, nextStatus: 'paid', paidCents: 100 });
  const relaunchedContext = launchContext(context.services);

  undoStatusChange(relaunchedContext, eventId);

  expect(relaunchedContext.store.get(claimAtom('claim-1'))).toEqual(
    createClaim({ updatedAt: expect.any(String) }),
  );
});

test('removes only the events that the change created', () => {
  const payment = createPayment(55_000);
  const context = createClaimContext({}, { records: { timelineEvents: [payment] } });
  const eventId = applyChange(context, { ...DATES, nextStatus: 'paid', paidCents: 100 });

  undoStatusChange(context, eventId);

  expect(context.store.get(claimEventsAtom('claim-1'))).toEqual([payment]);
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

test.each([
  ['decision', createLine({ decision: 'partial', allowedCents: 4000 })],
  ['explanation', createLine({ decision: 'denied', explanation: 'Clause 4.2' })],
])('keeps a line whose %s the user changed afterwards', (_fieldName, editedLine) => {
  const context = createClaimContext();
  const eventId = applyChange(context, DENIED);
  runTransaction(context, (transaction) => {
    transaction.putRecord('invoiceLines', editedLine);
    return SUCCESS;
  });

  undoStatusChange(context, eventId);

  expect(context.store.get(claimLinesAtom('claim-1'))).toEqual([editedLine]);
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
