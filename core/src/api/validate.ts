import type { z } from 'zod';
import type { FieldErrors } from './errors';

export type Validated<Value> =
  { ok: true; value: Value } | { ok: false; fields: FieldErrors };

const expectations: Record<string, string> = {
  string: 'Enter this as text',
  number: 'Enter a number',
  int: 'Enter a whole number',
  boolean: 'Choose yes or no',
  array: 'Send this as a list',
  object: 'Send this as a JSON object',
};

/** Words for the problems that a schema has no sentence of its own for. */
function plainSentence(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      return issue.input == null
        ? 'This is required'
        : (expectations[issue.expected] ?? "This isn't valid");
    case 'too_big':
      return issue.origin === 'string'
        ? `Keep this to ${issue.maximum} characters`
        : issue.origin === 'array'
          ? `Keep this to ${issue.maximum} entries`
          : `Enter ${issue.maximum} or less`;
    case 'too_small':
      return issue.origin === 'string' || issue.origin === 'array'
        ? 'This is required'
        : `Enter ${issue.minimum} or more`;
    case 'invalid_value':
      return `Choose one of: ${issue.values.join(', ')}`;
    default:
      return "This isn't valid";
  }
}

/** Checks input the same way, and in the same words, on the phone and on the server. */
export function validate<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): Validated<z.output<Schema>> {
  const result = schema.safeParse(input, { error: plainSentence });
  if (result.success) {
    return { ok: true, value: result.data };
  }
  const fields: FieldErrors = {};
  for (const { path, message } of result.error.issues.slice(0, 50)) {
    fields[path.join('.') || 'request'] ??= message;
  }
  return { ok: false, fields };
}

/** What is wrong with the input, which is nothing if it is valid. */
export function errorsIn(schema: z.ZodType, input: unknown): FieldErrors {
  const checked = validate(schema, input);
  return checked.ok ? {} : checked.fields;
}
