import { hash, randomInt, randomUUID } from 'node:crypto';
import { signInCodeLength, type ApiError } from '@deskhand/core';
import type { Backend } from '../../backend';
import { dayMs, hourMs, minuteMs, timeAfter } from '../../clock';
import type { Unscoped } from '../../db/database';
import { writeForAddress } from '../../db/locks';
import type { AccountRows } from '../../db/tables/accounts';
import { invalid, tooMany } from '../../errors';

export const codeLifeMinutes = 10;
const codesPerHour = 5;
const triesPerCode = 5;
const wrongTriesPerDay = 20;

export type IssuedCode = { id: string; email: string; code: string };

const hashCode = (id: string, code: string): string =>
  hash('sha256', `${id} ${code}`);

function listCodesSince(
  db: Unscoped,
  email: string,
  since: string,
): Promise<AccountRows['signInCodes'][]> {
  return db
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .where('createdAt', '>', since)
    .orderBy('createdAt')
    .execute();
}

/** Makes the address's one valid code. */
export async function issueCode(
  { database, clock }: Backend,
  email: string,
): Promise<IssuedCode> {
  const now = clock.now();
  await database.root
    .deleteFrom('signInCodes')
    .where('createdAt', '<', timeAfter(now, -dayMs))
    .execute();
  return writeForAddress(database, email, async trx => {
    const recent = await listCodesSince(trx, email, timeAfter(now, -hourMs));
    if (recent[0] && recent.length >= codesPerHour) {
      const waitMs = Date.parse(recent[0].createdAt) + hourMs - now.getTime();
      throw tooMany(
        'too_many_codes',
        'Too many codes were sent to this address. Try again in an hour.',
        waitMs,
      );
    }
    await trx
      .updateTable('signInCodes')
      .set({ codeHash: null })
      .where('email', '=', email)
      .execute();
    const id = randomUUID();
    const code = String(randomInt(10 ** signInCodeLength)).padStart(
      signInCodeLength,
      '0',
    );
    await trx
      .insertInto('signInCodes')
      .values({
        id,
        email,
        codeHash: hashCode(id, code),
        wrongTries: 0,
        createdAt: now.toISOString(),
      })
      .execute();
    return { id, email, code };
  });
}

/** A code that never left does not use up the address's hourly allowance. */
export async function withdrawCode(
  { database }: Backend,
  { id, email }: IssuedCode,
): Promise<void> {
  await database.root
    .deleteFrom('signInCodes')
    .where(eb => eb.and({ email, id, wrongTries: 0 }))
    .execute();
}

async function tryCode(
  trx: Unscoped,
  now: Date,
  email: string,
  typed: string,
): Promise<ApiError | undefined> {
  const codes = await listCodesSince(trx, email, timeAfter(now, -dayMs));
  if (
    codes.reduce((sum, code) => sum + code.wrongTries, 0) >= wrongTriesPerDay
  ) {
    return tooMany(
      'locked_for_today',
      'Too many tries today. Try again tomorrow.',
    );
  }
  const wrong = invalid(
    'code',
    'That code is wrong or has expired.',
    'wrong_code',
  );
  const validSince = timeAfter(now, -codeLifeMinutes * minuteMs);
  const current = codes.find(
    code => code.codeHash && code.createdAt > validSince,
  );
  if (!current) {
    return wrong;
  }
  if (current.wrongTries >= triesPerCode) {
    return tooMany('too_many_tries', 'Too many tries. Send a new code.');
  }
  const matches =
    current.codeHash === hashCode(current.id, typed.replace(/[\s-]/g, ''));
  await trx
    .updateTable('signInCodes')
    .set(matches ? { codeHash: null } : { wrongTries: current.wrongTries + 1 })
    .where(eb => eb.and({ email, id: current.id }))
    .execute();
  return matches ? undefined : wrong;
}

export async function redeemCode(
  { database, clock }: Backend,
  email: string,
  typed: string,
): Promise<void> {
  // Thrown after the commit, because a rollback would erase the wrong try.
  const refusal = await writeForAddress(database, email, trx =>
    tryCode(trx, clock.now(), email, typed),
  );
  if (refusal) {
    throw refusal;
  }
}
