import { fullName, type PageQuery, type TriggerLogEntry } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { readPage } from '../../db/paging';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import type { Result } from '../../http/handlers';

function statusOf(
  { outcome }: Rows['firings'],
  email: Rows['emails'] | undefined,
): TriggerLogEntry['status'] {
  if (!email) {
    return outcome === 'skipped' ? 'skipped' : 'cancelled';
  }
  if (email.status === 'queued') {
    return outcome === 'paused' ? 'paused' : 'held';
  }
  return email.status === 'failed' ? 'failed' : 'sent';
}

async function showFiring(
  db: AgencyDb,
  firing: Rows['firings'],
): Promise<TriggerLogEntry> {
  const email = await db.find('emails', firing.id);
  const candidate = await db.find('candidates', firing.candidateId);
  const job = await db.find('jobs', firing.jobId ?? '');
  return {
    ...firing,
    status: statusOf(firing, email),
    reason: email?.failure ?? firing.reason,
    candidateName: candidate ? fullName(candidate) : null,
    jobTitle: job?.title ?? null,
    threadId: email?.threadId ?? null,
  };
}

export async function listTriggerLog(
  db: AgencyDb,
  query: PageQuery,
): Promise<Result<'listTriggerLog'>> {
  const page = await readPage(
    db.selectFrom('firings').selectAll(),
    'position',
    'desc',
    query,
  );
  const items = await Promise.all(
    page.items.map(firing => showFiring(db, firing)),
  );
  return { ...page, items };
}

export async function purgeFirings(
  tx: WriteTx,
  candidateId: string,
): Promise<void> {
  for (const { id } of await tx.list('firings', { candidateId })) {
    await tx.remove('firings', id);
  }
}
