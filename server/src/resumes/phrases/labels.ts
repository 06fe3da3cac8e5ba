import { keyOf, trimSeparators } from '../text';
import { labelPhrases, type LabelKind } from '../words/labels';

const maxLabelLength = 70;
/** A number, an email address or a count of years marks text as a value. */
const valuePattern = /\d\d|@|\d y/i;

const kindOfLabel = new Map(
  Object.entries(labelPhrases).flatMap(([kind, phrases]) =>
    [...phrases].map(phrase => [phrase, kind as LabelKind] as const),
  ),
);
const qualifier =
  /^(?:my|your|current|present|primary|personal|alternat\w+|day|daytime|evening|name of(?: the)?) /;
/** "Cellphone No.", "Email Add" */
const contactSuffix =
  /(?<=mail|phone|mobile|cell|gsm|whatsapp|skype|\bph) (?:nos?|numbers?|id|add|address)$/;

/** What this text announces, if it is nothing but a label. */
export function findLabelKind(text: string): LabelKind | undefined {
  if (text.length > maxLabelLength || valuePattern.test(text)) {
    return undefined;
  }
  const key = keyOf(text);
  return (
    kindOfLabel.get(key) ??
    kindOfLabel.get(key.replace(qualifier, '').replace(contactSuffix, ''))
  );
}

/** Reads "Label: value", where the label is a known one. */
export function splitLabel(
  text: string,
): { kind: LabelKind; value: string } | undefined {
  const end = text.slice(0, maxLabelLength).indexOf(':');
  const kind = end > 0 ? findLabelKind(text.slice(0, end)) : undefined;
  return kind && { kind, value: trimSeparators(text.slice(end)) };
}
