/** Trouble that passes: the same request is worth sending again. */
export type Outage = 'disk_full' | 'disk_failing' | 'storage_unreachable';

// Codes of the system, SQLite and PostgreSQL.
const outagesByCode: [RegExp, Outage][] = [
  [/^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)$/, 'disk_full'],
  // SQLite also reports a quota, or a full disk under its index of the WAL, as an I/O error.
  [/^(EIO|EROFS|SQLITE_IOERR\w*|SQLITE_READONLY\w*|58030)$/, 'disk_failing'],
  [/^(08...|57P0[1-3]|53300|SQLITE_BUSY\w*)$/, 'storage_unreachable'],
  [
    /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)$/,
    'storage_unreachable',
  ],
];

// The PostgreSQL driver gives these no code.
const lostConnection =
  /^(Connection terminated|Client (has encountered a connection error|was closed)|timeout exceeded when trying to connect)/;

export function outageBehind(error: unknown): Outage | undefined {
  if (!(error instanceof Error)) {
    return undefined;
  }
  if (lostConnection.test(error.message)) {
    return 'storage_unreachable';
  }
  const { code = '' } = error as NodeJS.ErrnoException;
  const [, outage] = outagesByCode.find(([codes]) => codes.test(code)) ?? [];
  return outage ?? outageBehind(error.cause);
}

/** A commit can take effect even though its confirmation never arrives. */
export function mayHaveCommitted(error: unknown): boolean {
  const outage = outageBehind(error);
  return outage !== undefined && outage !== 'disk_full';
}
