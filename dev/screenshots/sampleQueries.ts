export const FREE_QUERY = 'sample=free';
export const HOUSEHOLD_QUERY = 'sample=household&pro';
export const LONG_TEXT_QUERY = 'sample=longText&pro';
