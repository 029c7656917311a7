import { useStore } from 'jotai/react';

import type { Route } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { type FreeLimit, isFreeLimitReachedAtom } from '../../state/entitlement/checkFreeLimit';

type EditorOpeners = { openNewPet: () => void; openNewPolicy: (petId: string) => void };

/** Opens the editor of a new record, or Upgrade when the free tier has no room for it. */
export function useOpenEditor(): EditorOpeners {
  const store = useStore();
  const navigation = useNavigation();

  function openWithinLimit(limit: FreeLimit, editorRoute: Route): void {
    const isLimitReached = store.get(isFreeLimitReachedAtom(limit));
    navigation.openRoute(isLimitReached ? { name: 'upgrade', proFeature: limit } : editorRoute);
  }

  return {
    openNewPet: () => openWithinLimit('additionalPet', { name: 'petEditor' }),
    openNewPolicy: (petId) => openWithinLimit('additionalPolicy', { name: 'policyEditor', petId }),
  };
}
