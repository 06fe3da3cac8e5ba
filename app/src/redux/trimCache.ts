import {
  entityNames,
  recordsConcerned,
  recordTypes,
  type EntityName,
} from '@deskhand/core';
import { createNextState } from '@reduxjs/toolkit';
import { idsNamedBy } from './commands/order';
import { maxCachedRecords, type CacheState } from './slice/cacheSlice';
import type { RootState } from './store';

type Held = {
  entity: EntityName;
  id: string;
  version: number;
  jobId?: unknown;
  candidateId?: unknown;
  recordId?: unknown;
  threadId?: unknown;
};

/** Of the cards, notes and the like that belong to no viewed record, this many of each kind stay. */
const spareEntities = 300;
const maxTombstones = 1_000;

const newestFirst = (a: Held, b: Held): number => b.version - a.version;
const jobsFirst = (a: Held, b: Held): number =>
  Number(b.entity === 'job') - Number(a.entity === 'job');

/** The cache without what is neither viewed, on screen, named by a command nor among the newest. */
export function trimCache(
  { cache, outbox }: RootState,
  onScreen: Iterable<string>,
): CacheState {
  const needed = new Set<unknown>([
    ...cache.viewed,
    ...onScreen,
    ...Object.keys(cache.member),
    ...[...outbox.commands, ...outbox.conflicts].flatMap(idsNamedBy),
  ]);
  const isSpare = (held: Held): boolean =>
    ![held.id, held.jobId, held.candidateId, held.recordId, held.threadId].some(
      id => needed.has(id),
    );
  Object.values(cache.thread)
    .filter(thread => recordsConcerned(thread).some(id => needed.has(id)))
    .forEach(thread => needed.add(thread.id));
  Object.values(cache.email)
    .filter(email => !isSpare(email))
    .forEach(email => email.attachmentIds.forEach(id => needed.add(id)));
  const heldAs = (name: EntityName): Held[] => Object.values(cache[name]);

  const records = recordTypes.flatMap(heldAs);
  const spareRecords = records
    .filter(isSpare)
    .sort((a, b) => jobsFirst(a, b) || newestFirst(a, b));
  const placesLeft = Math.max(
    maxCachedRecords - (records.length - spareRecords.length),
    0,
  );
  const others = entityNames.filter(
    name => !recordTypes.some(type => type === name),
  );
  const evicted = [
    ...spareRecords.slice(placesLeft),
    ...others.flatMap(name =>
      heldAs(name).filter(isSpare).sort(newestFirst).slice(spareEntities),
    ),
  ];

  return createNextState(cache, trimmed => {
    evicted.forEach(({ entity, id }) => delete trimmed[entity][id]);
    Object.keys(cache.tombstones)
      .slice(0, -maxTombstones)
      .forEach(grave => delete trimmed.tombstones[grave]);
  });
}
