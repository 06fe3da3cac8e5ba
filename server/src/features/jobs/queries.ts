import type { JobStatus, Page, PageQuery } from '@deskhand/core';
import type { SelectQueryBuilder } from 'kysely';
import type { AgencyDb } from '../../db/agencyDb';
import { readPage } from '../../db/paging';
import type { AgencySchema, Rows } from '../../db/tables';
import { notFound } from '../../errors';
import { getRecord } from '../records/lookup';

type Scope = { clientId?: string; ownerId?: string };

async function checkScope(
  db: AgencyDb,
  { clientId, ownerId }: Scope,
): Promise<void> {
  if (clientId) {
    await getRecord(db, 'client', clientId);
  }
  if (ownerId && !(await db.find('members', ownerId))) {
    throw notFound();
  }
}

function jobsIn(
  db: AgencyDb,
  { clientId, ownerId }: Scope,
): SelectQueryBuilder<AgencySchema, 'jobs', object> {
  return db
    .selectFrom('jobs')
    .where('deletedAt', 'is', null)
    .where(({ and }) => and({ clientId, ownerId }));
}

export async function listJobs(
  db: AgencyDb,
  { status, ...request }: Scope & PageQuery & { status?: JobStatus[] },
): Promise<Page<Rows['jobs']>> {
  await checkScope(db, request);
  const query = jobsIn(db, request).selectAll();
  return readPage(
    status ? query.where('status', 'in', status) : query,
    'createdAt',
    'desc',
    request,
  );
}

export async function countJobs(
  db: AgencyDb,
  scope: Scope,
): Promise<Partial<Record<JobStatus, number>>> {
  await checkScope(db, scope);
  const rows = await jobsIn(db, scope)
    .select(({ fn }) => ['status', fn.countAll().as('count')])
    .groupBy('status')
    .execute();
  return Object.fromEntries(rows.map(row => [row.status, Number(row.count)]));
}
