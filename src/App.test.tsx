import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createClaim, createPet, createPolicy } from '../test/builders';
import { createFakeServices } from '../test/fakes/createFakeServices';
import { interceptBackButton } from '../test/interceptBackButton';
import { renderApp } from '../test/renderApp';
import { pressControl, typeText } from '../test/userActions';

const records = { pets: [createPet()], policies: [createPolicy()], claims: [createClaim()] };

afterEach(() => jest.restoreAllMocks());

test('hides the splash screen after the first render', async () => {
  const { services } = await renderApp();

  expect(services.appLifecycle.isSplashScreenVisible).toBe(false);
});

test('does not show the disclaimer again after a relaunch', async () => {
  const { services, unmount } = await renderApp();
  await pressControl('I understand');
  unmount();

  await renderApp({ services });

  expect(screen.getByText('Add your first pet')).toBeOnTheScreen();
});

test('closes the top route on the back button', async () => {
  const pressBackButton = interceptBackButton();
  await renderApp({ records });
  await pressControl('Biscuit');

  await pressBackButton();

  expect(screen.getByText('Your pets')).toBeOnTheScreen();
});

test('asks before the back button leaves a form with unsaved changes', async () => {
  const pressBackButton = interceptBackButton();
  const { services } = await renderApp({ records });
  await pressControl('New claim');
  await typeText('Clinic', 'Maple Vet');

  await pressBackButton();

  expect(services.dialogs.openRequest.title).toBe('Discard your changes?');
});

test('opens the claim of a tapped reminder', async () => {
  const { services } = await renderApp({ records });

  act(() => services.reminderScheduler.tapReminder('claim-1'));

  expect(screen.getByRole('tab', { name: 'Lines' })).toBeOnTheScreen();
});

test('stays on Home when the claim of a tapped reminder is gone', async () => {
  const { services } = await renderApp({ records });

  act(() => services.reminderScheduler.tapReminder('deleted-claim'));

  expect(screen.getByText('Your pets')).toBeOnTheScreen();
});

describe('a screen that throws', () => {
  async function renderCrashedHome() {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const services = createFakeServices(Platform.OS);
    services.fileStore.getImageSource = () => {
      throw new Error('the file system is unavailable');
    };
    return renderApp({ services, records: { pets: [createPet({ photoUri: 'photo.jpg' })] } });
  }

  test('is replaced by an explanation', async () => {
    await renderCrashedHome();

    expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();
  });

  test('leaves the backup in Settings reachable', async () => {
    await renderCrashedHome();

    await pressControl('Open Settings');

    expect(screen.getByText('Export backup')).toBeOnTheScreen();
  });
});
