import { screen } from '@testing-library/react-native';

import { createEvent, createPayment } from '../../../../test/builders';
import { createClaimSeed } from '../../../../test/createClaimContext';
import { renderApp } from '../../../../test/renderApp';
import { openClaim, pickDate, pressControl, typeText } from '../../../../test/userActions';
import type { TimelineEvent } from '../../../domain/records/timelineEvent';

const FOLLOW_UP = createEvent({ type: 'followUp', summary: 'Call back', dueDate: '2027-01-08' });

async function openTimeline(...timelineEvents: TimelineEvent[]) {
  const { services } = await renderApp(
    createClaimSeed({ status: 'pending' }, { records: { timelineEvents } }),
  );
  await openClaim({ tab: 'Timeline' });
  return services;
}

async function addPayment(amountText: string) {
  await pressControl('Add event');
  await pressControl('Payment');
  await typeText('Amount', amountText);
  await pressControl('Save event');
}

test('lists a saved call with its date, time and reference', async () => {
  await openTimeline();

  await pressControl('Add event');
  await typeText('Summary', 'They will write');
  await pickDate('Date', '2027-01-05');
  await pickDate('Time', '10:15');
  await typeText('Contact or reference', '88-2041');
  await pressControl('Save event');

  expect(screen.getByText('Jan 5, 10:15 AM · Ref 88-2041')).toBeOnTheScreen();
});

test('puts open follow-ups first and then the newest events', async () => {
  await openTimeline(
    { ...FOLLOW_UP, at: '2026-10-20T12:00:00.000Z' },
    createEvent({ id: 'event-2', summary: 'Older note', at: '2026-10-22T12:00:00.000Z' }),
    createEvent({ id: 'event-3', summary: 'Newer note' }),
  );

  const texts = screen
    .getAllByText(/^(Call back|\w+ note)$/)
    .map((element) => element.props.children);

  expect(texts).toEqual(['Call back', 'Newer note', 'Older note']);
});

test('asks for the amount of a payment', async () => {
  await openTimeline();

  await addPayment('');

  expect(screen.getByText('Enter the amount paid')).toBeOnTheScreen();
});

test('ignores an invalid amount after the type is changed', async () => {
  await openTimeline();
  await addPayment('12..3');

  await pressControl('Note');
  await typeText('Summary', 'Sent the records');
  await pressControl('Save event');

  expect(screen.getByRole('button', { name: 'Sent the records' })).toBeOnTheScreen();
});

test('flags the difference when the offer after a payment is accepted', async () => {
  await openTimeline();

  await addPayment('550');
  await pressControl('Mark as paid');

  expect(screen.getByText('less than expected')).toBeOnTheScreen();
});

test('keeps the payment and the status when the offer is declined', async () => {
  await openTimeline();

  await addPayment('550');
  await pressControl('Not yet');

  expect(screen.getByText('+$550.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Status: Pending' })).toBeOnTheScreen();
});

test('asks before declining the offer discards an edited field', async () => {
  const services = await openTimeline();
  await addPayment('550');
  await pickDate('Decision date', '2027-01-08');

  await pressControl('Not yet');

  expect(services.dialogs.openRequest.title).toBe('Discard your changes?');
});

test('makes no offer when a payment is edited', async () => {
  await openTimeline(createPayment(55_000));

  await pressControl('Payment received');
  await pressControl('The clinic');
  await pressControl('Save event');

  expect(screen.getByText('Payment to the clinic')).toBeOnTheScreen();
});

test('keeps the form and its text when the write fails', async () => {
  const services = await openTimeline();
  await pressControl('Add event');
  await typeText('Summary', 'They will write');
  services.recordStore.isDiskFull = true;

  await pressControl('Save event');

  expect(screen.getByText(/This was not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Summary')).toHaveDisplayValue('They will write');
});

test('says that a follow-up is overdue', async () => {
  await openTimeline(FOLLOW_UP);

  expect(screen.getByText('Overdue by 2 days')).toBeOnTheScreen();
});

test('shows a ticked follow-up as done', async () => {
  await openTimeline(FOLLOW_UP);

  await pressControl('Done: Call back');

  expect(screen.getByText(/Follow-up · Done$/)).toBeOnTheScreen();
});

test('shows the empty state after the only event is deleted', async () => {
  await openTimeline(createPayment(55_000));

  await pressControl('Payment received');
  await pressControl('Delete event');

  expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
});

test('restores a deleted event on Undo', async () => {
  await openTimeline(createPayment(55_000));
  await pressControl('Payment received');
  await pressControl('Delete event');

  await pressControl('Undo');

  expect(screen.getByText('+$550.00')).toBeOnTheScreen();
});
