import { useAtomValue, useStore } from 'jotai/react';
import { atom } from 'jotai/vanilla';
import { useCallback, useContext, useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { closeEntriesAtom } from './routeStack';
import { RouteKeyContext } from './useNavigation';

type DismissGuard = { routeKey: string | undefined; hasUnsavedChanges: () => boolean };

// These are mutated in place, because registering a guard must not render anything.
const dismissGuardsAtom = atom(() => new Set<DismissGuard>());
const dismissOverridesAtom = atom(() => new Map<string | undefined, () => void>());

/** Makes Cancel, back and swipe ask before they leave the caller's route with unsaved changes. */
export function useDismissGuard(hasUnsavedChanges: () => boolean): void {
  const guards = useAtomValue(dismissGuardsAtom);
  const routeKey = useContext(RouteKeyContext);
  useEffect(() => {
    const guard = { routeKey, hasUnsavedChanges };
    guards.add(guard);
    return () => {
      guards.delete(guard);
    };
  }, [guards, routeKey, hasUnsavedChanges]);
}

/** While the caller is mounted, Android's back calls `onBack` instead of closing the caller's route. */
export function useDismissOverride(onBack: () => void): void {
  const overrides = useAtomValue(dismissOverridesAtom);
  const routeKey = useContext(RouteKeyContext);
  useEffect(() => {
    overrides.set(routeKey, onBack);
    return () => {
      overrides.delete(routeKey);
    };
  }, [overrides, routeKey, onBack]);
}

/** Returns the function that closes the entry with `routeKey`, after a confirmation when it is guarded. */
export function useGuardedDismiss(): (routeKey: string) => Promise<void> {
  const store = useStore();
  const { dialogs } = useServices();
  return useCallback(
    async (routeKey) => {
      const override = store.get(dismissOverridesAtom).get(routeKey);
      if (override !== undefined) return override();

      const needsConfirmation = [...store.get(dismissGuardsAtom)].some(
        (guard) => guard.routeKey === routeKey && guard.hasUnsavedChanges(),
      );
      if (needsConfirmation) {
        const isConfirmed = await dialogs.requestConfirmation({
          title: 'Discard your changes?',
          message: 'What you entered here has not been saved.',
          confirmLabel: 'Discard',
          cancelLabel: 'Keep editing',
          isDestructive: true,
        });
        if (!isConfirmed) return;
      }
      store.set(closeEntriesAtom, (entry) => entry.key === routeKey);
    },
    [store, dialogs],
  );
}

/** Returns the function that closes the caller's route as its Cancel button does. */
export function useRequestClose(): () => Promise<void> {
  const routeKey = useContext(RouteKeyContext);
  const requestDismiss = useGuardedDismiss();
  return async () => {
    if (routeKey !== undefined) await requestDismiss(routeKey);
  };
}
