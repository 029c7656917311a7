import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';

const SWITCH_LABEL = 'Remind me of due dates';
const DENIAL_TITLE = 'Notifications are off for this app';

async function openSettings(permission: 'granted' | 'denied', areRemindersEnabled = false) {
  const { services } = await renderApp({ meta: { areRemindersEnabled } });
  services.reminderScheduler.permission = permission;
  await pressControl('Settings');
  return services;
}

function getSwitch() {
  return screen.getByRole('switch', { name: SWITCH_LABEL });
}

test('turns reminders on when the permission is granted', async () => {
  await openSettings('granted');

  await pressControl(SWITCH_LABEL);

  expect(getSwitch()).toBeChecked();
});

test('turns reminders off', async () => {
  await openSettings('granted', true);

  await pressControl(SWITCH_LABEL);

  expect(getSwitch()).not.toBeChecked();
});

test('stays off and explains why when the permission is denied', async () => {
  await openSettings('denied');

  await pressControl(SWITCH_LABEL);

  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(DENIAL_TITLE)).toBeOnTheScreen();
});

test('explains a permission that was withdrawn while reminders were on', async () => {
  await openSettings('denied', true);

  expect(screen.getByText(DENIAL_TITLE)).toBeOnTheScreen();
});

test('links to the system settings after a denial', async () => {
  const services = await openSettings('denied', true);

  await pressControl('Open Settings');

  expect(services.linkOpener.settingsOpenCount).toBe(1);
});
