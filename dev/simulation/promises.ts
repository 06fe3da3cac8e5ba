import assert from 'node:assert/strict';
import {
  maxPageSize,
  type Activity,
  type AnswerOf,
  type Change,
  type EntityName,
} from '@deskhand/core';
import type { ApiClient, TestServer } from '../support';
import type { Deed } from './deeds';
import type { Phone } from './phone';

/** A deed that the app called saved. */
export type Saved = Deed & { key: string; phone: Phone };

const wasTaken = ({ phone, key }: Saved): boolean =>
  phone.network.taken.has(key);

const answerTo = ({
  phone,
  key,
}: Saved): Partial<AnswerOf<'moveApplication'>> =>
  phone.network.taken.get(key) ?? {};

/** What became of a saved deed, as far as its author can tell. */
export function fateOf(
  deed: Saved,
): 'applied' | 'overwritten' | 'refused' | 'lost' {
  const { phone, key } = deed;
  const { commands, conflicts } = phone.state.outbox;
  if (answerTo(deed).overwritten?.length) {
    return conflicts.some(conflict => conflict.key === key)
      ? 'overwritten'
      : 'lost';
  }
  if (wasTaken(deed) || phone.metTwin.has(key)) {
    return 'applied';
  }
  return phone.slidBack.has(key) ||
    commands.some(command => command.key === key)
    ? 'refused'
    : 'lost';
}

async function checkCache({
  client,
  state: { cache },
}: Phone): Promise<Change[]> {
  // A cursor ends in a version, so this one reads every record that the agency has had.
  const since = cache.cursor?.replace(/\d+$/, '0');
  const began = Number(cache.firstCursor?.match(/\d+$/));
  const { changes } = await client.call('getChanges', { query: { since } });
  const reached = Number(cache.cursor?.match(/\d+$/));
  for (const { type, id, version, record } of changes) {
    const held = cache[type as EntityName][id] ?? null;
    if (held || (version > began && version <= reached)) {
      assert.deepEqual(held, record, `A phone's ${type} is not the server's`);
    }
  }
  return changes;
}

function checkEdits(saved: Saved[], candidate: AnswerOf<'getCandidate'>): void {
  const edits = saved.flatMap(deed =>
    deed.route === 'updateCandidate' &&
    deed.request.params.id === candidate.id &&
    wasTaken(deed)
      ? deed.request.body
      : [],
  );
  assert.deepEqual(
    candidate,
    Object.assign({ ...candidate }, ...edits),
    'The edit made last did not win',
  );
}

function checkHistory(saved: Saved[], history: Activity[]): void {
  const idsOf = (kind: Activity['kind']): string[] =>
    history.filter(entry => entry.kind === kind).map(({ id }) => id);
  const moveIds = saved.flatMap(deed =>
    deed.route === 'moveApplication' &&
    answerTo(deed).application?.moveId === deed.request.body.moveId
      ? deed.request.body.moveId
      : [],
  );
  const notes = saved.filter(
    deed => deed.route === 'createNote' && wasTaken(deed),
  );
  assert.deepEqual(
    idsOf('stage_moved').sort(),
    moveIds.sort(),
    'A move was lost or doubled',
  );
  assert.equal(
    idsOf('note_added').length,
    notes.length,
    'A note was lost or doubled',
  );
}

function checkMail({ mailbox }: TestServer, saved: Saved[]): void {
  const countOf = (subject: string | undefined): number =>
    mailbox.messages.filter(mail => mail.subject === subject).length;
  for (const deed of saved) {
    if (deed.route === 'sendEmail') {
      assert.equal(
        countOf(deed.request.body?.subject),
        1,
        'A mail was lost or doubled',
      );
    }
  }
}

/** Restoring a candidate who was never deleted only reads them. */
async function readCandidate(
  client: ApiClient,
  id: string,
): Promise<[AnswerOf<'getCandidate'>, Activity[]]> {
  const candidate = await client.call('restoreCandidate', { params: { id } });
  const { items } = await client.call('getTimeline', {
    query: { recordType: 'candidate', recordId: id, limit: maxPageSize },
  });
  return [candidate, items];
}

export async function checkPromises(
  server: TestServer,
  phones: Phone[],
  saved: Saved[],
): Promise<void> {
  for (const deed of saved) {
    assert.notEqual(fateOf(deed), 'lost', `A saved ${deed.route} vanished`);
  }
  const [changes = []] = await Promise.all(phones.map(checkCache));
  const history: Activity[] = [];
  for (const { id } of changes.filter(({ type }) => type === 'candidate')) {
    const [candidate, entries] = await readCandidate(
      (phones[0] as Phone).client,
      id,
    );
    checkEdits(saved, candidate);
    history.push(...entries);
  }
  checkHistory(saved, history);
  checkMail(server, saved);
}
