import {
  entityNames,
  isEntityName,
  recordName,
  recordTypes,
  type Agency,
  type AnswerOf,
  type Change,
  type Entities,
  type EntityName,
} from '@deskhand/core';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

export const maxCachedRecords = 500;

export type Records = { [Name in EntityName]: Record<string, Entities[Name]> };

/** The first page of Activity as it was last loaded, and the filter that it was loaded with. */
type ActivityLoad = {
  filterKey: string;
  at: number;
  page: AnswerOf<'listActivity'>;
};

const viewedTypes = [...recordTypes, 'thread'] as const;

export type Viewed = { type: (typeof viewedTypes)[number]; id: string };

/** `packedWords` is `text` tokenized for offline search. */
export type CachedResume = {
  fileId: string;
  text: string;
  packedWords: string;
};

/** Only what the server said. What the user did since is in the outbox. */
export type CacheState = Records & {
  /** The change feed's position that everything here is up to date with. */
  cursor: string | null;
  /** The position at which this cache began. The feed tells it of nothing earlier. */
  firstCursor: string | null;
  /** The version at which a record went, so that a slow answer cannot bring it back. */
  tombstones: Record<string, number>;
  /** Keyed by record id, and retained only while a command references the deleted record. */
  deletedNames: Record<string, string>;
  /** Ids of the records opened or edited, latest first. */
  viewed: string[];
  /** Viewed records whose notes, applications and threads are not fetched yet. */
  prefetchQueue: Viewed[];
  /** Keyed by candidate id. */
  resumes: Record<string, CachedResume>;
  recentSearches: string[];
  lastActivity: ActivityLoad | null;
};

const emptyCache = {
  ...Object.fromEntries(entityNames.map(name => [name, {}])),
  cursor: null,
  firstCursor: null,
  tombstones: {},
  deletedNames: {},
  viewed: [],
  prefetchQueue: [],
  resumes: {},
  recentSearches: [],
  lastActivity: null,
} as unknown as CacheState;

/** An erased person's name must not stay on the device in the kept feed. */
function forgetActivityOf({ lastActivity }: CacheState, id: string): void {
  if (lastActivity) {
    const { page } = lastActivity;
    page.items = page.items.filter(({ recordId }) => recordId !== id);
  }
}

function saveDeletedName(cache: CacheState, id: string): void {
  const record = recordTypes.map(type => cache[type][id]).find(Boolean);
  if (record) {
    cache.deletedNames[id] = recordName(record);
  }
}

function listViewed(cache: CacheState): Viewed[] {
  const queuedTypes = new Map(
    cache.prefetchQueue.map(({ id, type }) => [id, type]),
  );
  return cache.viewed.flatMap(id => {
    const type =
      queuedTypes.get(id) ?? viewedTypes.find(name => cache[name][id]);
    return type ? { type, id } : [];
  });
}

export const cacheSlice = createSlice({
  name: 'cache',
  initialState: emptyCache,
  reducers: {
    recordsReceived(
      state,
      {
        payload,
      }: PayloadAction<{ changes: Change[]; cursor?: string; agency?: Agency }>,
    ) {
      // Read past the draft, which would wrap every card of a large board in a proxy.
      const before = original(state) ?? state;
      for (const { type, id, version, record } of payload.changes) {
        if (!isEntityName(type)) {
          continue;
        }
        const grave = `${type} ${id}`;
        // The same version is the same record, and keeping the held one spares its row a render.
        if (
          version <=
          (before[type][id]?.version ?? before.tombstones[grave] ?? -1)
        ) {
          continue;
        }
        const held: Record<string, unknown> = state[type];
        if (record) {
          held[id] = record;
          delete state.tombstones[grave];
        } else {
          saveDeletedName(state, id);
          delete held[id];
          state.tombstones[grave] = version;
          delete state.resumes[id];
          forgetActivityOf(state, id);
        }
      }
      state.cursor = payload.cursor ?? state.cursor;
      state.firstCursor ??= state.cursor;
    },
    recordViewed(state, { payload }: PayloadAction<Viewed>) {
      const { id } = payload;
      const { viewed, prefetchQueue } = original(state) ?? state;
      if (viewed[0] === id) {
        return;
      }
      const viewedIds = [id, ...viewed.filter(other => other !== id)];
      const [evictedId] = viewedIds.splice(maxCachedRecords);
      state.viewed = viewedIds;
      if (!viewed.includes(id)) {
        state.prefetchQueue = [
          payload,
          ...prefetchQueue.filter(other => other.id !== evictedId),
        ];
      }
    },
    activityLoaded(state, { payload }: PayloadAction<ActivityLoad>) {
      state.lastActivity = payload;
    },
    cacheTrimmed: (_state, { payload }: PayloadAction<CacheState>) => payload,
    recentSearchesChanged(state, { payload }: PayloadAction<string[]>) {
      state.recentSearches = payload;
    },
    cursorExpired(state) {
      const cache = original(state) ?? state;
      const { viewed, recentSearches } = cache;
      return {
        ...emptyCache,
        viewed,
        recentSearches,
        prefetchQueue: listViewed(cache),
      };
    },
    resumeFetched(
      state,
      {
        payload: { candidateId, ...resume },
      }: PayloadAction<CachedResume & { candidateId: string }>,
    ) {
      if (state.candidate[candidateId]) {
        state.resumes[candidateId] = resume;
      }
    },
    /** Skips the candidates that were removed or fetched again since the store opened. */
    resumesLoaded(state, { payload }: PayloadAction<CacheState['resumes']>) {
      const { candidate, resumes } = original(state) ?? state;
      const entries = Object.entries(payload).filter(([id]) => candidate[id]);
      state.resumes = { ...Object.fromEntries(entries), ...resumes };
    },
    recordPrefetched(state, { payload }: PayloadAction<string>) {
      state.prefetchQueue = state.prefetchQueue.filter(
        ({ id }) => id !== payload,
      );
    },
  },
});

export const {
  recordsReceived,
  recordViewed,
  activityLoaded,
  cacheTrimmed,
  recentSearchesChanged,
  cursorExpired,
  recordPrefetched,
  resumeFetched,
  resumesLoaded,
} = cacheSlice.actions;
