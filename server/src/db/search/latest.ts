import type { RecordType } from '@deskhand/core';
import type { AgencyDb } from '../agencyDb';
import { engineOf, readValue, run } from '../statement';
import { docIdRange } from './docIds';
import type { RecordKey } from './indexWriter';
import { includes, type Offsets } from './offsets';

/** A place in the order of latest activity. `offset` settles ties. */
export type Position = { lastActivityMs: number; offset: number };
export type Listed = RecordKey & Position;
export type Window = { after?: Position; limit: number };

const TOP: Position = { lastActivityMs: Number.MAX_SAFE_INTEGER, offset: 0 };
/** Beyond this, walking the activity index beats looking up every match. */
const MOST_TO_SORT = 1500;
const FIRST_STRIDE = 500;

const COLUMNS =
  'type, "recordId" as id, "lastActivityMs", "docId" - ? as "offset"';
const LATEST_AFTER = `("lastActivityMs", "docId") < (?, ?)
  order by "lastActivityMs" desc, "docId" desc limit ?`;

function windowValues(
  first: bigint,
  { after = TOP, limit }: Window,
): unknown[] {
  return [after.lastActivityMs, first + BigInt(after.offset), limit];
}

/** Goes down the activity index in doubling strides until a page of the offsets has turned up. */
async function walkActivity(
  db: AgencyDb,
  offsets: Offsets,
  { after, limit }: Window,
): Promise<number[]> {
  const { first } = docIdRange(db.agency.number);
  let found: number[] = [];
  for (
    let walked = 0, stride = FIRST_STRIDE;
    found.length < limit;
    walked += stride, stride *= 2
  ) {
    const passed: number[] = JSON.parse(
      await readValue(
        db,
        engineOf(db).search.gatherInOrder(
          `select "docId" from "searchDocs" where "agencyNumber" = ? and ${LATEST_AFTER} offset ?`,
        ),
        [
          first,
          db.agency.number,
          ...windowValues(first, { after, limit: stride }),
          walked,
        ],
      ),
    );
    found = found.concat(passed.filter(offset => includes(offsets, offset)));
    if (passed.length < stride) {
      break;
    }
  }
  return found.slice(0, limit);
}

/** The most recently active of some documents. */
export async function listLatestOf(
  db: AgencyDb,
  offsets: Offsets,
  window: Window,
): Promise<Listed[]> {
  const { first } = docIdRange(db.agency.number);
  const shortlist =
    offsets.length > Math.max(MOST_TO_SORT, window.limit)
      ? await walkActivity(db, offsets, window)
      : offsets;
  return run(
    db,
    `select ${COLUMNS} from ${engineOf(db).search.docsAtOffsets} and ${LATEST_AFTER}`,
    [first, first, JSON.stringify(shortlist), ...windowValues(first, window)],
  );
}

/** The most recently active of all an agency's records, or of one type. */
export function listLatest(
  db: AgencyDb,
  type: RecordType | undefined,
  window: Window,
): Promise<Listed[]> {
  const { first } = docIdRange(db.agency.number);
  const range = docIdRange(db.agency.number, type);
  return run(
    db,
    `select ${COLUMNS} from ${engineOf(db).search.docsByActivity}
     where "agencyNumber" = ? and +"docId" between ? and ? and ${LATEST_AFTER}`,
    [
      first,
      db.agency.number,
      range.first,
      range.last,
      ...windowValues(first, window),
    ],
  );
}
