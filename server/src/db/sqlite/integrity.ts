import { sql } from 'kysely';
import type { Unscoped } from '../database';

/** Runs `pragma quick_check`, and returns its first error message. */
export async function findIntegrityError(
  root: Unscoped,
): Promise<string | undefined> {
  const check = sql<{ quick_check: string }>`pragma quick_check(1)`;
  const result = await check.execute(root).then(
    ({ rows }) => rows[0]?.quick_check,
    (error: Error) => error.message,
  );
  return result === 'ok' ? undefined : result?.replaceAll('\n', ' ');
}
