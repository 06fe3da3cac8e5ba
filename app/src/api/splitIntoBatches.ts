export function splitIntoBatches(
  ids: readonly string[],
  size: number,
): string[][] {
  return Array.from({ length: Math.ceil(ids.length / size) }, (_, index) =>
    ids.slice(index * size, (index + 1) * size),
  );
}
