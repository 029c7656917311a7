import { type Atom, atom } from 'jotai/vanilla';

import type { CollectionName, RecordTypes } from '../../domain/records/collections';
import { type CommandFailure, requirePro } from '../commandResult';
import { collectionsAtom } from '../records/recordAtoms';
import type { Transaction } from '../transaction/transaction';
import { isProAtom } from './entitlementAtom';

export type FreeLimit = 'additionalPet' | 'additionalPolicy' | 'additionalSentClaim';

type ListRecords = <Name extends CollectionName>(name: Name) => RecordTypes[Name][];

/** The free tier allows one pet, one policy and one claim that is not a draft. */
function isFreeLimitReached(limit: FreeLimit, listRecords: ListRecords): boolean {
  switch (limit) {
    case 'additionalPet':
      return listRecords('pets').length > 0;
    case 'additionalPolicy':
      return listRecords('policies').length > 0;
    case 'additionalSentClaim':
      return listRecords('claims').some((claim) => claim.status !== 'draft');
  }
}

/** Returns the failure when one more record of this kind needs Pro. Call it before staging the record. */
export function checkFreeLimit(
  transaction: Transaction,
  limit: FreeLimit,
): CommandFailure | undefined {
  if (transaction.isPro || !isFreeLimitReached(limit, transaction.listRecords)) return undefined;
  return requirePro(limit);
}

function createLimitAtom(limit: FreeLimit): Atom<boolean> {
  return atom(
    (get) =>
      !get(isProAtom) &&
      isFreeLimitReached(limit, (name) => Object.values(get(collectionsAtom)[name])),
  );
}

const LIMIT_ATOMS: Record<FreeLimit, Atom<boolean>> = {
  additionalPet: createLimitAtom('additionalPet'),
  additionalPolicy: createLimitAtom('additionalPolicy'),
  additionalSentClaim: createLimitAtom('additionalSentClaim'),
};

/** True when one more record of this kind needs Pro. */
export function isFreeLimitReachedAtom(limit: FreeLimit): Atom<boolean> {
  return LIMIT_ATOMS[limit];
}
