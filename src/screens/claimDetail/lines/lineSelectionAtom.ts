import { atom } from 'jotai/vanilla';

import type { LineSelection } from '../../../state/lines/findClaimLines';

/** Set while a Lines tab is in selection mode. The screens that act on the selection clear it. */
export const lineSelectionAtom = atom<LineSelection | undefined>(undefined);

/** Selects or unselects one line, and starts selection mode if it is off. */
export const toggleLineAtom = atom(null, (get, set, claimId: string, lineId: string) => {
  const selection = get(lineSelectionAtom);
  const lineIds = selection?.claimId === claimId ? selection.lineIds : [];
  set(lineSelectionAtom, {
    claimId,
    lineIds: lineIds.includes(lineId)
      ? lineIds.filter((id) => id !== lineId)
      : [...lineIds, lineId],
  });
});
