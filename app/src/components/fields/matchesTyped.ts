const fold = (text: string): string =>
  text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** Whether every typed word occurs in the text, whatever its case and accents. */
export function matchesTyped(text: string, typed: string): boolean {
  const folded = fold(text);
  return fold(typed)
    .split(/\s+/)
    .every(word => folded.includes(word));
}
