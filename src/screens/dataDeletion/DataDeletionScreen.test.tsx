import { screen } from '@testing-library/react-native';

import { renderFullApp } from '../../../test/backup/renderFullApp';
import { pressControl, typeText } from '../../../test/userActions';

async function typeConfirmation(text: string) {
  const { services } = await renderFullApp();
  await pressControl('Settings');
  await pressControl('Delete all data');
  await typeText('Type DELETE to confirm', text);
  return services;
}

test('keeps the button disabled until the word is typed', async () => {
  await typeConfirmation('DELET');

  expect(screen.getByRole('button', { name: 'Delete all data' })).toBeDisabled();
});

test('says that the Pro purchase is kept', async () => {
  await typeConfirmation('');

  expect(screen.getByText(/Your Pro purchase/)).toBeOnTheScreen();
});

test('returns to first launch with no file left', async () => {
  const { fileStore } = await typeConfirmation('DELETE');

  await pressControl('Delete all data');

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  expect(fileStore.files.size).toBe(0);
});

test('stays open with a message when the records cannot be erased', async () => {
  const { recordStore } = await typeConfirmation('DELETE');
  recordStore.isDiskFull = true;

  await pressControl('Delete all data');

  expect(screen.getByText('Your data wasn’t deleted')).toBeOnTheScreen();
});
