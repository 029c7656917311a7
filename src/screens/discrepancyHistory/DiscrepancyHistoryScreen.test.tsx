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
  const { services } = await renderApp(createClaimSeed(PAID_CLAIM, { isPro, records }));
  await openClaim();
  await pressControl('History');
  return services;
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
  await pressControl('Reopen');

  expect(screen.getByText('Open')).toBeOnTheScreen();
});

test('asks before reopening removes a note', async () => {
  const services = await openHistory();
  await resolveWithNote('Explained by phone');
  await pressControl('Edit');

  await pressControl('Reopen');

  expect(services.dialogs.openRequest?.message).toBe('Your note is removed.');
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

  expect(screen.queryByText('Reopen')).toBeNull();
});
