import assert from 'node:assert/strict';
import {
  maxPageSize,
  type Activity,
  type AnswerOf,
  type Change,
  type EntityName,
} from '@deskhand/core';
import type { ApiClient, TestServer } from '../support';
import type { UserAction } from './userActions';
import type { Phone } from './phone';

/** An action that the app reported as saved. */
export type SavedAction = UserAction & { key: string; phone: Phone };

const wasAccepted = ({ phone, key }: SavedAction): boolean =>
  phone.network.taken.has(key);

const getResponse = ({
  phone,
  key,
}: SavedAction): Partial<AnswerOf<'moveApplication'>> =>
  phone.network.taken.get(key) ?? {};

/** The outcome of `action`, as visible on the phone that queued it. */
export function getOutcome(
  action: SavedAction,
): 'applied' | 'overwritten' | 'refused' | 'lost' {
  const { phone, key } = action;
  const { commands, conflicts } = phone.state.outbox;
  if (getResponse(action).overwritten?.length) {
    return conflicts.some(conflict => conflict.key === key)
      ? 'overwritten'
      : 'lost';
  }
  if (wasAccepted(action) || phone.metTwin.has(key)) {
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
  const firstVersion = Number(cache.firstCursor?.match(/\d+$/));
  const { changes } = await client.call('getChanges', { query: { since } });
  const lastVersion = Number(cache.cursor?.match(/\d+$/));
  for (const { type, id, version, record } of changes) {
    const cached = cache[type as EntityName][id] ?? null;
    if (cached || (version > firstVersion && version <= lastVersion)) {
      assert.deepEqual(cached, record, `A phone's ${type} is not the server's`);
    }
  }
  return changes;
}

function checkEdits(
  saved: SavedAction[],
  candidate: AnswerOf<'getCandidate'>,
): void {
  const edits = saved.flatMap(action =>
    action.route === 'updateCandidate' &&
    action.request.params.id === candidate.id &&
    wasAccepted(action)
      ? action.request.body
      : [],
  );
  assert.deepEqual(
    candidate,
    Object.assign({ ...candidate }, ...edits),
    'The edit made last did not win',
  );
}

function checkHistory(saved: SavedAction[], history: Activity[]): void {
  const listIds = (kind: Activity['kind']): string[] =>
    history.filter(entry => entry.kind === kind).map(({ id }) => id);
  const moveIds = saved.flatMap(action =>
    action.route === 'moveApplication' &&
    getResponse(action).application?.moveId === action.request.body.moveId
      ? action.request.body.moveId
      : [],
  );
  const notes = saved.filter(
    action => action.route === 'createNote' && wasAccepted(action),
  );
  assert.deepEqual(
    listIds('stage_moved').sort(),
    moveIds.sort(),
    'A move was lost or doubled',
  );
  assert.equal(
    listIds('note_added').length,
    notes.length,
    'A note was lost or doubled',
  );
}

function checkMail({ mailbox }: TestServer, saved: SavedAction[]): void {
  const countMessages = (subject: string | undefined): number =>
    mailbox.messages.filter(mail => mail.subject === subject).length;
  for (const action of saved) {
    if (action.route === 'sendEmail') {
      assert.equal(
        countMessages(action.request.body?.subject),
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

export async function checkInvariants(
  server: TestServer,
  phones: Phone[],
  saved: SavedAction[],
): Promise<void> {
  for (const action of saved) {
    assert.notEqual(
      getOutcome(action),
      'lost',
      `A saved ${action.route} vanished`,
    );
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
