import type { UnvalidatedData } from '../validation/validateData';

/** Converts data to the next schema version. It does not mutate `data`, which can be damaged. */
export type Migration = (data: UnvalidatedData) => UnvalidatedData;

/** The entry at index `n` converts schema `n + 1` to schema `n + 2`. */
export const MIGRATIONS: readonly Migration[] = [];
