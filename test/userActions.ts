import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from './fakes/createFakeServices';

const CONTROL_ROLE_PATTERN = /^(button|tab|radio|checkbox|switch|link)$/;
const MICROTASK_FLUSH_COUNT = 50;

/** Lets validation, fake services and the renders that follow them finish. Works with fake timers. */
export async function flushUpdates() {
  await act(async () => {
    for (let index = 0; index < MICROTASK_FLUSH_COUNT; index += 1) await Promise.resolve();
  });
}

/** Presses the control on the top screen whose label, or a text inside it, is `name`. */
export async function pressControl(name: string | RegExp) {
  fireEvent.press(screen.getByRole(CONTROL_ROLE_PATTERN, { name }));
  await flushUpdates();
}

export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}

export function getButton(name: string) {
  return screen.getByRole('button', { name });
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Picks `value`, as `YYYY-MM-DD` or `HH:mm`, in the date or time field with `label`. */
export async function pickDate(label: string, value: string) {
  await pressControl(label);
  await typeText(`${label} picker`, value);
}

export async function pressDialogButton(services: FakeServices, label: string) {
  services.dialogs.pressButton(label);
  await flushUpdates();
}

/** Goes from Home to a claim. The defaults are those of the builders. */
export async function openClaim({
  petName = 'Biscuit',
  claimTitle = 'Upset stomach',
  tab = '',
} = {}) {
  await pressControl(new RegExp(`^${petName}(,|$)`));
  await pressControl(claimTitle);
  if (tab !== '') await pressControl(tab);
}
