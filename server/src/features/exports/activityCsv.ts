import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  maxPageSize,
  tallies,
  type FeedFilter,
  type Tally,
} from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { notFound } from '../../errors';
import type { Download, MemberContext } from '../../http/handlers';
import { csvMime, csvStream } from '../../sheets/csv';
import { readPeriod } from '../activity/period';
import { getActivityTotals, readFeed } from '../activity/service';
import { logExport } from './logExport';

type NameOf = (memberId: string | null) => string;
type Pages = AsyncGenerator<string[][]>;

const tallyHeadings: Record<Tally, string> = {
  emailsSent: 'Emails sent',
  candidatesAdded: 'Candidates added',
  stageMoves: 'Stage moves',
  notes: 'Notes',
  calls: 'Calls',
  resumesSent: 'Resumes sent',
  placements: 'Placements',
};

async function* countPages(
  db: AgencyDb,
  filter: FeedFilter,
  nameOf: NameOf,
): Pages {
  const { counts } = await getActivityTotals(db, filter);
  yield counts.map(row => [
    nameOf(row.memberId),
    ...tallies.map(tally => String(row[tally])),
  ]);
}

async function* entryPages(
  db: AgencyDb,
  filter: FeedFilter,
  nameOf: NameOf,
): Pages {
  // Swedish writes 2027-03-09 14:05, which spreadsheets everywhere read as a time.
  const localTime = new Intl.DateTimeFormat('sv-SE', {
    dateStyle: 'short',
    timeStyle: 'short',
    timeZone: db.agency.timeZone,
  });
  let cursor: string | undefined;
  do {
    const page = await readFeed(db, { ...filter, cursor, limit: maxPageSize });
    yield page.items.map(entry => [
      localTime.format(new Date(entry.at)),
      nameOf(entry.memberId),
      entry.kind.replaceAll('_', ' '),
      ...[
        entry.recordType,
        entry.recordName,
        entry.jobTitle,
        entry.detail.stageName,
      ].map(text => text ?? ''),
    ]);
    cursor = page.nextCursor ?? undefined;
    await nextTurn();
  } while (cursor);
}

const sheets = {
  activity: {
    headings: [
      'Time',
      'Recruiter',
      'Activity',
      'Record type',
      'Record',
      'Job',
      'Stage',
    ],
    pages: entryPages,
  },
  'activity-counts': {
    headings: ['Recruiter', ...tallies.map(tally => tallyHeadings[tally])],
    pages: countPages,
  },
};

export async function exportActivity(
  context: MemberContext<Download> & { query: FeedFilter },
  sheet: keyof typeof sheets,
): Promise<Download> {
  const { db, query } = context;
  const names = new Map(
    (await db.list('members')).map(({ id, name }) => [id, name]),
  );
  // A refusal has to come before the download starts.
  readPeriod(query.from, query.to, db.agency.timeZone);
  if (query.recruiter && !names.has(query.recruiter)) {
    throw notFound();
  }
  await logExport(context, { detail: { records: 'activity' } });
  const { headings, pages } = sheets[sheet];
  const nameOf: NameOf = id => (id ? names.get(id) || 'Former member' : '');
  return {
    name: `${sheet}.csv`,
    mime: csvMime,
    content: csvStream(headings, pages(db, query, nameOf)),
  };
}
