import { atom } from 'jotai/vanilla';

import { loadStatusAtom } from '../../state/load/loadStatusAtom';
import { metaAtom } from '../../state/records/recordAtoms';

/** Which screen the root route shows. */
export const rootViewAtom = atom((get) => {
  if (get(loadStatusAtom) !== 'ready') return 'recovery';
  return get(metaAtom).disclaimerAcceptedAt === undefined ? 'welcome' : 'home';
});
