import type { createStore } from 'jotai/vanilla';

import type { DeviceServices } from '../services/services';

export type AtomStore = ReturnType<typeof createStore>;

/** The first parameter of every command. */
export type CommandContext = {
  store: AtomStore;
  services: DeviceServices;
};
