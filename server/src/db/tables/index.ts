import { accountTables, type AccountRows } from './accounts';
import { duplicateTables } from './duplicates';
import { feedTables } from './feeds';
import { fileTables } from './files';
import { importTables } from './imports';
import { inboxTables } from './inbox';
import { journalTables, type ChangeRow } from './journal';
import { mailTables } from './mail';
import { mailboxTables } from './mailbox';
import { noteTables } from './notes';
import { pipelineTables } from './pipeline';
import { recordTables } from './records';
import { searchTables } from './search';
import { shortlistTables } from './shortlists';
import type { Table } from './table';
import { termTables } from './terms';
import { triggerTables } from './triggers';

/** Every table whose rows belong to one agency and have the key (agencyId, id). */
export const tables = {
  ...accountTables,
  ...recordTables,
  ...duplicateTables,
  ...pipelineTables,
  ...shortlistTables,
  ...journalTables,
  ...noteTables,
  ...feedTables,
  ...fileTables,
  ...termTables,
  ...inboxTables,
  ...mailTables,
  ...triggerTables,
  ...mailboxTables,
  ...importTables,
  ...searchTables,
};

export type TableName = keyof typeof tables;

export type Rows = {
  [Name in TableName]: (typeof tables)[Name] extends Table<infer Row>
    ? Row
    : never;
};

export type AgencySchema = Rows & { changes: ChangeRow };
export type Schema = AgencySchema & AccountRows;
