import { atom, createStore } from 'jotai/vanilla';

import type { ConfirmationRequest } from '../../src/services/dialogs';

/** Holds what the phone's system would: the text size setting and the open dialog and toast. */
export const previewStore = createStore();

export const fontScaleAtom = atom(1);

export const openDialogAtom = atom<
  { request: ConfirmationRequest; resolve: (isConfirmed: boolean) => void } | undefined
>(undefined);

export const toastAtom = atom<{ title: string; isError: boolean } | undefined>(undefined);
