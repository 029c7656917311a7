import { expect } from '@jest/globals';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { renderApp } from '../renderApp';
import { flushUpdates, typeText } from '../userActions';
import type { AppDriver } from './appDriver';
import { applyDeviceSetup } from './applyDeviceSetup';
import { type DeviceObserver, observeDevice } from './observeDevice';

export type TestingLibraryDriver = AppDriver & { getServices: () => FakeServices };

type Queries = ReturnType<typeof within>;
type Element = ReturnType<Queries['getByText']>;

/** Long enough to load the PDF library on a busy machine. */
const WAIT_OPTIONS = { timeout: 20_000 };

function getTopScreen(): Element {
  return screen.getByTestId('stack.entry');
}

/** Matches as Detox does: hidden texts and the values of inputs count, and so do repeats. */
function queryTexts(text: string, containerTestId?: string): Element[] {
  const topScreen = within(getTopScreen());
  const scope = containerTestId ? within(topScreen.getByTestId(containerTestId)) : topScreen;
  const options = { includeHiddenElements: true };
  return [...scope.queryAllByText(text, options), ...scope.queryAllByDisplayValue(text, options)];
}

function findText(text: string, containerTestId?: string): Promise<Element> {
  return waitFor(() => {
    const matches = queryTexts(text, containerTestId);
    if (matches[0] !== undefined && matches.length === 1) return matches[0];
    throw new Error(`expected 1 element with the text "${text}", found ${matches.length}`);
  }, WAIT_OPTIONS);
}

async function pressText(text: string): Promise<void> {
  fireEvent.press(await findText(text));
  await flushUpdates();
}

/** Drives the real app on fake services, as the platform of the current Jest project. */
export function createTestingLibraryDriver(): TestingLibraryDriver {
  let launch: { services: FakeServices; observer: DeviceObserver } | undefined;

  function getLaunch(): NonNullable<typeof launch> {
    if (launch === undefined) throw new Error('launchApp has not been called');
    return launch;
  }

  return {
    getPlatform: () => (Platform.OS === 'ios' ? 'ios' : 'android'),
    launchApp: async (setup = 'default') => {
      const fakes = createFakeServices(Platform.OS);
      applyDeviceSetup(fakes, setup);
      if (setup === 'imageAccessDenied') fakes.photoLibrary.access = 'denied';
      const observer = observeDevice(fakes);
      const { documentViewer, shareSheet } = observer.services;
      const pdfPrinter = { ...fakes.pdfPrinter, ...observer.services.pdfPrinter };
      launch = { services: { ...fakes, documentViewer, shareSheet, pdfPrinter }, observer };
      await renderApp({ services: launch.services });
    },
    pressText,
    pressHeaderButton: async (label) => {
      fireEvent.press(screen.getByTestId(`iconButton.${label}`));
      await flushUpdates();
    },
    navigateBack: async () => {
      if (Platform.OS === 'android') fireEvent(getTopScreen(), 'headerBackButtonClicked');
      else fireEvent(getTopScreen(), 'dismissed', { nativeEvent: { dismissCount: 1 } });
      await flushUpdates();
    },
    typeText: async (label, text) => {
      fireEvent.changeText(screen.getByTestId(`input.${label}`), text);
      await flushUpdates();
    },
    pickDate: async (label, date) => {
      await pressText(label);
      await typeText(`${label} picker`, date);
    },
    expectText: async (text, containerTestId) => {
      await findText(text, containerTestId);
    },
    expectNoText: async (text) => expect(queryTexts(text)).toHaveLength(0),
    readDeviceState: () => getLaunch().observer.readDeviceState(),
    getServices: () => getLaunch().services,
  };
}
