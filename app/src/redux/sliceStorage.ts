import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { shallowEqual } from 'react-redux';
import { getFieldName, mergeShards, splitShards } from './fieldShards';

export type DeviceStorage = Pick<
  AsyncStorage,
  'getItem' | 'setItem' | 'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

type State = Record<string, unknown>;

/** How many rows each top-level field of a slice takes. */
type Manifest = Record<string, number>;

// Android stores a row of over 2 MB and then cannot read it.
const maxRowLength = 250_000;

function splitIntoRows(text: string): string[] {
  const rows: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + maxRowLength;
    // Half an emoji would not survive being stored as UTF-8.
    const end = (text.codePointAt(limit - 1) ?? 0) > 0xffff ? limit + 1 : limit;
    rows.push(text.slice(start, end));
    start = end;
  }
  return rows;
}

const rowKeys = (key: string, field: string, count = 0): string[] =>
  Array.from({ length: count }, (_, index) => `${key}/${field}/${index}`);

/**
 * The storage engine that redux-persist gets for one slice. Left to itself, redux-persist writes an
 * empty state over one that it failed to read, and swallows failed writes. Here the slice is read
 * before a store exists, `save` reports failure, and a write is one transaction of the changed fields.
 */
export class SliceStorage {
  private manifest: Manifest = {};
  private stored: State = {};
  /** `stored` as it was written, with its large fields split into shards. */
  private storedFields: State = {};
  private latest: State | undefined;
  private writing: Promise<unknown> = Promise.resolve();
  private closed = false;

  constructor(
    private readonly device: DeviceStorage,
    private readonly key: string,
    /** Awaited before each write. It may queue a later state, which is then the one written. */
    private readonly beforeWrite?: () => Promise<void>,
  ) {}

  /** Reads the fields that pass `fieldFilter`. A write drops any field that has not been read. */
  async load(
    fieldFilter: (name: string) => boolean = () => true,
  ): Promise<State> {
    const manifest: Manifest = JSON.parse(
      (await this.device.getItem(this.key)) ?? '{}',
    );
    const fields = Object.entries(manifest)
      .filter(([field]) => fieldFilter(getFieldName(field)))
      .map(([field, count]) => ({
        field,
        keys: rowKeys(this.key, field, count),
      }));
    // One read, so that another tab's write cannot fall between two fields.
    const rows = await this.device.getMany(fields.flatMap(({ keys }) => keys));
    const storedFields: State = {};
    for (const { field, keys } of fields) {
      const text = keys.map(key => rows[key] ?? '').join('');
      if (text) {
        storedFields[field] = JSON.parse(text);
      }
    }
    const state = mergeShards(storedFields);
    this.manifest = manifest;
    this.storedFields = { ...this.storedFields, ...storedFields };
    this.stored = { ...this.stored, ...state };
    return state;
  }

  /** Never rejects: a caller that must know of a failure awaits `save`. */
  queueWrite(state: State): Promise<void> {
    this.latest = { ...state };
    return this.save().catch(() => undefined);
  }

  /** Resolves once the latest state is on the device, and rejects if it could not be put there. */
  save(): Promise<void> {
    const saved = this.writing.then(() => this.writeChanges());
    this.writing = saved.catch(() => undefined);
    return saved;
  }

  /** After this resolves nothing more is written, so the keys can safely be removed. */
  async close(): Promise<void> {
    this.closed = true;
    await this.writing;
  }

  readonly engine = {
    getItem: async (): Promise<State> => this.stored,
    setItem: (_key: string, state: State): Promise<void> =>
      this.queueWrite(state),
    removeItem: (key: string): Promise<void> => this.engine.setItem(key, {}),
  };

  private async writeChanges(): Promise<void> {
    await this.beforeWrite?.();
    const state = this.latest;
    if (!state || shallowEqual(state, this.stored)) {
      return;
    }
    if (this.closed) {
      throw new Error(`Cannot write "${this.key}": the storage is closed.`);
    }
    const manifest: Manifest = {};
    const entries: Record<string, string> = {};
    const fields = splitShards(state, this.storedFields);
    for (const [field, value] of Object.entries(fields)) {
      const storedRowCount = this.manifest[field] ?? 0;
      manifest[field] = storedRowCount;
      if (value !== this.storedFields[field]) {
        const rows = splitIntoRows(JSON.stringify(value));
        manifest[field] = rows.length;
        rowKeys(this.key, field, Math.max(rows.length, storedRowCount)).forEach(
          (key, index) => {
            entries[key] = rows[index] ?? '';
          },
        );
      }
    }
    await this.device.setMany({
      ...entries,
      [this.key]: JSON.stringify(manifest),
    });
    this.manifest = manifest;
    this.storedFields = fields;
    this.stored = state;
  }
}

export async function removeStored(
  device: DeviceStorage,
  matches: (key: string) => boolean,
): Promise<void> {
  await device.removeMany((await device.getAllKeys()).filter(matches));
}
