/**
 * Documents as ascending offsets from their agency's first id. They stay in a
 * sorted array because filling a Set with 100,000 takes longer than the search.
 */
export type Offsets = number[];

export function includes(offsets: Offsets, offset: number): boolean {
  let low = 0;
  let high = offsets.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((offsets[middle] ?? Infinity) < offset) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return offsets[low] === offset;
}

export function withoutSubset(offsets: Offsets, subset: Offsets): Offsets {
  let next = 0;
  return offsets.filter(offset => {
    const isInSubset = offset === subset[next];
    next += Number(isInSubset);
    return !isInSubset;
  });
}
