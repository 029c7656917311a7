import { createContext } from 'react';

/** Replaces the atom store, with every route, undo offer and cached record, as a relaunch does. */
export const RestartContext = createContext<() => void>(() => {
  throw new Error('RestartContext has no provider');
});
