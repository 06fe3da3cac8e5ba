import { applicationSchema } from '@deskhand/core';
import { LRUCache } from 'lru-cache';
import { minuteMs } from '../../clock';
import type { AgencyDb } from '../../db/agencyDb';
import { listCardsChangedSince } from '../../db/changedCards';
import { getRecord } from '../records/lookup';

/** Each card's JSON by its id, and the whole answer, as of the agency's `version`. */
type Board = {
  version: number;
  cards: ReadonlyMap<string, Buffer>;
  answer: Buffer;
};

const opening = Buffer.from('{"items":[');
const closing = Buffer.from(']}');
const unread: Board = {
  version: -1,
  cards: new Map(),
  answer: Buffer.concat([opening, closing]),
};

// Each read is checked against the database, so nothing has to tell this cache of a write.
const boards = new LRUCache<string, Board>({
  maxSize: 16 * 1024 * 1024,
  sizeCalculation: ({ answer }) => answer.length,
  ttl: 10 * minuteMs,
  ttlAutopurge: true,
});

async function catchUp(
  db: AgencyDb,
  jobId: string,
  board: Board,
): Promise<Board> {
  const { version } = db.agency;
  const changed = await listCardsChangedSince(db, jobId, board.version);
  if (changed.length === 0) {
    return { ...board, version };
  }
  const cards = new Map(board.cards);
  for (const card of changed) {
    if (card.deletedAt) {
      cards.delete(card.id);
    } else {
      cards.set(
        card.id,
        Buffer.from(`,${JSON.stringify(applicationSchema.parse(card))}`),
      );
    }
  }
  // Each card carries the comma before it, which the first one sheds.
  const items = [...cards.values()].map((json, index) =>
    index === 0 ? json.subarray(1) : json,
  );
  return {
    version,
    cards,
    answer: Buffer.concat([opening, ...items, closing]),
  };
}

/** A job's pipeline as JSON. Turning rows into JSON is most of the work, so only changed cards are done again. */
export async function readBoard(db: AgencyDb, jobId: string): Promise<Buffer> {
  const { stageCounts } = await getRecord(db, 'job', jobId);
  const key = `${db.agency.id} ${db.agency.epoch} ${jobId}`;
  let board = boards.get(key) ?? unread;
  if (board.version !== db.agency.version) {
    board = await catchUp(db, jobId, board);
    // A removed card leaves no row to find, but the job's counts give it away.
    if (
      board.cards.size !==
      Object.values(stageCounts).reduce((sum, count) => sum + count, 0)
    ) {
      board = await catchUp(db, jobId, unread);
    }
    boards.set(key, board);
  }
  return board.answer;
}
