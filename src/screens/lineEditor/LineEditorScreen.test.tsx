import { fireEvent, screen } from '@testing-library/react-native';

import { createClaimRecords } from '../../../test/lineBuilders';
import { renderApp } from '../../../test/renderApp';
import {
  flushUpdates,
  getButton,
  openClaim,
  pressControl,
  typeText,
} from '../../../test/userActions';
import type { InvoiceLine } from '../../domain/records/invoiceLine';

async function enterNewLine(amountText: string, description: string) {
  const app = await renderApp({ records: createClaimRecords([]) });
  await openClaim();
  await pressControl('Add line');
  await typeText('Billed', amountText);
  await typeText('Description', description);
  return app;
}

async function openStoredLine(line: Partial<InvoiceLine>) {
  await renderApp({ records: createClaimRecords([{ description: 'Exam', ...line }]) });
  await openClaim();
  await pressControl('Exam');
}

test('saves a line and clears the form for another', async () => {
  await enterNewLine('58', 'Exam');
  await pressControl('Save and add another');
  await typeText('Billed', '12.50');
  await typeText('Description', 'Tablets');

  await pressControl('Save line');

  expect(screen.getByText('2 lines · $70.50 billed')).toBeOnTheScreen();
});

test('closes without a question after “Save and add another”', async () => {
  await enterNewLine('58', 'Exam');
  await pressControl('Save and add another');

  await pressControl('Cancel');

  expect(screen.getByText('1 line · $58.00 billed')).toBeOnTheScreen();
});

test('saves one line on a double tap', async () => {
  await enterNewLine('58', 'Exam');
  const saveButton = screen.getByRole('button', { name: 'Save line' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(screen.getByText('1 line · $58.00 billed')).toBeOnTheScreen();
});

test('saves a discount as a negative amount', async () => {
  await enterNewLine('10', 'Loyalty');
  await pressControl('Discount');

  await pressControl('Save line');

  expect(getButton('Loyalty')).toHaveTextContent(/−\$10\.00/);
});

test('points to the Discount switch for a negative amount', async () => {
  await enterNewLine('-10', 'Loyalty');

  await pressControl('Save line');

  expect(screen.getByText(/^Turn on Discount/)).toBeOnTheScreen();
});

test('keeps the allowed part of a discount when it is saved unchanged', async () => {
  await openStoredLine({ billedCents: -1000, allowedCents: -400 });

  await pressControl('Save line');

  expect(getButton('Exam')).toHaveTextContent(/Counted −\$4\.00/);
});

test('refuses an allowed amount above the billed amount', async () => {
  await enterNewLine('190', 'IV fluids');
  await pressControl('Partial');
  await typeText('Allowed amount', '250');

  await pressControl('Save line');

  expect(screen.getByText('Enter $190.00 or less, the amount billed')).toBeOnTheScreen();
});

test('drops the allowed amount and reason of a partial line that becomes covered', async () => {
  await openStoredLine({ decision: 'partial', allowedCents: 100, explanation: 'Too high' });
  await pressControl('Covered');

  await pressControl('Save line');

  expect(getButton('Exam')).toHaveTextContent('Exam$1,000.00Covered');
});

test('questions a denied line', async () => {
  await openStoredLine({ decision: 'denied' });
  await pressControl('I question this line');
  await typeText('Why you question it', 'My plan lists exam fees');

  await pressControl('Save line');

  expect(getButton('Exam')).toHaveTextContent(/Questioned/);
});

test('brings a deleted line back with Undo', async () => {
  await openStoredLine({});
  await pressControl('Delete line');

  await pressControl('Undo');

  expect(getButton('Exam')).toBeOnTheScreen();
});

test('keeps the form open when the write fails', async () => {
  const { services } = await enterNewLine('58', 'Exam');
  services.recordStore.isDiskFull = true;

  await pressControl('Save line');

  expect(screen.getByText(/^This was not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Exam');
});
