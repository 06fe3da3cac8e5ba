import * as z from 'zod';

export const errorAnswerSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    existingId: z.string().optional(),
  }),
});

export type Problem = z.infer<typeof errorAnswerSchema>['error'];

/** The sentence to show beside each field. Nested fields are keyed by path: `employments.0.title`. */
export type FieldErrors = Record<string, string>;

/** A refusal: the server throws it, and a caller gets it back from the answer. */
export class ApiError extends Error {
  readonly status: number;
  readonly problem: Problem;
  readonly retryAfterMs: number | undefined;

  constructor(status: number, problem: Problem, retryAfterMs?: number) {
    super(problem.message);
    this.name = 'ApiError';
    this.status = status;
    this.problem = problem;
    this.retryAfterMs = retryAfterMs;
  }
}

export function problemWith(fields: FieldErrors): Problem {
  const [message = ''] = Object.values(fields);
  return { code: 'invalid', message, fields };
}
