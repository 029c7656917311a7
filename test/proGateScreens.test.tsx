import { screen } from '@testing-library/react-native';

import { createClaim, createLine, createPet, createPolicy } from './builders';
import { renderApp } from './renderApp';
import { openClaim, pickDate, pressControl, pressControls, typeText } from './userActions';

const BUY_LABEL = 'Buy Pro for $9.99';

async function openPetAtFreeLimits() {
  await renderApp({
    records: {
      pets: [createPet()],
      policies: [createPolicy()],
      claims: [createClaim({ status: 'paid' }), createClaim({ id: 'claim-2', condition: 'Limp' })],
      invoiceLines: [createLine()],
    },
  });
  await pressControl(/^Biscuit/);
}

test.each([
  ['Add another policy', ['Add another policy']],
  ['See your policy year', [/^Policy year/, 'Unlock with Pro']],
  ['See how a difference changed', ['Discrepancy history', 'Unlock with Pro']],
  ['Make an appeal packet', ['Upset stomach', 'Packet', 'Unlock with Pro']],
])('opens Upgrade with the heading "%s"', async (expectedHeading, controlNames) => {
  await openPetAtFreeLimits();

  await pressControls(...controlNames);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
});

describe('a second sent claim', () => {
  async function saveSecondSentClaim() {
    await openPetAtFreeLimits();
    await pressControl('New claim');
    await typeText('Condition', 'Ear infection');
    await pressControl('Submitted');
    await pickDate('Submitted date', '2027-01-10');
    await pressControl('Save claim');
  }

  it('opens Upgrade', async () => {
    await saveSecondSentClaim();

    expect(screen.getByRole('heading', { name: 'Track another claim' })).toBeOnTheScreen();
  });

  it('keeps the typed input when Upgrade is closed', async () => {
    await saveSecondSentClaim();

    await pressControl('Close');

    expect(screen.getByLabelText('Condition')).toHaveDisplayValue('Ear infection');
  });

  it('saves the typed input after a purchase', async () => {
    await saveSecondSentClaim();

    await pressControls(BUY_LABEL, 'Save claim');

    expect(screen.getByLabelText('Status: Submitted')).toBeOnTheScreen();
  });
});

test('sends a draft from its status form after a purchase', async () => {
  await openPetAtFreeLimits();
  await pressControls('Limp', 'Status: Draft', /^Submitted/);
  await pickDate('Submitted date', '2026-10-20');

  await pressControls('Mark as submitted', BUY_LABEL, 'Mark as submitted');

  expect(screen.getByLabelText('Status: Submitted')).toBeOnTheScreen();
});

test('keeps a typed pet name across a purchase for its photo', async () => {
  await renderApp({ meta: {} });
  await pressControl('Add pet');
  await typeText('Name', 'Juniper');

  await pressControls('Add a photo with Pro', BUY_LABEL);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Juniper');
});

test('keeps a typed evidence title across a purchase for its attachments', async () => {
  await renderApp({
    records: { pets: [createPet()], policies: [createPolicy()], claims: [createClaim()] },
  });
  await openClaim({ tab: 'Evidence' });
  await pressControl('Add item');
  await typeText('Title', 'X-ray report');

  await pressControls('Attach files with Pro', BUY_LABEL);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('X-ray report');
});
