import type { Database, Unscoped } from './database';

/**
 * Codes, sessions and joining belong to an address and not to an agency, so no
 * agency's lock keeps two processes apart there. Take this one before any other.
 */
export function lockAddress(
  { engine }: Database,
  trx: Unscoped,
  email: string,
): Promise<unknown> {
  return engine.lock(trx, `address ${email}`);
}

/** One transaction, run while no other holds the address. */
export function writeForAddress<Result>(
  database: Database,
  email: string,
  work: (trx: Unscoped) => Promise<Result>,
): Promise<Result> {
  return database.root.transaction().execute(async trx => {
    await lockAddress(database, trx, email);
    return work(trx);
  });
}
