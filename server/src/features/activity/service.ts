import {
  recordName,
  recordTypes,
  type Activity,
  type ActivityTotals,
  type AnswerOf,
  type FeedFilter,
  type Page,
  type PageQuery,
  type QueryOf,
  type RecordType,
} from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { readPage } from '../../db/paging';
import { readOffThread } from '../../db/readerPool';
import type { Rows } from '../../db/tables';
import { getRecord, tableOf } from '../records/lookup';
import { countActivity } from './counts';
import { daysBefore, readPeriod } from './period';
import { activitiesIn, marksOf } from './queries';

/** Returns the name of each record of `type` among `ids`, by id. */
async function readRecordNames(
  db: AgencyDb,
  type: RecordType,
  ids: (string | null)[],
): Promise<Map<string | null, string>> {
  const distinctIds = new Set(ids.filter(id => id !== null));
  const records = await db.findMany(tableOf(type), distinctIds);
  return new Map(records.map(record => [record.id, recordName(record)]));
}

/** Activity rows store no names, so that purging a record removes its name everywhere. */
async function addRecordNames(
  db: AgencyDb,
  page: Page<Rows['activities']>,
): Promise<Page<Activity>> {
  const namesByType = new Map<RecordType | null, Map<string | null, string>>();
  for (const type of recordTypes) {
    const recordIds = page.items
      .filter(entry => entry.recordType === type)
      .map(entry => entry.recordId);
    namesByType.set(type, await readRecordNames(db, type, recordIds));
  }
  const jobIds = page.items.map(entry => entry.jobId);
  const jobTitles = await readRecordNames(db, 'job', jobIds);
  const items = page.items.map(entry => ({
    ...entry,
    recordName: namesByType.get(entry.recordType)?.get(entry.recordId) ?? null,
    jobTitle: jobTitles.get(entry.jobId) ?? null,
  }));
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
  return addRecordNames(db, await readPage(entries, 'position', 'desc', query));
}

export function getActivityTotals(
  db: AgencyDb,
  filter: FeedFilter,
): Promise<ActivityTotals> {
  return readOffThread(db, 'activityTotals', countActivity, filter);
}

export async function listActivity(
  db: AgencyDb,
  query: QueryOf<'listActivity'>,
): Promise<AnswerOf<'listActivity'>> {
  const previousPeriod = daysBefore(query.from, query.to);
  const feed = await readFeed(db, query);
  const [totals, previous] = await Promise.all([
    getActivityTotals(db, query),
    previousPeriod
      ? getActivityTotals(db, { ...query, ...previousPeriod })
      : null,
  ]);
  return { ...feed, ...totals, previous };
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
    ...(await addRecordNames(db, page)),
    notes: await db.findMany('notes', noteIds),
  };
}
