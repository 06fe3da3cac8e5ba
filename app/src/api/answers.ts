import { ApiError, errorAnswerSchema, type Problem } from '@deskhand/core';
import { i18n } from '../i18n';

export type RawAnswer = { status: number; body: unknown; retryAfter?: string };

/** Our server did not answer, so a write may or may not have landed. */
export class UnreachableError extends Error {
  constructor(timedOut = false) {
    super(i18n.t(timedOut ? 'sync.timedOut' : 'sync.unreachable'));
    this.name = 'UnreachableError';
  }
}

/** A proxy's error or a hotel's sign-in page is not an answer, whatever its status. */
export function readAnswer({
  status,
  body,
  retryAfter,
}: RawAnswer): object | ApiError | UnreachableError {
  if (status < 300 && typeof body === 'object' && body !== null) {
    return body;
  }
  const refusal = errorAnswerSchema.safeParse(body);
  return refusal.success
    ? new ApiError(
        status,
        refusal.data.error,
        Number(retryAfter) * 1000 || undefined,
      )
    : new UnreachableError();
}

/** What to tell the user about a failed call. */
export function problemOf(error: unknown): Problem {
  if (error instanceof ApiError) {
    return error.problem;
  }
  return error instanceof UnreachableError
    ? { code: 'unreachable', message: error.message }
    : { code: 'unexpected', message: i18n.t('sync.unexpected') };
}

/** Whether the same request may well succeed later. */
export function isServerFault(problem: Problem | undefined): boolean {
  return problem?.code === 'server_error';
}
