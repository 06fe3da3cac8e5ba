import { CompiledQuery, type Kysely } from 'kysely';
import { agencyScope } from './agencyScope';
import type { Database, Unscoped } from './database';
import { decodeRow } from './encoding';
import { internals } from './internals';
import { selectRows } from './rowQueries';
import type { AgencySchema, Rows, TableName } from './tables';
import type { AgencyRow } from './tables/accounts';

type Equalities<Row> = { [Column in keyof Row]?: NonNullable<Row[Column]> };

/** One agency's data. Features read through this, so no query of theirs can see another agency. */
export class AgencyDb {
  readonly agency: AgencyRow;
  readonly [internals]: { database: Database; executor: Unscoped };

  constructor(database: Database, agency: AgencyRow, executor = database.root) {
    this.agency = agency;
    this[internals] = { database, executor };
  }

  get selectFrom(): Kysely<AgencySchema>['selectFrom'] {
    const scoped = this[internals].executor.withPlugin(
      agencyScope(this.agency.id),
    ) as unknown as Kysely<AgencySchema>;
    return scoped.selectFrom.bind(scoped);
  }

  async find<Name extends TableName>(
    table: Name,
    id: string,
  ): Promise<Rows[Name] | undefined> {
    const [row] = await this.list(table, { id } as Equalities<Rows[Name]>);
    return row;
  }

  /** The rows whose columns equal the given values, in no set order. */
  list<Name extends TableName>(
    table: Name,
    where: Equalities<Rows[Name]> = {},
  ): Promise<Rows[Name][]> {
    return selectRows(this[internals].executor, table, {
      ...where,
      agencyId: this.agency.id,
    });
  }

  /** The rows that exist, in the order of the ids. */
  async findMany<Name extends TableName>(
    table: Name,
    ids: Iterable<string>,
  ): Promise<Rows[Name][]> {
    const idList = [...ids];
    if (idList.length === 0) {
      return [];
    }
    const { database, executor } = this[internals];
    const { sql, values } = database.engine.selectByIds(
      table,
      this.agency.id,
      idList,
    );
    const { rows } = await executor.executeQuery<Rows[Name]>(
      CompiledQuery.raw(sql, values),
    );
    return rows.map(row => decodeRow(table, row));
  }
}
