import { TurboModuleRegistry } from 'react-native';
import { AuthorizationStatus } from 'react-native-notify-kit';

import { createNativeReminderScheduler } from './createNativeReminderScheduler';

// Only the native module is mocked, so the library's own validators check each argument.
const triggersById = new Map();
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  requestPermission: jest.fn(),
  createChannel: jest.fn(async () => undefined),
  cancelAllNotifications: jest.fn(async () => triggersById.clear()),
  cancelTriggerNotifications: jest.fn(async () => triggersById.clear()),
  createTriggerNotification: jest.fn(async (notification, trigger) => {
    triggersById.set(notification.id, { notification, trigger });
  }),
};
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (name === 'NotifeeApiModule' ? nativeModule : getEnforcing(name)));

const FUTURE_DATE = new Date(2100, 0, 1, 9);
const { replaceReminders, requestPermission } = createNativeReminderScheduler({});

function createReminder(id, triggerAt = FUTURE_DATE) {
  return { id, claimId: 'claim-1', triggerAt, title: 'Due today', body: 'Open the claim.' };
}

beforeEach(() => {
  triggersById.clear();
  jest.clearAllMocks();
});

test.each([
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
  ['DENIED', 'denied'],
  ['NOT_DETERMINED', 'denied'],
])('maps the authorization status %s to %s', async (statusName, expectedResult) => {
  const authorizationStatus = AuthorizationStatus[statusName];
  nativeModule.requestPermission.mockResolvedValue({ authorizationStatus });

  expect(await requestPermission()).toBe(expectedResult);
});

test('schedules a reminder with its text, claim and time', async () => {
  await replaceReminders([createReminder('a')]);

  expect(triggersById.get('a')).toMatchObject({
    notification: { title: 'Due today', body: 'Open the claim.', data: { claimId: 'claim-1' } },
    trigger: { timestamp: FUTURE_DATE.getTime() },
  });
});

test('uses no exact alarm', async () => {
  await replaceReminders([createReminder('a')]);

  expect(triggersById.get('a').trigger).not.toHaveProperty('alarmManager');
});

test('skips a reminder whose time has passed', async () => {
  await replaceReminders([createReminder('a', new Date(2020, 0, 1)), createReminder('b')]);

  expect([...triggersById.keys()]).toEqual(['b']);
});

test('keeps only the last list when replacements overlap', async () => {
  await Promise.all([
    replaceReminders([createReminder('a'), createReminder('b')]),
    replaceReminders([createReminder('c')]),
  ]);

  expect([...triggersById.keys()]).toEqual(['c']);
});

test('removes delivered notifications only for an empty list', async () => {
  await replaceReminders([createReminder('a')]);
  expect(nativeModule.cancelAllNotifications).not.toHaveBeenCalled();

  await replaceReminders([]);

  expect(nativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
});

test('schedules again after a failed replacement', async () => {
  nativeModule.createTriggerNotification.mockRejectedValueOnce(new Error('database is full'));
  await expect(replaceReminders([createReminder('a')])).rejects.toThrow('database is full');

  await replaceReminders([createReminder('b')]);

  expect([...triggersById.keys()]).toEqual(['b']);
});
