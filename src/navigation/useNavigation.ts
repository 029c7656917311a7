import { useStore } from 'jotai/react';
import { createContext, useContext, useMemo } from 'react';

import type { Route } from './routes';
import { closeEntriesAtom, openRouteAtom } from './routeStack';

/** The key of the stack entry that a component is rendered in. */
export const RouteKeyContext = createContext<string | undefined>(undefined);

export type Navigation = {
  openRoute: (route: Route) => void;
  /** Closes the caller's route without asking about unsaved changes. A second call does nothing. */
  closeRoute: () => void;
  /** Closes the caller's route and opens `routes` in order. A second call does nothing. */
  replaceRoute: (...routes: Route[]) => void;
  /** Closes the lowest route that matches, with every route above it. */
  closeRoutesFrom: (isMatch: (route: Route) => boolean) => void;
  closeAllRoutes: () => void;
};

export function useNavigation(): Navigation {
  const store = useStore();
  const routeKey = useContext(RouteKeyContext);

  return useMemo(() => {
    function replaceRoute(...routes: Route[]): void {
      if (!store.set(closeEntriesAtom, (entry) => entry.key === routeKey)) return;
      for (const route of routes) store.set(openRouteAtom, route);
    }

    return {
      openRoute: (route) => store.set(openRouteAtom, route),
      closeRoute: () => replaceRoute(),
      replaceRoute,
      closeRoutesFrom: (isMatch) => store.set(closeEntriesAtom, (entry) => isMatch(entry.route)),
      closeAllRoutes: () => store.set(closeEntriesAtom, () => true),
    };
  }, [store, routeKey]);
}
