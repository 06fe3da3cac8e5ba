import { fillPlaceholders, fullName, type BodyOf } from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { MemberRow } from '../../db/tables/accounts';
import type { WriteTx } from '../../db/writeTx';
import { notFound } from '../../errors';
import type { Result } from '../../http/handlers';
import { refreshThread } from '../inbox/threads';
import { queueEmail } from '../outgoing/queue';
import { findSurviving, getRecord } from '../records/lookup';
import { logSkip } from '../triggers/skips';
import { personalise } from '../triggers/personalise';

/** Queues one personalised email per candidate, and returns the skipped candidates with reasons. */
export async function emailCandidates(
  tx: WriteTx,
  sender: MemberRow,
  { candidateIds, jobId, subject, bodyText }: BodyOf<'emailCandidates'>,
): Promise<Result<'emailCandidates'>> {
  const job = jobId ? await getRecord(tx, 'job', jobId) : undefined;
  const result: Result<'emailCandidates'> = { queued: 0, skipped: [] };
  // Keyed by id, because two of `candidateIds` may have been merged.
  const candidatesById = new Map<string, Rows['candidates']>();
  for (const candidateId of candidateIds) {
    const candidate = await findSurviving(tx, 'candidates', candidateId);
    if (candidate && !candidate.deletedAt) {
      candidatesById.set(candidate.id, candidate);
    } else {
      const name = candidate ? fullName(candidate) : null;
      result.skipped.push({ candidateId, name, reason: 'Deleted' });
    }
  }
  if (candidatesById.size === 0) {
    throw notFound('These candidates are no longer available.');
  }

  for (const [candidateId, candidate] of candidatesById) {
    const templateContext = { sender, candidate, job };
    const personalised = await personalise(
      tx,
      { subject, body: bodyText },
      templateContext,
    );
    if ('reason' in personalised) {
      result.skipped.push({
        ...personalised,
        candidateId,
        name: fullName(candidate),
      });
      await logSkip(
        tx,
        { candidateId, jobId: job?.id ?? null },
        {
          ...personalised,
          subject: fillPlaceholders(subject, {
            ...templateContext,
            agency: tx.agency,
          }),
        },
      );
    } else {
      const { threadId } = await queueEmail(tx, personalised.mail);
      // Archived to keep up to 200 threads out of the inbox. A reply unarchives its thread.
      await refreshThread(tx, threadId, { archived: true });
      result.queued += 1;
    }
  }
  return result;
}
