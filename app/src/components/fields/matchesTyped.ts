/** Removes accents and converts `text` to lower case. */
export const normalizeText = (text: string): string =>
  text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** Whether every typed word occurs in the text, whatever its case and accents. */
export function matchesTyped(text: string, typed: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(typed)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}
