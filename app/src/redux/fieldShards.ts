import { shallowEqual } from 'react-redux';

type Fields = Record<string, unknown>;

/** Maps by id that can exceed 1 MB, and usually change one entry at a time. */
const shardedFields = ['resumes', 'application'];

/** Returns `resumes` for the shard name `resumes.a`. */
export const getFieldName = (shardName: string): string =>
  shardName.split('.')[0] ?? shardName;

/**
 * Splits each of `shardedFields` by the last character of its ids.
 * An unchanged shard keeps its identity from `storedFields`, and so is not written again.
 */
export function splitShards(state: Fields, storedFields: Fields): Fields {
  const fields = { ...state };
  const shards: Record<string, Fields> = {};
  // A shard whose last entry was removed must be overwritten too.
  for (const name of Object.keys(storedFields)) {
    if (shardedFields.includes(getFieldName(name))) {
      shards[name] = {};
    }
  }
  for (const field of shardedFields) {
    delete fields[field];
    for (const [id, entry] of Object.entries(state[field] ?? {})) {
      const shard = (shards[`${field}.${id.slice(-1)}`] ??= {});
      shard[id] = entry;
    }
  }
  for (const [name, shard] of Object.entries(shards)) {
    fields[name] = shallowEqual(shard, storedFields[name])
      ? storedFields[name]
      : shard;
  }
  return fields;
}

export function mergeShards(storedFields: Fields): Fields {
  const state: Fields = {};
  for (const [name, value] of Object.entries(storedFields)) {
    const field = getFieldName(name);
    if (shardedFields.includes(field)) {
      state[field] = Object.assign(state[field] ?? {}, value);
    } else {
      state[name] = value;
    }
  }
  return state;
}
