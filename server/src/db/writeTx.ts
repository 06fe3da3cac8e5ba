import { randomUUID } from 'node:crypto';
import type { Edit } from '@deskhand/core';
import { conflict } from '../errors';
import { AgencyDb } from './agencyDb';
import type { Database, Unscoped } from './database';
import { internals } from './internals';
import { deleteRow, insertRow, updateRow } from './rowQueries';
import { engineOf } from './statement';
import { tables, type Rows, type TableName } from './tables';
import type { AgencyRow } from './tables/accounts';

export type NewRow<Name extends TableName> = Omit<
  Rows[Name],
  'agencyId' | 'id' | 'version'
> & {
  id?: string;
};

type AgencySettings = Pick<
  AgencyRow,
  'name' | 'inboundName' | 'feedToken' | 'country' | 'timeZone' | 'currency'
>;

type Circumstances = { memberId: string | null; now: string; edit: Edit };

/** One agency's write transaction: the only way to change its rows. */
export class WriteTx extends AgencyDb {
  /** Who is acting; null for mail that arrives and for chores. */
  readonly memberId: string | null;
  readonly now: string;
  /** When the user made this change, which for offline work is earlier than `now`. */
  readonly edit: Edit;
  readonly touched = new Map<TableName, Set<string>>();
  agencyChanged = false;

  constructor(
    database: Database,
    agency: AgencyRow,
    trx: Unscoped,
    when: Circumstances,
  ) {
    super(database, agency, trx);
    this.memberId = when.memberId;
    this.now = when.now;
    this.edit = when.edit;
  }

  async insert<Name extends TableName>(
    table: Name,
    fields: NewRow<Name>,
  ): Promise<Rows[Name]> {
    const row = { ...fields, ...this.#stamp(table, fields.id ?? randomUUID()) };
    try {
      await insertRow(this[internals].executor, table, row);
    } catch (error) {
      throw engineOf(this).isRepeatedKey(error)
        ? conflict('duplicate_id', 'This has already been saved.')
        : error;
    }
    return row as unknown as Rows[Name];
  }

  async update<Name extends TableName>(
    table: Name,
    row: Rows[Name],
    changes: Partial<Rows[Name]>,
  ): Promise<Rows[Name]> {
    const stamped = { ...changes, ...this.#stamp(table, row.id) };
    if (stamped.version || Object.keys(changes).length > 0) {
      await updateRow(this[internals].executor, table, stamped);
    }
    return { ...row, ...stamped };
  }

  async remove(table: TableName, id: string): Promise<void> {
    const { agencyId } = this.#stamp(table, id);
    await deleteRow(this[internals].executor, table, { agencyId, id });
  }

  /** `agency` holds the new values afterwards, and the change feed takes them to every phone. */
  async updateAgency(changes: Partial<AgencySettings>): Promise<void> {
    const { id, version } = this.agency;
    await this[internals].executor
      .updateTable('agencies')
      .set({ ...changes, version })
      .where('id', '=', id)
      .execute();
    Object.assign(this.agency, changes);
    this.agencyChanged = true;
  }

  #stamp(
    table: TableName,
    id: string,
  ): { agencyId: string; id: string; version?: number } {
    this.touched.set(table, (this.touched.get(table) ?? new Set()).add(id));
    const { id: agencyId, version } = this.agency;
    return tables[table].entity ? { agencyId, id, version } : { agencyId, id };
  }
}
