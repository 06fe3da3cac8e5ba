import { sql } from 'kysely';
import type { Unscoped } from './database';
import { prepared } from './prepared';
import type { AgencyRow, MemberRow, SessionRow } from './tables/accounts';

type JoinedRows = {
  sessions: SessionRow;
  members: MemberRow;
  agencies: AgencyRow;
};

// prettier-ignore
const columns = {
  sessions: ['tokenHash', 'userId', 'email', 'agencyId', 'memberId', 'device', 'createdAt', 'lastSeenAt'],
  members: ['agencyId', 'id', 'authUserId', 'name', 'email', 'role', 'status', 'inviteCode', 'inviteExpiresAt', 'signature', 'version'],
  agencies: ['id', 'number', 'name', 'inboundName', 'feedToken', 'country', 'timeZone', 'currency', 'version', 'epoch', 'createdAt'],
} as const;

/** A column that `columns` omits is missing from this type, so `findSession` fails to compile. */
type SelectedRow<Table extends keyof JoinedRows> = Pick<
  JoinedRows[Table],
  (typeof columns)[Table][number] & keyof JoinedRows[Table]
>;

const qualifiedColumns = Object.entries(columns).flatMap(([table, names]) =>
  names.map(name => ({ table, name, alias: `${table}.${name}` })),
);

const selectJoinedRow = prepared((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom('sessions')
    .leftJoin('agencies', 'agencies.id', 'sessions.agencyId')
    .leftJoin('members', join =>
      join
        .onRef('members.agencyId', '=', 'sessions.agencyId')
        .onRef('members.id', '=', 'sessions.memberId'),
    )
    .select(qualifiedColumns.map(({ alias }) => sql.ref(alias).as(alias)))
    .where('tokenHash', '=', tokenHash),
);

function extractRow<Table extends keyof JoinedRows>(
  joinedRow: Record<string, unknown>,
  table: Table,
): SelectedRow<Table> {
  const row: Record<string, unknown> = {};
  for (const column of qualifiedColumns) {
    if (column.table === table) {
      row[column.name] = joinedRow[column.alias];
    }
  }
  return row as SelectedRow<Table>;
}

/** Reads a session with its member and agency in one query, because every request needs all three. */
export async function findSession(
  db: Unscoped,
  tokenHash: string,
): Promise<{ session?: SessionRow; member?: MemberRow; agency?: AgencyRow }> {
  const [row] = await selectJoinedRow(db, { tokenHash });
  if (!row) {
    return {};
  }
  return {
    session: extractRow(row, 'sessions'),
    member: row['members.id'] ? extractRow(row, 'members') : undefined,
    agency: row['agencies.id'] ? extractRow(row, 'agencies') : undefined,
  };
}
