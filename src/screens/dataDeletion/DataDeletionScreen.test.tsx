import { screen } from '@testing-library/react-native';

import { renderFullApp } from '../../../test/backup/renderFullApp';
import { flushUpdates, pressControl, typeText } from '../../../test/userActions';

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

  expect(screen.getByText('Deleting didn’t finish')).toBeOnTheScreen();
});

test('offers another attempt when files remain', async () => {
  const { logger } = await typeConfirmation('DELETE');
  jest.spyOn(logger, 'clearLog').mockImplementationOnce(() => {
    throw new Error('the log file is locked');
  });
  await pressControl('Delete all data');
  expect(screen.getByText(/some files remain/)).toBeOnTheScreen();

  await pressControl('Delete all data');

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  expect(logger.entries).toEqual([]);
});

test('writes nothing back when the app later goes to the background and returns', async () => {
  const { appLifecycle, fileStore, recordStore } = await typeConfirmation('DELETE');
  await pressControl('Delete all data');

  appLifecycle.emitState('background');
  appLifecycle.emitState('active');
  await flushUpdates();

  expect([...fileStore.files.keys(), ...recordStore.values.keys()]).toEqual([]);
});

test('starts the next records from an empty Home', async () => {
  await typeConfirmation('DELETE');
  await pressControl('Delete all data');

  await pressControl('I understand');

  expect(screen.getByText('Add your first pet')).toBeOnTheScreen();
});
