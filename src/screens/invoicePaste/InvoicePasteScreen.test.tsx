import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { screen } from '@testing-library/react-native';

import { createPet, createPolicy } from '../../../test/builders';
import { createClaimRecords } from '../../../test/lineBuilders';
import { renderApp } from '../../../test/renderApp';
import { openClaim, pressControl, pressDialogButton, typeText } from '../../../test/userActions';
import { MAX_PASTED_TEXT_LENGTH } from '../../domain/inputLimits';

const EIGHT_LINE_INVOICE = readFileSync(
  join(__dirname, '../../../test/fixtures/invoices/columns.txt'),
  'utf8',
);

async function pasteInvoice(text: string) {
  const { services } = await renderApp({ records: createClaimRecords([]) });
  services.clipboard.text = text;
  await openClaim();
  await pressControl('Paste invoice');
  await pressControl('Paste from clipboard');
  return services;
}

test('takes at most 12 taps from Home to the expected amount of a pasted invoice', async () => {
  const policy = createPolicy({ deductibleCents: 50_000, calculationOrder: 'rateFirst' });
  const { services } = await renderApp({ records: { pets: [createPet()], policies: [policy] } });
  services.clipboard.text = EIGHT_LINE_INVOICE;
  const tappedControls = [
    'New claim',
    'Save claim',
    'Paste invoice',
    'Paste from clipboard',
    'Add 8 lines',
    'Sick visit exam',
    'Denied',
    'Save line',
    'Mark the rest covered',
  ];

  for (const controlName of tappedControls) await pressControl(controlName);

  expect(screen.getByLabelText('$18.93')).toBeOnTheScreen();
  expect(tappedControls.length).toBeLessThanOrEqual(12);
});

test('says that the lines match the printed total', async () => {
  await pasteInvoice(EIGHT_LINE_INVOICE);

  expect(screen.getByText('That matches the invoice total.')).toBeOnTheScreen();
});

test('states the difference from the printed total after a line is unticked', async () => {
  await pasteInvoice(EIGHT_LINE_INVOICE);

  await pressControl('Include Sick visit exam');

  expect(
    screen.getByText('That is $58.00 less than the invoice total of $706.66.'),
  ).toBeOnTheScreen();
});

test('adds a skipped row that is brought back', async () => {
  await pasteInvoice('Exam 60.00\nDeposit 20.00');
  await pressControl('Include Deposit');

  await pressControl('Add 2 lines');

  expect(screen.getByText('2 lines · $80.00 billed')).toBeOnTheScreen();
});

test('adds a line as it was edited', async () => {
  await pasteInvoice('Exam 60.00\nTablets 20.00');
  await pressControl('Tablets');
  await typeText('Billed', '25');
  await pressControl('Use this line');

  await pressControl('Add 2 lines');

  expect(screen.getByText('2 lines · $85.00 billed')).toBeOnTheScreen();
});

test('opens the editor when a row with an unreadable amount is ticked', async () => {
  await pasteInvoice('Exam $60.00\nTablets $2B.00');

  await pressControl('Include Tablets');

  expect(screen.getByText('Tablets $2B.00')).toBeOnTheScreen();
});

test('saves nothing when the review is discarded', async () => {
  const services = await pasteInvoice(EIGHT_LINE_INVOICE);
  await pressControl('Cancel');

  await pressDialogButton(services, 'Discard');

  expect(screen.getByText('Add the invoice')).toBeOnTheScreen();
});

test('does not add more lines than a claim holds', async () => {
  await pasteInvoice('Tablets 1.00\n'.repeat(501));

  expect(screen.getByText(/^A claim holds up to 500 lines/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 501 lines' })).toBeDisabled();
});

test.each([
  ['an empty clipboard', '', /^There is no text to paste/],
  ['text without amounts', 'Your invoice is attached.', /^No amounts were found/],
  ['text over the limit', 'a'.repeat(MAX_PASTED_TEXT_LENGTH + 1), /more than 200 KB/],
  ['far more rows than a claim holds', 'Tablets 1.00\n'.repeat(5000), /^That is too many rows/],
])('names the cause for %s', async (_description, text, message) => {
  await pasteInvoice(text);

  expect(screen.getByText(message)).toBeOnTheScreen();
});
