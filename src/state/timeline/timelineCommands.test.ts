import { createEvent, createPayment } from '../../../test/builders';
import { getEvents } from '../../../test/claimEvents';
import { createClaimContext } from '../../../test/createClaimContext';
import type { TimelineEvent } from '../../domain/records/timelineEvent';
import type { EventInput } from '../../domain/timeline/validateEventInput';
import { reconciliationAtom } from '../records/reconciliationAtoms';
import { deleteEvent, restoreEvent } from './deleteEvent';
import { logCall } from './logCall';
import { saveEvent } from './saveEvent';
import { setEventDone } from './setEventDone';

const NOTE: EventInput = {
  id: 'event-1',
  claimId: 'claim-1',
  type: 'note',
  at: '2026-10-28T12:00:00.000Z',
  summary: 'Sent the records',
};
const CALL_LOG = {
  callEventId: 'call-1',
  followUpEventId: 'follow-up-1',
  claimId: 'claim-1',
  summary: 'They will write',
};

function createContext(...timelineEvents: TimelineEvent[]) {
  return createClaimContext({ status: 'pending' }, { records: { timelineEvents } });
}

describe('saveEvent', () => {
  test.each<[string, Partial<EventInput>]>([
    ['amountCents', { type: 'payment' }],
    ['summary', { summary: '  ' }],
    ['summary', { summary: 'x'.repeat(10_001) }],
    ['contactRef', { contactRef: 'x'.repeat(201) }],
    ['date', { at: '2027-01-13T12:00:00.000Z' }],
  ])('rejects an invalid %s (case %#)', (fieldName, overrides) => {
    expect(saveEvent(createContext(), { ...NOTE, ...overrides })).toMatchObject({
      errorCode: 'invalidInput',
      fieldName,
    });
  });

  test('adds payments to the owner and to the clinic together', () => {
    const context = createContext(createPayment(40_000));

    saveEvent(context, { ...NOTE, type: 'payment', amountCents: 15_000, payee: 'clinic' });

    expect(context.store.get(reconciliationAtom('claim-1'))?.paidCents).toBe(55_000);
  });

  test('drops the amount when a payment becomes a note', () => {
    const context = createContext(createPayment(40_000, { id: 'event-1' }));

    saveEvent(context, { ...NOTE, amountCents: 40_000 });

    expect(getEvents(context.store)[0]?.amountCents).toBeUndefined();
  });

  test.each([
    ['2027-01-05', true],
    ['2027-01-20', false],
  ])('saves a done follow-up of 2027-01-05 with the due date %s as done: %s', (dueDate, isDone) => {
    const context = createContext(
      createEvent({ type: 'followUp', dueDate: '2027-01-05', done: true }),
    );

    saveEvent(context, { ...NOTE, type: 'followUp', dueDate });

    expect(getEvents(context.store)[0]?.done).toBe(isDone);
  });

  test('refuses to overwrite a status change', () => {
    expect(saveEvent(createContext(createEvent({ type: 'statusChange' })), NOTE).ok).toBe(false);
  });
});

describe('deleteEvent', () => {
  test('takes a deleted payment out of the amount paid', () => {
    const context = createContext(createPayment(40_000));

    deleteEvent(context, 'payment-1');

    expect(context.store.get(reconciliationAtom('claim-1'))?.paidCents).toBe(0);
  });

  test('returns the event that restoreEvent restores', () => {
    const payment = createPayment(40_000);
    const context = createContext(payment);
    const result = deleteEvent(context, 'payment-1');

    if (result.ok) restoreEvent(context, result.value);

    expect([result.ok, getEvents(context.store)]).toEqual([true, [payment]]);
  });

  test('refuses a status change', () => {
    expect(deleteEvent(createContext(createEvent({ type: 'statusChange' })), 'event-1').ok).toBe(
      false,
    );
  });
});

test('setEventDone marks a follow-up done', () => {
  const context = createContext(createEvent({ type: 'followUp' }));

  setEventDone(context, 'event-1', true);

  expect(getEvents(context.store)[0]?.done).toBe(true);
});

describe('logCall', () => {
  test('saves the call and its follow-up', () => {
    const context = createContext();

    logCall(context, { ...CALL_LOG, followUpDate: '2027-01-20' });

    expect(getEvents(context.store)).toMatchObject([
      { type: 'call', summary: 'They will write' },
      { type: 'followUp', dueDate: '2027-01-20' },
    ]);
  });

  test('saves no follow-up when the call is invalid', () => {
    const context = createContext();

    logCall(context, { ...CALL_LOG, summary: '', followUpDate: '2027-01-20' });

    expect(getEvents(context.store)).toEqual([]);
  });
});
