import { render } from '@testing-library/react-native';
import { Platform, VirtualizedList } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../src/App';
import { NativeStackHost } from '../src/native/NativeStackHost';
import type { Services } from '../src/services/services';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { type SeedOptions, seedRecords } from './seedRecords';
import { flushUpdates } from './userActions';

type RenderOptions = SeedOptions & {
  /** Pass these to configure a fake before launch, or to launch again on the same storage. */
  services?: FakeServices;
  fontScale?: number;
  StackHost?: Services['StackHost'];
};

export const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

// After each update, a list sets a 50 ms timer to choose its rows from its measured viewport. Jest
// measures nothing, so the timer changes no row, but it sets state outside `act` in a slow test.
Object.assign(VirtualizedList, { defaultProps: { updateCellsBatchingPeriod: MAX_TIMER_DELAY_MS } });

/** Launches the real app on fake services. */
export async function renderApp({
  services = createFakeServices(Platform.OS),
  fontScale = 1,
  StackHost = NativeStackHost,
  ...seedOptions
}: RenderOptions = {}) {
  seedRecords(services, seedOptions);
  if (seedOptions.isPro) services.purchaseService.ownership = 'owned';
  const appServices = {
    ...services,
    textScale: { useFontScale: () => fontScale },
    DateTimePicker: FakeDateTimePicker,
    StackHost,
  };
  const { unmount } = render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={appServices} />
    </SafeAreaProvider>,
  );
  await flushUpdates();
  return { services, unmount };
}
