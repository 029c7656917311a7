import notifee, { EventType } from 'react-native-notify-kit';

import { createReminderTapSource } from './createReminderTapSource';

jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  EventType: { PRESS: 1, DELIVERED: 3 },
  default: {
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(() => () => undefined),
  },
}));

const HANDLER_NAMES = ['onForegroundEvent', 'onBackgroundEvent'];
const notification = { id: 'reminder-1', data: { claimId: 'claim-1' } };
const logger = { logError: jest.fn() };

function emitEvent(registerHandler, type = EventType.PRESS) {
  return registerHandler.mock.lastCall[0]({ type, detail: { notification } });
}

async function addListener(source = createReminderTapSource(logger)) {
  const listener = jest.fn();
  const removeListener = source.addTapListener(listener);
  await new Promise(setImmediate);
  return { listener, removeListener };
}

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));

test.each(HANDLER_NAMES)('reports a tap from %s', async (name) => {
  const { listener } = await addListener();

  await emitEvent(notifee[name]);

  expect(listener.mock.calls).toEqual([['claim-1']]);
});

test('ignores a delivery', async () => {
  const { listener } = await addListener();

  await emitEvent(notifee.onForegroundEvent, EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});

test('reports the tap that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });

  const { listener } = await addListener();

  expect(listener.mock.calls).toEqual([['claim-1']]);
});

test.each(HANDLER_NAMES)('reports a tap from %s that arrived before the listener', async (name) => {
  const source = createReminderTapSource(logger);
  await emitEvent(notifee[name]);

  const { listener } = await addListener(source);

  expect(listener.mock.calls).toEqual([['claim-1']]);
});

test('reports a tap once when it is both an event and the initial notification', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });
  const { listener } = await addListener();

  await emitEvent(notifee.onBackgroundEvent);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports nothing to a removed listener', async () => {
  const { listener, removeListener } = await addListener();
  removeListener();

  await emitEvent(notifee.onBackgroundEvent);

  expect(listener).not.toHaveBeenCalled();
});

test('logs a failure to read the initial notification', async () => {
  const error = new Error('no activity');
  notifee.getInitialNotification.mockRejectedValue(error);

  await addListener();

  expect(logger.logError).toHaveBeenCalledWith('reminders.initialTapFailed', error);
});
