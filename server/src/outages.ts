import { S3Error } from './files/s3Requests';

/** Trouble that passes: the same request is worth sending again. */
export type Outage =
  'disk_full' | 'disk_failing' | 'database_unavailable' | 'files_unavailable';

// Codes of the system, SQLite and PostgreSQL.
const outagesByCode: [RegExp, Outage][] = [
  [/^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)$/, 'disk_full'],
  // SQLite also reports a quota, or a full disk under its index of the WAL, as an I/O error.
  [/^(EIO|EROFS|SQLITE_IOERR\w*|SQLITE_READONLY\w*|58030)$/, 'disk_failing'],
  [/^(DATABASE_UNAVAILABLE|SQLITE_BUSY\w*)$/, 'database_unavailable'],
];

export function outageBehind(error: unknown): Outage | undefined {
  const { code = '' } = error as NodeJS.ErrnoException;
  return error instanceof S3Error && code !== 'ENOENT'
    ? 'files_unavailable'
    : outagesByCode.find(([codes]) => codes.test(code))?.[1];
}

/** A commit can take effect even though its confirmation never arrives. */
export function mayHaveCommitted(error: unknown): boolean {
  const outage = outageBehind(error);
  return outage === 'database_unavailable' || outage === 'disk_failing';
}
