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

type CachedEntity = {
  entity: EntityName;
  id: string;
  version: number;
  jobId?: unknown;
  candidateId?: unknown;
  recordId?: unknown;
  threadId?: unknown;
};

/** Per entity type: the limit on entities that belong to no pinned record. */
const maxUnpinnedEntities = 300;
const maxTombstones = 1_000;

const compareNewestFirst = (a: CachedEntity, b: CachedEntity): number =>
  b.version - a.version;
const compareJobsFirst = (a: CachedEntity, b: CachedEntity): number =>
  Number(b.entity === 'job') - Number(a.entity === 'job');

/** Evicts the oldest entities. Those viewed, in `onScreen` or referenced by a command are pinned. */
export function trimCache(
  { cache, outbox }: RootState,
  onScreen: Iterable<string>,
): CacheState {
  const commandRecordIds = new Set(
    [...outbox.commands, ...outbox.conflicts].flatMap(idsNamedBy),
  );
  const pinnedIds = new Set<unknown>([
    ...cache.viewed,
    ...onScreen,
    ...Object.keys(cache.member),
    ...commandRecordIds,
  ]);
  const isEvictable = (entity: CachedEntity): boolean =>
    ![
      entity.id,
      entity.jobId,
      entity.candidateId,
      entity.recordId,
      entity.threadId,
    ].some(id => pinnedIds.has(id));
  Object.values(cache.thread)
    .filter(thread => recordsConcerned(thread).some(id => pinnedIds.has(id)))
    .forEach(thread => pinnedIds.add(thread.id));
  Object.values(cache.email)
    .filter(email => !isEvictable(email))
    .forEach(email => email.attachmentIds.forEach(id => pinnedIds.add(id)));
  const listCached = (name: EntityName): CachedEntity[] =>
    Object.values(cache[name]);

  // A pinned application retains its job, but not that job's other applications.
  const referencedJobIds = new Set(
    listCached('application')
      .filter(card => !isEvictable(card))
      .map(({ jobId }) => jobId),
  );
  const records = recordTypes.flatMap(listCached);
  const evictableRecords = records
    .filter(record => isEvictable(record) && !referencedJobIds.has(record.id))
    .sort((a, b) => compareJobsFirst(a, b) || compareNewestFirst(a, b));
  const remainingCapacity = Math.max(
    maxCachedRecords - (records.length - evictableRecords.length),
    0,
  );
  const otherEntityNames = entityNames.filter(
    name => !recordTypes.some(type => type === name),
  );
  const evicted = [
    ...evictableRecords.slice(remainingCapacity),
    ...otherEntityNames.flatMap(name =>
      listCached(name)
        .filter(isEvictable)
        .sort(compareNewestFirst)
        .slice(maxUnpinnedEntities),
    ),
  ];

  return createNextState(cache, trimmed => {
    evicted.forEach(({ entity, id }) => delete trimmed[entity][id]);
    Object.entries(cache.resumes)
      .filter(
        ([id, { fileId }]) =>
          !pinnedIds.has(id) || cache.candidate[id]?.resumeFileId !== fileId,
      )
      .forEach(([id]) => delete trimmed.resumes[id]);
    Object.keys(cache.deletedNames)
      .filter(id => !commandRecordIds.has(id))
      .forEach(id => delete trimmed.deletedNames[id]);
    Object.keys(cache.tombstones)
      .slice(0, -maxTombstones)
      .forEach(key => delete trimmed.tombstones[key]);
  });
}
