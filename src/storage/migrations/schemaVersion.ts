import { MIGRATIONS } from './migrations';

export const CURRENT_SCHEMA_VERSION = MIGRATIONS.length + 1;
