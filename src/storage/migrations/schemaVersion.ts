/** One more than the number of entries in `MIGRATIONS`. */
export const CURRENT_SCHEMA_VERSION = 1;
