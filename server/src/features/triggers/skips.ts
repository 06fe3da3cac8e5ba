import { findMailObstacle, type MailObstacle } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { logActivity } from '../records/activityLog';
import { findBounce } from '../inbox/bouncedAddresses';

const sentences: Record<MailObstacle, string> = {
  noEmail: 'No email address',
  doNotContact: 'Marked Do not contact',
  noReply: 'Their address is a no-reply address',
  bounced: 'Mail to their address has bounced',
};

export async function whyUnreachable(
  db: AgencyDb,
  candidate: Rows['candidates'],
): Promise<string | undefined> {
  const bounce = await findBounce(db, candidate.email ?? '');
  const obstacle = findMailObstacle(candidate, bounce !== undefined);
  return obstacle && sentences[obstacle];
}

/** Without it on the timeline, the recruiter would believe that the candidate was told. */
export async function logSkip(
  tx: WriteTx,
  { candidateId, jobId }: { candidateId: string; jobId: string | null },
  detail: { subject: string; reason: string },
): Promise<void> {
  await logActivity(tx, {
    kind: 'email_skipped',
    recordType: 'candidate',
    recordId: candidateId,
    jobId,
    detail,
  });
}
