import { screen } from '@testing-library/react-native';

import { createClaim, createLine, createPet, createPolicy } from '../../../test/builders';
import { readStoredRecords } from '../../../test/readStoredRecords';
import { renderApp } from '../../../test/renderApp';
import {
  openClaim,
  pickDate,
  pressControl,
  pressDialogButton,
  typeText,
} from '../../../test/userActions';

const DEDUCTIBLE_QUESTION = 'Had you already paid any of this deductible?';

async function renderWithRecords(records = {}) {
  return renderApp({ records: { pets: [createPet()], policies: [createPolicy()], ...records } });
}

async function openNewClaimForm(records = {}) {
  const app = await renderWithRecords(records);
  await pressControl('New claim');
  return app;
}

async function openClaimMenu(claimOverrides = {}) {
  const app = await renderWithRecords({
    claims: [createClaim(claimOverrides)],
    invoiceLines: [createLine()],
  });
  await openClaim();
  await pressControl('Claim options');
  return app;
}

describe('a new claim', () => {
  test('is a draft on the only policy, treated today', async () => {
    const { services } = await openNewClaimForm();

    await pressControl('Save claim');

    expect(readStoredRecords(services, 'claims')).toMatchObject([
      { policyId: 'policy-1', treatmentDate: '2027-01-10', status: 'draft' },
    ]);
  });

  test('opens Claim detail after saving', async () => {
    await openNewClaimForm();

    await pressControl('Save claim');

    expect(screen.getByRole('tab', { name: 'Lines' })).toBeSelected();
  });

  test('asks for the policy when there are several', async () => {
    await openNewClaimForm({ policies: [createPolicy(), createPolicy({ id: 'policy-2' })] });

    await pressControl('Save claim');

    expect(screen.getByText('Choose the policy')).toBeOnTheScreen();
  });

  test('refuses a treatment date before the policy and names its start', async () => {
    await openNewClaimForm();
    await pickDate('Treatment date', '2026-08-31');

    await pressControl('Save claim');

    expect(screen.getByText(/Enter a date within this policy.*Sep 1, 2026/)).toBeOnTheScreen();
  });

  test('suggests the clinics of earlier claims', async () => {
    await openNewClaimForm({ claims: [createClaim({ clinic: 'Maple Vet' })] });

    await pressControl('Maple Vet');

    expect(screen.getByLabelText('Clinic')).toHaveDisplayValue('Maple Vet');
  });

  test('changes from draft to submitted when a submitted date is picked', async () => {
    await openNewClaimForm();

    await pickDate('Submitted date', '2027-01-10');

    expect(screen.getByRole('radio', { name: 'Submitted' })).toBeChecked();
  });

  test('offers no annual limit override on a policy without that limit', async () => {
    await openNewClaimForm();

    await pressControl('More');

    expect(screen.queryByLabelText('Annual limit left before this claim')).toBeNull();
  });

  test('continues in the status form when it is already paid', async () => {
    await openNewClaimForm();
    await pressControl('Paid');

    await pressControl('Save claim');

    expect(screen.getByRole('button', { name: 'Decision date' })).toBeOnTheScreen();
  });
});

test('shows the appeal deadline of an appealed claim when it conflicts with the decision date', async () => {
  await openClaimMenu({
    status: 'appealed',
    decisionDate: '2026-10-28',
    appealDueDate: '2026-11-15',
  });
  await pressControl('Edit claim');
  await pickDate('Decision date', '2026-11-20');

  await pressControl('Save claim');

  expect(screen.getByText('Enter the day of the decision or a later one')).toBeOnTheScreen();
});

describe('the deductible question', () => {
  test.each([
    ['policyYear', 'for the policy year from Sep 1, 2026'],
    ['perCondition', 'for this condition in the policy year from Sep 1, 2026'],
    ['perConditionLifetime', 'for this condition'],
  ])('names the scope of a %s deductible', async (deductibleBasis, scope) => {
    await openNewClaimForm({ policies: [createPolicy({ deductibleBasis })] });

    expect(
      screen.getByText(`This is your first claim here toward the $250.00 deductible ${scope}.`),
    ).toBeOnTheScreen();
  });

  test('stores the unpaid rest of the deductible as the override', async () => {
    const { services } = await openNewClaimForm();
    await pressControl('Yes');
    await typeText('Already paid', '100');

    await pressControl('Save claim');

    expect(readStoredRecords(services, 'claims')).toMatchObject([
      { deductibleRemainingOverrideCents: 15_000 },
    ]);
  });

  test('refuses more than the whole deductible', async () => {
    await openNewClaimForm();
    await pressControl('Yes');
    await typeText('Already paid', '300');

    await pressControl('Save claim');

    expect(screen.getByText('Enter $250.00 or less, the whole deductible')).toBeOnTheScreen();
  });

  test('is not asked after an earlier claim of the policy year', async () => {
    await openNewClaimForm({ claims: [createClaim()] });

    expect(screen.queryByText(DEDUCTIBLE_QUESTION)).toBeNull();
  });

  test('keeps a stored override when the claim is edited', async () => {
    const { services } = await openClaimMenu({ deductibleRemainingOverrideCents: 5000 });
    await pressControl('Edit claim');
    await typeText('Clinic', 'Maple Vet');

    await pressControl('Save claim');

    expect(readStoredRecords(services, 'claims')).toMatchObject([
      { clinic: 'Maple Vet', deductibleRemainingOverrideCents: 5000 },
    ]);
  });
});

describe('the claim menu', () => {
  test('repeats a claim as a new draft with its lines', async () => {
    await openClaimMenu({ status: 'submitted' });

    await pressControl('Repeat this claim');

    expect(screen.getByText('Draft')).toBeOnTheScreen();
    expect(screen.getByText('Emergency treatment')).toBeOnTheScreen();
  });

  test('leaves the undo offer of the repeated claim behind', async () => {
    await renderWithRecords({
      claims: [createClaim()],
      invoiceLines: [createLine({ decision: 'pending' })],
    });
    await openClaim();
    await pressControl('Mark all covered');
    await pressControl('Claim options');

    await pressControl('Repeat this claim');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('returns to Pet detail after deleting the claim', async () => {
    const { services } = await openClaimMenu();

    await pressControl('Delete claim');
    await pressDialogButton(services, 'Delete');

    expect(screen.getByText('No claims yet')).toBeOnTheScreen();
  });
});
