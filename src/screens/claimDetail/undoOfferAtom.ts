import { atom } from 'jotai/vanilla';

import type { CommandResult } from '../../state/commandResult';

export type UndoOffer = { message: string; undoAction: () => CommandResult<unknown> };

/** Set after a change that can be undone. Claim detail shows the offer until it is used or dismissed, or its tab is left. */
export const undoOfferAtom = atom<UndoOffer | undefined>(undefined);
