import {
  entityNames,
  isEntityName,
  type Change,
  type Entities,
  type EntityName,
} from '@deskhand/core';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

export const maxCachedRecords = 500;

export type Records = { [Name in EntityName]: Record<string, Entities[Name]> };

/** Only what the server said. What the user did since is in the outbox. */
export type CacheState = Records & {
  /** The change feed's position that everything here is up to date with. */
  cursor: string | null;
  /** The version at which a record went, so that a slow answer cannot bring it back. */
  tombstones: Record<string, number>;
  /** Ids of the records opened or edited, latest first. */
  viewed: string[];
};

const emptyCache = {
  ...Object.fromEntries(entityNames.map(name => [name, {}])),
  cursor: null,
  tombstones: {},
  viewed: [],
} as unknown as CacheState;

export const cacheSlice = createSlice({
  name: 'cache',
  initialState: emptyCache,
  reducers: {
    recordsReceived(
      state,
      { payload }: PayloadAction<{ changes: Change[]; cursor?: string }>,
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
          delete held[id];
          state.tombstones[grave] = version;
        }
      }
      state.cursor = payload.cursor ?? state.cursor;
    },
    recordViewed(state, { payload: id }: PayloadAction<string>) {
      const { viewed } = original(state) ?? state;
      if (viewed[0] !== id) {
        state.viewed = [id, ...viewed.filter(other => other !== id)].slice(
          0,
          maxCachedRecords,
        );
      }
    },
    cacheTrimmed: (_state, { payload }: PayloadAction<CacheState>) => payload,
    cursorExpired: ({ viewed }) => ({ ...emptyCache, viewed }),
  },
});

export const { recordsReceived, recordViewed, cacheTrimmed, cursorExpired } =
  cacheSlice.actions;
