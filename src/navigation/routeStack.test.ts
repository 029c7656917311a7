import { createStore } from 'jotai/vanilla';

import { closeEntriesAtom, openRouteAtom, routeStackAtom } from './routeStack';

function openRoutes(...routes) {
  const store = createStore();
  for (const route of routes) store.set(openRouteAtom, route);
  return store;
}

function listRouteNames(store) {
  return store.get(routeStackAtom).map(({ route }) => route.name);
}

test.each([
  ['modal', { name: 'upgrade' }],
  ['sheet', { name: 'claimMenu', claimId: 'claim-1' }],
])('presents a pushed route as a modal above a %s', (_presentation, route) => {
  const store = openRoutes(route, { name: 'settings' });

  expect(store.get(routeStackAtom).at(-1).presentation).toBe('modal');
});

test('opens a route once after a double tap', () => {
  const store = openRoutes({ name: 'settings' }, { name: 'settings' });

  expect(listRouteNames(store)).toEqual(['home', 'settings']);
});

test('closes the routes above the matching one', () => {
  const store = openRoutes({ name: 'search' }, { name: 'settings' }, { name: 'contact' });

  store.set(closeEntriesAtom, ({ route }) => route.name === 'settings');

  expect(listRouteNames(store)).toEqual(['home', 'search']);
});

test('ignores a second dismissal of the same key', () => {
  const store = openRoutes({ name: 'search' }, { name: 'settings' });
  const { key } = store.get(routeStackAtom).at(-1);
  store.set(closeEntriesAtom, (entry) => entry.key === key);

  store.set(closeEntriesAtom, (entry) => entry.key === key);

  expect(listRouteNames(store)).toEqual(['home', 'search']);
});

test('never closes the root route', () => {
  const store = openRoutes({ name: 'search' });

  store.set(closeEntriesAtom, () => true);

  expect(listRouteNames(store)).toEqual(['home']);
});
