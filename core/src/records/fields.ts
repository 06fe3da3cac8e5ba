import * as z from 'zod';

/** The length of a name, title or other one-line value. */
export const maxLineLength = 200;

type Text = z.ZodType<string, string>;
type OptionalText = z.ZodType<string | null, string | null>;

/** One line: pasted line breaks and control characters become spaces. */
export function line(
  maxLength = maxLineLength,
  whenMissing?: string,
): z.ZodString {
  return z
    .string({ error: issue => (issue.input == null ? whenMissing : undefined) })
    .overwrite(text => text.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .max(maxLength, { abort: true });
}

export function requiredLine(message: string, maxLength?: number): z.ZodString {
  return line(maxLength, message).min(1, message);
}

export function paragraphs(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(text =>
      text
        .replace(/\r\n?/g, '\n')
        .replace(/[^\P{Cc}\n\t]/gu, ' ')
        .trim(),
    )
    .max(maxLength);
}

/** Blank text means the same as `null`: the field is cleared. */
export function orBlank(text: Text): OptionalText {
  return z
    .string()
    .nullable()
    .transform(typed => typed?.trim() || null)
    .pipe(text.nullable());
}

/** For a field that is stored as `''` when empty: `null` clears it. */
export function clearableText(text: Text): z.ZodType<string, string | null> {
  return text.nullable().transform(value => value ?? '');
}

/** Without blanks, and without repeats in another letter case. */
export function distinct(values: readonly string[]): string[] {
  const seen = new Set(['']);
  return values.filter(value => {
    const key = value.toLowerCase();
    return !seen.has(key) && seen.add(key);
  });
}

export function textList(
  item: Text,
  maxEntries: number,
): z.ZodType<string[], string[] | null> {
  return z
    .array(item)
    .max(maxEntries)
    .nullable()
    .transform(values => distinct(values ?? []));
}

// Letters of any script are fine; what could end an address in a mail header is not.
const emailPattern =
  /^[^\s@<>()[\],;:"\\]+@[\p{L}\p{M}\p{N}_-]+(\.[\p{L}\p{M}\p{N}_-]+)+$/u;

export const emailField = line(254, 'Enter a valid email').regex(
  emailPattern,
  'Enter a valid email',
);

export const phoneField = line(60).regex(
  /\p{Nd}/u,
  'Enter a phone number with digits',
);

export const currencyField = line()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Use a three-letter currency, such as GBP');

export const dayField = z.iso.date('Enter a date as YYYY-MM-DD');

export function idField(message = "This id isn't valid"): z.ZodGUID {
  return z.guid(message).overwrite(id => id.toLowerCase());
}
