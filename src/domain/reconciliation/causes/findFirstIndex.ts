/**
 * Binary search: returns the first index below `count` that satisfies `isMatch`, or `count`.
 * `isMatch` must also hold for every index after one that satisfies it.
 */
export function findFirstIndex(count: number, isMatch: (index: number) => boolean): number {
  let low = 0;
  let high = count;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isMatch(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
