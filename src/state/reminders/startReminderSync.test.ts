import { createEvent } from '../../../test/builders';
import { createClaimContext } from '../../../test/createClaimContext';
import { deleteEvent } from '../timeline/deleteEvent';
import { saveEvent } from '../timeline/saveEvent';
import { updateToday } from '../today/updateToday';
import { disableReminders, enableReminders } from './reminderSetting';
import { REMINDER_SYNC_DELAY_MS, startReminderSync } from './startReminderSync';

const FOLLOW_UP = {
  ...createEvent({ summary: 'Call back', dueDate: '2027-01-20' }),
  type: 'followUp' as const,
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function waitForSync() {
  return jest.advanceTimersByTimeAsync(REMINDER_SYNC_DELAY_MS);
}

async function startSync(areRemindersEnabled = true) {
  const context = createClaimContext(
    {},
    { meta: { areRemindersEnabled }, records: { timelineEvents: [FOLLOW_UP] } },
  );
  const scheduler = context.services.reminderScheduler;
  const stopSync = startReminderSync(context);
  await waitForSync();
  return { context, scheduler, stopSync, replaceSpy: jest.spyOn(scheduler, 'replaceReminders') };
}

test('schedules nothing while reminders are off', async () => {
  const { scheduler } = await startSync(false);

  expect(scheduler.scheduledReminders).toEqual([]);
});

test('schedules the due items after reminders are turned on', async () => {
  const { context, scheduler } = await startSync(false);

  await enableReminders(context);
  await waitForSync();

  expect(scheduler.scheduledReminders).toMatchObject([{ claimId: 'claim-1' }]);
});

test('schedules nothing when the permission is denied', async () => {
  const { context, scheduler } = await startSync(false);
  scheduler.permission = 'denied';

  await enableReminders(context);
  await waitForSync();

  expect(scheduler.scheduledReminders).toEqual([]);
});

test('removes the reminders after they are turned off', async () => {
  const { context, scheduler } = await startSync();

  disableReminders(context);
  await waitForSync();

  expect(scheduler.scheduledReminders).toEqual([]);
});

test('reschedules once for several edits', async () => {
  const { context, replaceSpy } = await startSync();

  saveEvent(context, { ...FOLLOW_UP, dueDate: '2027-01-21' });
  saveEvent(context, { ...FOLLOW_UP, dueDate: '2027-01-22' });
  await waitForSync();

  expect(replaceSpy.mock.calls).toMatchObject([[[{ triggerAt: new Date(2027, 0, 22, 9) }]]]);
});

test('does not call the scheduler when an edit changes no reminder', async () => {
  const { context, replaceSpy } = await startSync();

  saveEvent(context, { ...FOLLOW_UP, summary: 'Call again' });
  await waitForSync();

  expect(replaceSpy).not.toHaveBeenCalled();
});

test('syncs a deletion at once when the app goes to the background', async () => {
  const { context, scheduler } = await startSync();
  deleteEvent(context, FOLLOW_UP.id);

  context.services.appLifecycle.emitState('background');
  await jest.advanceTimersByTimeAsync(0);

  expect(scheduler.scheduledReminders).toEqual([]);
});

test('replans when the date changes', async () => {
  const { context, scheduler } = await startSync();
  context.services.clock.now = new Date(2027, 0, 21);

  updateToday(context);
  await waitForSync();

  expect(scheduler.scheduledReminders).toEqual([]);
});

test('retries a failed sync when the app becomes active', async () => {
  const { context, scheduler, replaceSpy } = await startSync();
  replaceSpy.mockRejectedValueOnce(new Error('scheduler unavailable'));
  deleteEvent(context, FOLLOW_UP.id);
  await waitForSync();

  context.services.appLifecycle.emitState('active');
  await waitForSync();

  expect(scheduler.scheduledReminders).toEqual([]);
});

test('ignores edits after it is stopped', async () => {
  const { context, stopSync, replaceSpy } = await startSync();
  stopSync();

  deleteEvent(context, FOLLOW_UP.id);
  await waitForSync();

  expect(replaceSpy).not.toHaveBeenCalled();
});
