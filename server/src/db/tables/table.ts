import type { EntityName, Member } from '@deskhand/core';

export type Keyed = { agencyId: string; id: string };

/** The stored part of an entity. */
export type Stored<Entity> = Omit<Entity, 'entity'>;

export type Encoding = 'json' | 'boolean';

/** Columns hold only text and integers, so every other field has to say how it is kept. */
type Encodings<Row> = {
  [
    Column in keyof Row as NonNullable<Row[Column]> extends string | number
      ? never
      : Column
  ]: NonNullable<Row[Column]> extends boolean ? 'boolean' : 'json';
};

export type Table<Row extends Keyed> = {
  encoded: Encodings<Row>;
  /** Puts the table's rows, which then need a `version`, in the change feed. */
  entity?: EntityName;
  /** What the change feed shows of a row to one member; undefined hides it. By default, all of it. */
  shownTo?(row: Row, viewer: Stored<Member>): object | undefined;
};

export function defineTable<Row extends Keyed>(table: Table<Row>): Table<Row> {
  return table;
}
