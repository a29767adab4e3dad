/** Where each of a row of parts begins, followed by where the last one ends. */
export function startOffsets(sizes: readonly number[]): number[] {
  const offsets = [0];
  for (let part = 0; part < sizes.length; part++) offsets.push(offsets[part] + sizes[part]);
  return offsets;
}

/** The index of the part that holds an offset; the first or last part for one outside them all. */
export function partAt(offsets: readonly number[], offset: number): number {
  let low = 0;
  let high = offsets.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (offsets[middle] <= offset) low = middle;
    else high = middle - 1;
  }
  return low;
}

export const isWholeBetween = (value: number, min: number, max: number) =>
  Number.isInteger(value) && value >= min && value <= max;
