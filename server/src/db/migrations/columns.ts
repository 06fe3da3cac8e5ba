import type {
  ColumnDataType,
  CreateTableBuilder,
  Kysely,
  SchemaModule,
} from 'kysely';
import type { Engine } from '../engine';

// Released migrations are built from these, so what they produce must never change.

export type MigrationDb = {
  schema: SchemaModule;
  /** Text columns take its `textType`, so that they sort alike on both engines. */
  engine: Engine;
  trx: Kysely<unknown>;
};

/** A `?` allows null. */
type Columns = Record<
  string,
  'text' | 'text?' | 'integer' | 'integer?' | 'real?'
>;

function getSqlType(
  db: MigrationDb,
  type: Columns[string],
): Engine['textType'] | ColumnDataType {
  if (type.startsWith('text')) {
    return db.engine.textType;
  }
  return type.startsWith('real') ? 'double precision' : 'bigint';
}

export function table(
  db: MigrationDb,
  name: string,
  columns: Columns,
): CreateTableBuilder<string, string> {
  return Object.entries(columns).reduce<CreateTableBuilder<string, string>>(
    (builder, [column, type]) =>
      builder.addColumn(column, getSqlType(db, type), definition =>
        type.endsWith('?') ? definition : definition.notNull(),
      ),
    db.schema.createTable(name),
  );
}

type AgencyTable = {
  columns: Columns;
  /** The table that each of these columns points into, within the same agency. */
  references?: Record<string, string>;
  /** Each is prefixed with agencyId. */
  indexes?: string[][];
  unique?: string[][];
};

/** Creates a table with the key (agencyId, id). */
export async function createAgencyTable(
  db: MigrationDb,
  name: string,
  { columns, references = {}, indexes = [], unique = [] }: AgencyTable,
): Promise<void> {
  let builder = table(db, name, {
    agencyId: 'text',
    id: 'text',
    ...columns,
  }).addPrimaryKeyConstraint(`${name}_key`, ['agencyId', 'id']);
  for (const [column, target] of Object.entries(references)) {
    builder = builder.addForeignKeyConstraint(
      `${name}_${column}`,
      ['agencyId', column],
      target,
      ['agencyId', 'id'],
    );
  }
  await builder.execute();
  for (const indexed of [...indexes, ...unique]) {
    const index = db.schema
      .createIndex(`${name}_by_${indexed.join('_')}`)
      .on(name)
      .columns(['agencyId', ...indexed]);
    await (unique.includes(indexed) ? index.unique() : index).execute();
  }
}
