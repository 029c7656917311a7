import { screen } from '@testing-library/react-native';

import { createDiscrepancy, createPayment } from '../../../test/builders';
import { createClaimSeed } from '../../../test/createClaimContext';
import { renderApp } from '../../../test/renderApp';
import { openClaim, pressControl, typeText } from '../../../test/userActions';

const PAID_CLAIM = { status: 'paid', decisionDate: '2026-10-28' } as const;

async function openHistory(isPro = true) {
  const records = {
    timelineEvents: [createPayment(55_000)],
    discrepancies: [createDiscrepancy({ previousPaidCents: 40_000 })],
  };
  await renderApp(createClaimSeed(PAID_CLAIM, { isPro, records }));
  await openClaim();
  await pressControl('History');
}

async function resolveWithNote(note: string) {
  await pressControl('Resolve');
  await typeText('Note', note);
  await pressControl('Mark as resolved');
}

test('is locked for a free user', async () => {
  await openHistory(false);

  expect(screen.getByRole('button', { name: 'Unlock with Pro' })).toBeOnTheScreen();
  expect(screen.queryByText('−$50.00')).toBeNull();
});

test('shows the old value beside the new one', async () => {
  await openHistory();

  expect(screen.getByText('was $400.00')).toBeOnTheScreen();
  expect(screen.getByText('$550.00')).toBeOnTheScreen();
});

test('shows a resolved row with its note', async () => {
  await openHistory();

  await resolveWithNote('Explained by phone');

  expect(screen.getByText('Resolved')).toBeOnTheScreen();
  expect(screen.getByText('Explained by phone')).toBeOnTheScreen();
});

test('reopens a resolved row', async () => {
  await openHistory();
  await resolveWithNote('');

  await pressControl('Edit');
  await pressControl('Reopen and remove the note');

  expect(screen.getByText('Open')).toBeOnTheScreen();
});

test('does not offer to reopen a resolved row after the rest is paid', async () => {
  const records = {
    timelineEvents: [createPayment(60_000)],
    discrepancies: [createDiscrepancy({ resolved: true, note: 'They will pay the rest' })],
  };
  await renderApp(createClaimSeed(PAID_CLAIM, { isPro: true, records }));
  await openClaim();
  await pressControl('History');

  await pressControl('Edit');

  expect(screen.queryByText('Reopen and remove the note')).toBeNull();
});
