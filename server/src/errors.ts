import {
  ApiError,
  problemWith,
  validate,
  type FieldErrors,
} from '@deskhand/core';
import type { z } from 'zod';

const noLongerAvailable = 'This record is no longer available.';

export function notFound(message = noLongerAvailable): ApiError {
  return new ApiError(404, { code: 'not_found', message });
}

export function recordDeleted(message = noLongerAvailable): ApiError {
  return new ApiError(404, { code: 'record_deleted', message });
}

export function conflict(
  code: string,
  message: string,
  existingId?: string,
): ApiError {
  return new ApiError(409, { code, message, existingId });
}

export function invalid(
  field: string,
  message: string,
  code = 'invalid',
): ApiError {
  return new ApiError(422, { code, message, fields: { [field]: message } });
}

export function tooLarge(message: string): ApiError {
  return new ApiError(413, { code: 'too_large', message });
}

export function tooMany(
  code: string,
  message: string,
  retryAfterMs?: number,
): ApiError {
  return new ApiError(429, { code, message }, retryAfterMs);
}

/** Refuses the request if a rule from core found anything. */
export function refuseIfAny(errors: FieldErrors): void {
  if (Object.keys(errors).length > 0) {
    throw new ApiError(422, problemWith(errors));
  }
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const checked = validate(schema, input);
  if (!checked.ok) {
    throw new ApiError(422, problemWith(checked.fields));
  }
  return checked.value;
}
