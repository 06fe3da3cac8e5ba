import { hash } from 'node:crypto';
import { writeHeaders } from '@deskhand/core';
import type { AgencyDb } from '../db/agencyDb';
import type { Work } from '../db/write';
import { invalid } from '../errors';

/** Names a request that may be sent again. */
export type Receipt = { id: string; requestHash: string };

const digest = (text: string): string =>
  hash('sha256', text, 'base64url').slice(0, 22);

export function receiptFor(
  userId: string,
  key: string,
  request: unknown,
): Receipt {
  return {
    id: digest(`${userId} ${key}`),
    // The key is not stored, so it keeps a password in the request from being guessed.
    requestHash: digest(JSON.stringify([key, request])),
  };
}

export async function findEarlierAnswer<Answer>(
  db: AgencyDb,
  receipt: Receipt,
): Promise<Answer | undefined> {
  const earlier = await db.find('receipts', receipt.id);
  if (earlier && earlier.requestHash !== receipt.requestHash) {
    throw invalid(
      writeHeaders.key,
      'This Idempotency-Key was used for another request.',
      'key_reused',
    );
  }
  return earlier && (JSON.parse(earlier.answer) as Answer);
}

/** Makes `work` happen once: a repeat gets the first answer. */
export function once<Answer>(
  receipt: Receipt | undefined,
  work: Work<Answer>,
): Work<Answer> {
  if (!receipt) {
    return work;
  }
  return async tx => {
    const earlier = await findEarlierAnswer<Answer>(tx, receipt);
    if (earlier) {
      return earlier;
    }
    const answer = await work(tx);
    await tx.insert('receipts', {
      ...receipt,
      answer: JSON.stringify(answer),
      createdAt: tx.now,
    });
    return answer;
  };
}
