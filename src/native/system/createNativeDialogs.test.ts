import { Alert } from 'react-native';

import { createNativeDialogs } from './createNativeDialogs';

function openDialog() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
  const result = createNativeDialogs().requestConfirmation({
    title: 'Delete Biscuit?',
    message: 'This also deletes 2 claims.',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
    isDestructive: true,
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { result, buttons, options };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a press on %s to %s', async (label, expectedResult) => {
  const { result, buttons } = openDialog();

  buttons.find((button) => button.text === label).onPress();

  expect(await result).toBe(expectedResult);
});

test('resolves to false when the dialog is dismissed', async () => {
  const { result, options } = openDialog();

  options.onDismiss();

  expect(await result).toBe(false);
});

test('styles a destructive confirmation', () => {
  expect(openDialog().buttons.map((button) => button.style)).toEqual(['cancel', 'destructive']);
});
