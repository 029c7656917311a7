import { fireEvent, screen } from '@testing-library/react-native';

import {
  createClaim,
  createEvent,
  createLine,
  createPayment,
  createPolicy,
} from '../../../test/builders';
import { createClaimSeed } from '../../../test/createClaimContext';
import { renderApp } from '../../../test/renderApp';
import type { SeedRecords } from '../../../test/seedRecords';
import {
  flushUpdates,
  openClaim,
  pickDate,
  pressControl,
  pressDialogButton,
  typeText,
} from '../../../test/userActions';
import type { Claim } from '../../domain/records/claim';

async function selectStatus(statusLabel: string, claim: Partial<Claim>, records: SeedRecords = {}) {
  const { services } = await renderApp(createClaimSeed(claim, { records }));
  await openClaim({ tab: 'Timeline' });
  await pressControl(/^Status:/);
  await pressControl(statusLabel);
  return services;
}

function getStatusButton(statusLabel: string) {
  return screen.getByRole('button', { name: `Status: ${statusLabel}` });
}

test('asks for the submitted date of a draft', async () => {
  await selectStatus('Submitted', {});

  await pressControl('Mark as submitted');

  expect(screen.getByText('Enter the date you sent the claim')).toBeOnTheScreen();
});

test('moves a submitted claim to pending without a form', async () => {
  await selectStatus('Pending', { status: 'submitted' });

  expect(getStatusButton('Pending')).toBeOnTheScreen();
});

test('leads with the difference after a skip from draft to paid', async () => {
  await selectStatus('Paid', {});

  await typeText('Amount paid', '550');
  await pickDate('Submitted date', '2026-10-15');
  await pickDate('Decision date', '2026-10-26');
  await pressControl('Mark as paid');

  expect(screen.getByText('less than expected')).toBeOnTheScreen();
  expect(screen.getByText('Expected $600.00 · Paid $550.00')).toBeOnTheScreen();
});

test('asks for the decision date on a skip from draft', async () => {
  await selectStatus('Denied', {});
  await pressControl('On the treatment day');

  await pressControl('Mark as denied');

  expect(screen.getByText('Enter the date of the insurer’s decision')).toBeOnTheScreen();
});

test('records one change when the button is tapped twice', async () => {
  const services = await selectStatus('Denied', { status: 'pending' });
  const button = screen.getByRole('button', { name: 'Mark as denied' });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  expect(services.toaster.errorTitles).toEqual([]);
  expect(screen.getAllByText('Claim denied')).toHaveLength(1);
});

test('leads with the disputed amount after all lines are denied and questioned', async () => {
  await selectStatus(
    'Denied',
    { status: 'pending' },
    { invoiceLines: [createLine({ decision: 'pending' })] },
  );

  await pressControl('I question this decision');
  await pressControl('Mark as denied');

  expect(screen.getByText('more if the line you question were covered')).toBeOnTheScreen();
});

test('shows the appeal deadline of a denied claim', async () => {
  await selectStatus(
    'Denied',
    { status: 'pending' },
    { policies: [createPolicy({ appealWindowDays: 12 })] },
  );

  await pressControl('Mark as denied');

  expect(screen.getByText('Jan 22 · In 12 days')).toBeOnTheScreen();
});

test('shows a long-missed appeal deadline as past and not as overdue', async () => {
  await selectStatus(
    'Denied',
    { status: 'pending' },
    { policies: [createPolicy({ appealWindowDays: 12 })] },
  );

  await pickDate('Decision date', '2026-10-20');
  await pressControl('Mark as denied');

  expect(screen.getByText('Passed on Nov 1, 2026')).toBeOnTheScreen();
});

test('matches the payment of a successful appeal that covers the denied line', async () => {
  await selectStatus(
    'Paid',
    { status: 'appealed', decisionDate: '2026-10-28' },
    { invoiceLines: [createLine({ decision: 'denied' })] },
  );

  await typeText('Amount paid', '600');
  await pressControl('Mark 1 denied line covered');
  await pressControl('Mark as paid');

  expect(screen.getByText('paid, as expected')).toBeOnTheScreen();
});

test('takes a further payment when the first one arrived during the appeal', async () => {
  const appeal = createEvent({
    type: 'statusChange',
    nextStatus: 'appealed',
    at: '2026-10-26T12:00:00.000Z',
  });
  await selectStatus(
    'Paid',
    { status: 'appealed', decisionDate: '2026-10-20' },
    { timelineEvents: [appeal, createPayment(55_000)] },
  );

  await typeText('Another payment', '50');
  await pressControl('Mark as paid');

  expect(screen.getByText('paid, as expected')).toBeOnTheScreen();
});

test('adds the extra payment of a successful appeal to the first one', async () => {
  await selectStatus(
    'Appealed',
    { status: 'paid', decisionDate: '2026-10-28' },
    { timelineEvents: [createPayment(55_000)] },
  );
  await pressControl('Mark as appealed');

  await pressControl('Record the outcome');
  await pressControl('Paid');
  await typeText('Extra amount paid', '50');
  await pressControl('Mark as paid');

  expect(screen.getByText('paid, as expected')).toBeOnTheScreen();
});

test('opens Upgrade for a second sent claim and keeps the input', async () => {
  const claims = [
    createClaim(),
    createClaim({ id: 'claim-2', condition: 'Limping', status: 'pending' }),
  ];
  await selectStatus('Paid', {}, { claims });
  await typeText('Amount paid', '550');
  await pressControl('Sent today');
  await pressControl('Decided today');

  await pressControl('Mark as paid');
  await pressControl('Close');

  expect(screen.getByLabelText('Amount paid')).toHaveDisplayValue('550');
});

describe('undoing a change', () => {
  async function requestUndo() {
    const services = await selectStatus('Paid', { status: 'pending' });
    await typeText('Amount paid', '550');
    await pressControl('Mark as paid');
    await pressControl('Status: Paid');
    await pressControl('Undo: back to Pending');
    return services;
  }

  test('names the payment that it removes', async () => {
    const services = await requestUndo();

    expect(services.dialogs.openRequest?.message).toBe(
      'The claim goes back to Pending. The $550.00 payment entered with this change is removed.',
    );
  });

  test('restores the previous status', async () => {
    const services = await requestUndo();

    await pressDialogButton(services, 'Undo');

    expect(getStatusButton('Pending')).toBeOnTheScreen();
  });
});
