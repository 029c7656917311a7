import { screen } from '@testing-library/react-native';

import { createClaim, createPet, createPolicy } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { SWEDISH_LOCALE } from '../../../test/fakes/locales';
import { readStoredRecords } from '../../../test/readStoredRecords';
import { renderApp } from '../../../test/renderApp';
import { pickDate, pressControl, pressDialogButton, typeText } from '../../../test/userActions';

const RENEWAL = {
  effectiveDate: '2026-12-01',
  deductibleCents: 50_000,
  ratePct: 70,
  calculationOrder: 'deductibleFirst',
};

async function fillNewPolicy(options = {}) {
  const app = await renderApp({ records: { pets: [createPet()] }, ...options });
  await pressControl('Add policy');
  await typeText('Insurer', 'Harbor');
  await pickDate('Start date', '2026-09-01');
  await typeText('Deductible (excess)', '500');
  await typeText('Reimbursement rate (%)', '90');
  return app;
}

async function openStoredPolicy(policyOverrides = {}, claims = [createClaim()]) {
  const app = await renderApp({
    records: {
      pets: [createPet()],
      policies: [createPolicy(policyOverrides)],
      claims,
    },
  });
  await pressControl('Biscuit');
  await pressControl('Harbor Pet Insurance');
  return app;
}

describe('a new policy', () => {
  test('stores the typed terms in cents', async () => {
    const { services } = await fillNewPolicy();
    await typeText('Annual limit', '$10,000');
    await pressControl('Rate first, then the deductible');

    await pressControl('Save policy');

    expect(readStoredRecords(services, 'policies')).toMatchObject([
      {
        deductibleCents: 50_000,
        ratePct: 90,
        annualLimitCents: 1_000_000,
        calculationOrder: 'rateFirst',
      },
    ]);
  });

  test('takes its currency from the device', async () => {
    const services = { ...createFakeServices(), locale: SWEDISH_LOCALE };
    await fillNewPolicy({ services });

    await pressControl('Save policy');

    expect(readStoredRecords(services, 'policies')).toMatchObject([{ currency: 'SEK' }]);
  });

  test('echoes both shares of the rate', async () => {
    await fillNewPolicy();

    expect(screen.getByText('Insurer pays 90%, you pay 10%')).toBeOnTheScreen();
  });

  test('works both orders through with the typed deductible and rate', async () => {
    await fillNewPolicy();

    expect(screen.getByText('($1,000.00 − $500.00) × 90% = $450.00')).toBeOnTheScreen();
    expect(screen.getByText('$1,000.00 × 90% − $500.00 = $400.00')).toBeOnTheScreen();
  });

  test('refuses a rate above 100', async () => {
    await fillNewPolicy();
    await typeText('Reimbursement rate (%)', '101');

    await pressControl('Save policy');

    expect(screen.getByText('Enter a rate from 0 to 100')).toBeOnTheScreen();
  });

  test('opens More when a field inside it is invalid', async () => {
    await fillNewPolicy();
    await pressControl('More');
    await typeText('Days to appeal', 'soon');
    await pressControl('More');

    await pressControl('Save policy');

    expect(screen.getByText('Enter a whole number of days from 1 to 3650')).toBeOnTheScreen();
  });

  test('leads on to the first claim', async () => {
    await fillNewPolicy();

    await pressControl('Save policy');

    expect(screen.getByRole('heading', { name: 'New claim' })).toBeOnTheScreen();
  });
});

describe('a policy without claims', () => {
  test('replaces edited terms without an answer', async () => {
    const { services } = await openStoredPolicy({}, []);
    await typeText('Deductible (excess)', '300');

    await pressControl('Save policy');

    expect(readStoredRecords(services, 'policies')).toMatchObject([
      { deductibleCents: 30_000, termChanges: [] },
    ]);
  });

  test('keeps the earlier terms when new ones start at the last renewal', async () => {
    const { services } = await openStoredPolicy({ startDate: '2025-06-01' }, []);
    await typeText('Deductible (excess)', '300');
    await pressControl('New terms start on a date');
    await pressControl('Last renewal, Jun 1, 2026');

    await pressControl('Save policy');

    expect(readStoredRecords(services, 'policies')).toMatchObject([
      {
        deductibleCents: 25_000,
        termChanges: [{ effectiveDate: '2026-06-01', deductibleCents: 30_000 }],
      },
    ]);
  });
});

describe('a policy with claims', () => {
  test('asks why edited terms are changing', async () => {
    await openStoredPolicy();
    await typeText('Deductible (excess)', '300');

    await pressControl('Save policy');

    expect(
      screen.getByText('Choose whether this corrects a mistake or starts on a date'),
    ).toBeOnTheScreen();
  });

  test('replaces the terms for a correction', async () => {
    const { services } = await openStoredPolicy();
    await typeText('Deductible (excess)', '300');
    await pressControl('I’m correcting a mistake');

    await pressControl('Save policy');

    expect(readStoredRecords(services, 'policies')).toMatchObject([
      { deductibleCents: 30_000, termChanges: [] },
    ]);
  });

  test('keeps the earlier terms when new ones start on a date', async () => {
    const { services } = await openStoredPolicy();
    await typeText('Deductible (excess)', '300');
    await pressControl('New terms start on a date');
    await pickDate('New terms start on', '2027-09-01');

    await pressControl('Save policy');

    expect(readStoredRecords(services, 'policies')).toMatchObject([
      {
        deductibleCents: 25_000,
        termChanges: [{ effectiveDate: '2027-09-01', deductibleCents: 30_000 }],
      },
    ]);
  });

  test('refuses to start another deductible basis on a date', async () => {
    await openStoredPolicy();
    await typeText('Deductible (excess)', '300');
    await pressControl('For each condition, every year');
    await pressControl('New terms start on a date');
    await pickDate('New terms start on', '2027-09-01');

    await pressControl('Save policy');

    expect(screen.getByText(/^This choice cannot start on a date/)).toBeOnTheScreen();
  });

  test('refuses a start date that leaves a claim outside', async () => {
    await openStoredPolicy();
    await pickDate('Start date', '2026-11-01');

    await pressControl('Save policy');

    expect(screen.getByText(/is for treatment on Oct 14, 2026/)).toBeOnTheScreen();
  });

  test('deletes its claims with it', async () => {
    const { services } = await openStoredPolicy();

    await pressControl('Delete policy');
    await pressDialogButton(services, 'Delete');

    expect(readStoredRecords(services, 'claims')).toEqual([]);
  });
});

describe('a policy with a term change', () => {
  test('keeps every set of terms when another field is edited', async () => {
    const { services } = await openStoredPolicy({ termChanges: [RENEWAL] });
    await typeText('Policy number', 'H-1');

    await pressControl('Save policy');

    expect(readStoredRecords(services, 'policies')).toMatchObject([
      { policyNumber: 'H-1', deductibleCents: 25_000, termChanges: [RENEWAL] },
    ]);
  });

  test('corrects the first terms without changing the later ones', async () => {
    const { services } = await openStoredPolicy({ termChanges: [RENEWAL] });
    await pressControl('From Sep 1, 2026');
    await typeText('Deductible (excess)', '100');
    await pressControl('I’m correcting a mistake');

    await pressControl('Save terms');

    expect(readStoredRecords(services, 'policies')).toMatchObject([
      { deductibleCents: 10_000, termChanges: [RENEWAL] },
    ]);
  });

  test('keeps the first terms when the policy is saved after the change is removed', async () => {
    const { services } = await openStoredPolicy({ termChanges: [RENEWAL] });
    await pressControl('From Dec 1, 2026');
    await pressControl('Remove these terms');
    await pressDialogButton(services, 'Remove');

    await pressControl('Save policy');

    expect(readStoredRecords(services, 'policies')).toMatchObject([
      { deductibleCents: 25_000, termChanges: [] },
    ]);
  });
});
