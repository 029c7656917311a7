import { screen } from '@testing-library/react-native';

import { createPet } from './builders';
import { createFakeServices } from './fakes/createFakeServices';
import { UK_LOCALE } from './fakes/locales';
import { renderApp } from './renderApp';
import { pickDate, pressControl, pressControls, typeText } from './userActions';

async function addPerConditionPolicy() {
  await pressControls('Biscuit', 'Add policy');
  await typeText('Insurer', 'Albion');
  await pickDate('Start date', '2025-06-01');
  await typeText('Deductible (excess)', '£100');
  await typeText('Reimbursement rate (%)', '80');
  await pressControls('For each condition, every year', 'Save policy', 'Cancel');
}

async function raiseDeductibleAtRenewal() {
  await pressControl('Albion');
  await typeText('Deductible (excess)', '150');
  await pressControls('New terms start on a date', 'Last renewal, 1 Jun 2026', 'Save policy');
}

async function addClaimWithDisputedLine() {
  await pressControl('New claim');
  await typeText('Condition', 'Skin allergy');
  await pickDate('Treatment date', '2026-10-05');
  await pressControls('Save claim', 'Paste invoice');
  await typeText('Invoice text', 'Consultation £260.00\nAllergy test £300.00\nTotal £560.00');
  await pressControls('Find lines', 'Add 2 lines', 'Allergy test', 'Denied');
  await pressControls('I question this line', 'Save line', 'Mark the rest covered');
}

async function recordFirstPayment() {
  await pressControls('Status: Draft', 'Paid');
  await typeText('Amount paid', '88');
  await pickDate('Decision date', '2026-12-15');
  await pressControls('On the treatment day', 'Mark as paid');
}

async function recordSuccessfulAppeal() {
  await pressControls('Status: Paid', 'Appealed', 'Mark as appealed', 'Record the outcome', 'Paid');
  await typeText('Extra amount paid', '240');
  await pressControls('Mark 1 questioned line covered', 'Mark as paid');
}

test('reconciles an appealed claim in pounds with the deductible of the renewed terms', async () => {
  const services = { ...createFakeServices(), locale: UK_LOCALE };
  await renderApp({ services, records: { pets: [createPet()] } });
  await addPerConditionPolicy();
  await raiseDeductibleAtRenewal();
  await addClaimWithDisputedLine();
  await recordFirstPayment();
  await recordSuccessfulAppeal();

  await pressControl('Math');

  expect(screen.getByText('The payment matches your figures')).toBeOnTheScreen();
  expect(screen.getByText('(£560.00 − £150.00) × 80% = £328.00')).toBeOnTheScreen();
});
