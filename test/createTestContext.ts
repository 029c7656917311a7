import { createStore } from 'jotai/vanilla';

import type { AtomStore } from '../src/state/commandContext';
import { loadStatusAtom } from '../src/state/load/loadStatusAtom';
import { loadStoredData } from '../src/state/load/loadStoredData';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { type SeedOptions, seedRecords } from './seedRecords';

export type TestContext = { store: AtomStore; services: FakeServices };

/** Returns a loaded command context on fake services. */
export function createTestContext(options: SeedOptions = {}): TestContext {
  const services = createFakeServices();
  seedRecords(services, options);
  const context = launchContext(services);
  if (context.store.get(loadStatusAtom) !== 'ready') {
    throw new Error('options.records did not load: check that every record has its parent');
  }
  return context;
}

/** Loads new atoms from `services`, as a launch of the app does. */
export function launchContext(services: FakeServices): TestContext {
  const context = { store: createStore(), services };
  loadStoredData(context);
  return context;
}
