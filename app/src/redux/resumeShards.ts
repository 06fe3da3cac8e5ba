import { shallowEqual } from 'react-redux';

type Fields = Record<string, unknown>;

const shardPrefix = 'resumes.';

const isShardName = (name: string): boolean => name.startsWith(shardPrefix);

/**
 * `resumes` can reach several MB, so it is stored as one field for each last character of an id.
 * An unchanged shard keeps its identity from `storedFields`, and so is not written again.
 */
export function splitResumeShards(
  { resumes, ...fields }: Fields,
  storedFields: Fields,
): Fields {
  const shards: Record<string, Fields> = {};
  // A shard whose last resume was removed must be overwritten too.
  for (const name of Object.keys(storedFields).filter(isShardName)) {
    shards[name] = {};
  }
  for (const [id, resume] of Object.entries(resumes ?? {})) {
    const shard = (shards[shardPrefix + id.slice(-1)] ??= {});
    shard[id] = resume;
  }
  for (const [name, shard] of Object.entries(shards)) {
    fields[name] = shallowEqual(shard, storedFields[name])
      ? storedFields[name]
      : shard;
  }
  return fields;
}

export function mergeResumeShards(storedFields: Fields): Fields {
  const state: Fields = {};
  for (const [name, value] of Object.entries(storedFields)) {
    if (isShardName(name)) {
      state.resumes = Object.assign(state.resumes ?? {}, value);
    } else {
      state[name] = value;
    }
  }
  return state;
}
