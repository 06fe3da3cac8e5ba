import pg from 'pg';

/** Answered with 503. A write that meets it may have been committed, which its receipt will tell. */
export class DatabaseUnavailable extends Error {
  readonly code = 'DATABASE_UNAVAILABLE';

  constructor(cause: unknown) {
    super("The database can't be reached.", { cause });
  }
}

/** Connection faults, a shutdown, a transaction cut off for idling, and a primary that became a standby. */
const lostServerCodes = /^(08...|57P..|25P03|25006)$/;

/** Whatever the server did not report itself is a fault on the way to it. */
export function isConnectionLost(error: unknown): boolean {
  return (
    !(error instanceof pg.DatabaseError) ||
    lostServerCodes.test(error.code ?? '')
  );
}

export function connectionConfig(url: string): pg.ClientConfig {
  // Counts and whole numbers arrive as numbers, as they do from SQLite.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  return {
    connectionString: url,
    types,
    application_name: 'deskhand',
    // Under the app's 15 s timeout, so that it hears why.
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A process that hangs or loses its network must not keep an agency locked.
    idle_in_transaction_session_timeout: 60_000,
  };
}
