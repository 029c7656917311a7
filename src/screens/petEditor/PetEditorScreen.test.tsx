import { fireEvent, screen } from '@testing-library/react-native';

import { createClaimSeed } from '../../../test/createClaimContext';
import { readStoredRecords } from '../../../test/readStoredRecords';
import { renderApp } from '../../../test/renderApp';
import {
  flushUpdates,
  pickDate,
  pressControl,
  pressDialogButton,
  typeText,
} from '../../../test/userActions';

async function openNewPetForm(options = {}) {
  const app = await renderApp({ records: {}, ...options });
  await pressControl('Add pet');
  return app;
}

async function openStoredPetForm() {
  const app = await renderApp(createClaimSeed());
  await pressControl('Biscuit');
  await pressControl('Edit pet');
  return app;
}

test('asks for the name when it is blank', async () => {
  await openNewPetForm();
  await typeText('Name', '   ');

  await pressControl('Save pet');

  expect(screen.getByText('Enter your pet’s name')).toBeOnTheScreen();
});

test('stores every field', async () => {
  const { services } = await openNewPetForm();
  await typeText('Name', ' Biscuit ');
  await pressControl('Dog');
  await typeText('Breed', 'Beagle');
  await pickDate('Birth date', '2020-05-01');

  await pressControl('Save pet');

  expect(readStoredRecords(services, 'pets')).toMatchObject([
    { name: 'Biscuit', species: 'Dog', breed: 'Beagle', birthDate: '2020-05-01' },
  ]);
});

test('leads on to the policy after the first pet', async () => {
  await openNewPetForm();
  await typeText('Name', 'Biscuit');

  await pressControl('Save pet');

  expect(screen.getByRole('heading', { name: 'New policy' })).toBeOnTheScreen();
});

test('stores one pet after a double tap on Save', async () => {
  const { services } = await openNewPetForm({ isPro: true });
  await typeText('Name', 'Biscuit');
  const saveButton = screen.getByRole('button', { name: 'Save pet' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(readStoredRecords(services, 'pets')).toHaveLength(1);
});

test('shows a toast and keeps the form open when the write fails', async () => {
  const { services } = await openNewPetForm();
  await typeText('Name', 'Biscuit');
  services.recordStore.isDiskFull = true;

  await pressControl('Save pet');

  expect(services.toaster.errorTitles).toEqual(['Could not save']);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Biscuit');
});

test('shows no pet on Home after a failed write', async () => {
  const { services } = await openNewPetForm();
  await typeText('Name', 'Biscuit');
  services.recordStore.isDiskFull = true;
  await pressControl('Save pet');

  await pressControl('Cancel');
  await pressDialogButton(services, 'Discard');

  expect(screen.getByText('Add your first pet')).toBeOnTheScreen();
});

test('saves on a second try after a failed write', async () => {
  const { services } = await openNewPetForm();
  await typeText('Name', 'Biscuit');
  services.recordStore.isDiskFull = true;
  await pressControl('Save pet');
  services.recordStore.isDiskFull = false;

  await pressControl('Save pet');

  expect(readStoredRecords(services, 'pets')).toHaveLength(1);
});

test('keeps the input when the user declines to discard it', async () => {
  const { services } = await openNewPetForm();
  await typeText('Name', 'Biscuit');

  await pressControl('Cancel');
  await pressDialogButton(services, 'Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Biscuit');
});

test('closes without a question when nothing was changed', async () => {
  await openNewPetForm();

  await pressControl('Cancel');

  expect(screen.getByText('Add your first pet')).toBeOnTheScreen();
});

test('shows an edited name on Pet detail', async () => {
  await openStoredPetForm();
  await typeText('Name', 'Pepper');

  await pressControl('Save pet');

  expect(screen.getByRole('heading', { name: 'Pepper' })).toBeOnTheScreen();
});

test('says what goes with the pet before deleting it', async () => {
  const { services } = await openStoredPetForm();

  await pressControl('Delete pet');

  expect(services.dialogs.openRequest.message).toContain('1 policy, 1 claim and 1 invoice line');
});

test('returns to the empty Home after deleting the only pet', async () => {
  const { services } = await openStoredPetForm();

  await pressControl('Delete pet');
  await pressDialogButton(services, 'Delete');

  expect(screen.getByText('Add your first pet')).toBeOnTheScreen();
});

test('keeps Save busy while the photo is being added', async () => {
  const { services } = await openNewPetForm({ isPro: true });
  services.imageProcessor.createJpegCopy = () => new Promise(() => undefined);

  await pressControl('Camera');

  expect(screen.getByRole('button', { name: 'Save pet' })).toBeBusy();
});
