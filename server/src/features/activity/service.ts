import {
  recordName,
  type Activity,
  type AnswerOf,
  type FeedFilter,
  type Page,
  type PageQuery,
  type QueryOf,
} from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { readPage } from '../../db/paging';
import type { Rows } from '../../db/tables';
import { findRecord, getRecord } from '../records/lookup';
import { countActivity } from './counts';
import { daysBefore, readPeriod } from './period';
import { activitiesIn, marksOf } from './queries';

/** Names are read, not stored, so that a purged person leaves none behind. */
async function withNames(
  db: AgencyDb,
  page: Page<Rows['activities']>,
): Promise<Page<Activity>> {
  const items: Activity[] = [];
  for (const entry of page.items) {
    const { recordType, recordId, jobId } = entry;
    const record =
      recordType && recordId
        ? await findRecord(db, recordType, recordId)
        : undefined;
    const job = jobId ? await db.find('jobs', jobId) : undefined;
    items.push({
      ...entry,
      recordName: record ? recordName(record) : null,
      jobTitle: job?.title ?? null,
    });
  }
  return { ...page, items };
}

export async function readFeed(
  db: AgencyDb,
  query: FeedFilter & PageQuery,
): Promise<Page<Activity>> {
  const { start, end } = readPeriod(query.from, query.to, db.agency.timeZone);
  // Given both the end and a cursor, SQLite seeks to the end and reads every earlier page again.
  const period = query.cursor ? { start } : { start, end };
  let entries = activitiesIn(db, period, query.recruiter).selectAll();
  if (query.tally) {
    entries = entries.where('tally', 'in', marksOf(query.tally));
  }
  return withNames(db, await readPage(entries, 'position', 'desc', query));
}

export async function listActivity(
  db: AgencyDb,
  query: QueryOf<'listActivity'>,
): Promise<AnswerOf<'listActivity'>> {
  const feed = await readFeed(db, query);
  const before = daysBefore(query.from, query.to);
  return {
    ...feed,
    ...(await countActivity(db, query)),
    previous: before ? await countActivity(db, { ...query, ...before }) : null,
  };
}

export async function getTimeline(
  db: AgencyDb,
  query: QueryOf<'getTimeline'>,
): Promise<Page<Activity> & { notes: Rows['notes'][] }> {
  const { recordType, jobId } = query;
  const { id: recordId } = await getRecord(db, recordType, query.recordId);
  // A job's timeline also holds what happened to the cards on its board.
  const about =
    recordType === 'job'
      ? { jobId: recordId }
      : { recordType, recordId, jobId };
  const entries = db
    .selectFrom('activities')
    .selectAll()
    .where(eb => eb.and(about));
  const page = await readPage(entries, 'position', 'desc', query);
  const noteIds = page.items.flatMap(({ detail }) => detail.noteId ?? []);
  return {
    ...(await withNames(db, page)),
    notes: await db.findMany('notes', noteIds),
  };
}
