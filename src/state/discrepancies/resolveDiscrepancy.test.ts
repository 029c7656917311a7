import { createDiscrepancy, createPayment } from '../../../test/builders';
import { createClaimContext } from '../../../test/createClaimContext';
import { claimBundleAtom } from '../records/reconciliationAtoms';
import { deleteEvent } from '../timeline/deleteEvent';
import { discrepancyHistoryAtom } from './discrepancyHistoryAtom';
import { reopenDiscrepancy, resolveDiscrepancy } from './resolveDiscrepancy';

function createUnderpaidContext() {
  const records = { timelineEvents: [createPayment(55_000)], discrepancies: [createDiscrepancy()] };
  return createClaimContext(
    { status: 'paid', decisionDate: '2026-10-26' },
    { isPro: true, records },
  );
}

test('clears the badge of the claim', () => {
  const context = createUnderpaidContext();

  resolveDiscrepancy(context, 'discrepancy-1', '');

  expect(context.store.get(claimBundleAtom('claim-1'))?.hasOpenDifference).toBe(false);
});

test('keeps the note in the history when the amounts change again', () => {
  const context = createUnderpaidContext();
  resolveDiscrepancy(context, 'discrepancy-1', ' Explained by phone ');

  deleteEvent(context, 'payment-1');

  expect(context.store.get(discrepancyHistoryAtom)).toMatchObject([
    { state: 'open' },
    { state: 'resolvedByUser', row: { note: 'Explained by phone' } },
  ]);
});

test('refuses a superseded row', () => {
  const context = createUnderpaidContext();
  deleteEvent(context, 'payment-1');

  expect(resolveDiscrepancy(context, 'discrepancy-1', '').ok).toBe(false);
});

test('restores the badge when the row is reopened', () => {
  const context = createUnderpaidContext();
  resolveDiscrepancy(context, 'discrepancy-1', '');

  reopenDiscrepancy(context, 'discrepancy-1');

  expect(context.store.get(claimBundleAtom('claim-1'))?.hasOpenDifference).toBe(true);
});
