import { atom } from 'jotai/vanilla';

import type { Presentation } from '../services/stackHost';
import { getRouteOptions } from './routeOptions';
import type { Route } from './routes';

export type RouteEntry = { key: string; route: Route; presentation: Presentation };

const ROOT_ENTRY: RouteEntry = { key: 'home', route: { name: 'home' }, presentation: 'push' };

/** The open routes, bottom first. The root entry is never removed. */
export const routeStackAtom = atom<RouteEntry[]>([ROOT_ENTRY]);

const openedRouteCountAtom = atom(0);

/** Opens `route` on top, unless it is there already, as after a double tap. */
export const openRouteAtom = atom(null, (get, set, route: Route) => {
  const stack = get(routeStackAtom);
  const topEntry = stack.at(-1) ?? ROOT_ENTRY;
  if (JSON.stringify(topEntry.route) === JSON.stringify(route)) return;

  // On iOS, a screen that is pushed above a modal or sheet opens behind it.
  const { presentation } = getRouteOptions(route);
  const needsModal = presentation === 'push' && topEntry.presentation !== 'push';
  set(openedRouteCountAtom, (count) => count + 1);
  const key = `${route.name}-${get(openedRouteCountAtom)}`;
  set(routeStackAtom, [
    ...stack,
    { key, route, presentation: needsModal ? 'modal' : presentation },
  ]);
});

/** Closes the lowest entry that matches, with every entry above it. Returns false when none does. */
export const closeEntriesAtom = atom(null, (get, set, isMatch: (entry: RouteEntry) => boolean) => {
  const stack = get(routeStackAtom);
  const entryIndex = stack.findIndex((entry, index) => index > 0 && isMatch(entry));
  if (entryIndex === -1) return false;
  set(routeStackAtom, stack.slice(0, entryIndex));
  return true;
});
