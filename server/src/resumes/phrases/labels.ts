import { keyOf, trimSeparators } from '../text';
import { labelPhrases, type LabelKind } from '../words/labels';

const longestLabel = 70;

const kindOfLabel = new Map(
  Object.entries(labelPhrases).flatMap(([kind, phrases]) =>
    [...phrases].map(phrase => [phrase, kind as LabelKind] as const),
  ),
);

/** What this text announces, if it is nothing but a label. */
export function findLabelKind(text: string): LabelKind | undefined {
  return text.length > longestLabel || /\d\d|@/.test(text)
    ? undefined
    : kindOfLabel.get(keyOf(text));
}

/** Reads "Label: value", where the label is a known one. */
export function splitLabel(
  text: string,
): { kind: LabelKind; value: string } | undefined {
  const end = text.slice(0, longestLabel).indexOf(':');
  const kind = end > 0 ? findLabelKind(text.slice(0, end)) : undefined;
  return kind && { kind, value: trimSeparators(text.slice(end)) };
}
