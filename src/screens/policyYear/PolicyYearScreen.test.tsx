import { screen } from '@testing-library/react-native';

import { createPayment, createPet, createPolicy } from '../../../test/builders';
import { createClaimSeed } from '../../../test/createClaimContext';
import {
  createPolicyRecords,
  toSeedOptions,
} from '../../../test/reconciliation/createPolicyRecords';
import { renderApp } from '../../../test/renderApp';
import { openClaim, pressControl } from '../../../test/userActions';

async function openPolicyYear({ isPro = true, policy = {}, records = {} } = {}) {
  const policies = [createPolicy({ annualLimitCents: 1_000_000, ...policy })];
  const timelineEvents = [createPayment(55_000)];
  await renderApp(
    createClaimSeed(
      { status: 'paid' },
      { isPro, records: { policies, timelineEvents, ...records } },
    ),
  );
  await pressControl(/^Biscuit/);
  await pressControl(/^Policy year/);
}

test('shows reimbursed against billed for the current year', async () => {
  await openPolicyYear();

  expect(screen.getByText('Sep 1, 2026 – Aug 31, 2027')).toBeOnTheScreen();
  expect(screen.getByText('$550.00')).toBeOnTheScreen();
  expect(screen.getByText('of $1,000.00 billed on 1 sent claim')).toBeOnTheScreen();
});

test('shows the progress of the deductible and the annual limit', async () => {
  await openPolicyYear();

  expect(screen.getByText('Met Oct 14, 2026')).toBeOnTheScreen();
  expect(screen.getByText('$9,400.00 left')).toBeOnTheScreen();
});

test('gives the chart a text equivalent', async () => {
  await openPolicyYear();

  expect(
    screen.getByLabelText('Paid by month of treatment: October 2026, $550.00'),
  ).toBeOnTheScreen();
});

test('lists the monthly amounts on request', async () => {
  await openPolicyYear();

  await pressControl('Show amounts');

  expect(screen.getByText('October 2026')).toBeOnTheScreen();
});

test('shows a deductible for each condition', async () => {
  await openPolicyYear({ policy: { deductibleBasis: 'perCondition', deductibleCents: 120_000 } });

  expect(screen.getByRole('heading', { name: 'Upset stomach' })).toBeOnTheScreen();
  expect(screen.getByText('$200.00 left')).toBeOnTheScreen();
});

test('goes back as far as the first year', async () => {
  await openPolicyYear({ policy: { startDate: '2025-09-01' } });

  await pressControl('Previous policy year');

  expect(screen.getByText('No sent claims in this policy year')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous policy year' })).toBeDisabled();
});

test('opens on the year of the claim that leads to it', async () => {
  const claim = { treatmentDate: '2025-10-14', paidCents: 60_000 };
  const records = createPolicyRecords({ startDate: '2025-09-01' }, [claim]);
  await renderApp({ ...toSeedOptions(records), isPro: true });
  await openClaim();

  await pressControl('See the policy year');

  expect(screen.getByText('Sep 1, 2025 – Aug 31, 2026')).toBeOnTheScreen();
});

test('switches to another policy and its currency', async () => {
  const otherPolicy = createPolicy({
    id: 'policy-2',
    petId: 'pet-2',
    insurer: 'Meadow',
    currency: 'GBP',
  });
  const pets = [createPet(), createPet({ id: 'pet-2', name: 'Juniper' })];
  await openPolicyYear({ records: { pets, policies: [createPolicy(), otherPolicy] } });

  await pressControl('Juniper · Meadow');

  expect(screen.getByText('£250.00 left')).toBeOnTheScreen();
});

test('shows a free user no figures', async () => {
  await openPolicyYear({ isPro: false });

  expect(screen.getByRole('button', { name: 'Unlock with Pro' })).toBeOnTheScreen();
  expect(screen.queryByText('Reimbursed')).toBeNull();
});

test('shows the figures after a purchase from the locked state', async () => {
  await openPolicyYear({ isPro: false });

  await pressControl('Unlock with Pro');
  await pressControl('Buy Pro for $9.99');

  expect(screen.getByText('Reimbursed')).toBeOnTheScreen();
});
