import { createEvent, createPayment, US_FORMATTER } from '../../../test/builders';
import { describeEvent } from './describeEvent';

test('describes a call with its local date, time, reference and summary', () => {
  const at = new Date(2026, 10, 2, 23, 15).toISOString();
  const event = createEvent({
    type: 'call',
    at,
    contactRef: '88-2041',
    summary: 'They will write.',
  });

  expect(describeEvent(event, US_FORMATTER)).toEqual({
    title: 'Call',
    date: '2026-11-02',
    time: '11:15 PM',
    details: 'Ref 88-2041',
    body: 'They will write.',
  });
});

test('uses the summary of a follow-up as its title', () => {
  const event = createEvent({ type: 'followUp', summary: 'Call back' });

  expect(describeEvent(event, US_FORMATTER)).toMatchObject({
    title: 'Call back',
    details: 'Follow-up',
    body: undefined,
  });
});

test('names the clinic as the payee of a payment', () => {
  expect(describeEvent(createPayment(55_000, { payee: 'clinic' }), US_FORMATTER)).toMatchObject({
    title: 'Payment to the clinic',
    amountCents: 55_000,
  });
});

test('marks a decision that followed an appeal', () => {
  const event = createEvent({
    type: 'statusChange',
    previousStatus: 'appealed',
    nextStatus: 'paid',
  });

  expect(describeEvent(event, US_FORMATTER)).toMatchObject({
    title: 'Claim paid',
    details: 'After the appeal',
  });
});
