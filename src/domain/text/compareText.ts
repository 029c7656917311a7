/** Compares by code unit, which orders calendar dates and instants chronologically. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
