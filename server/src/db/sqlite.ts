import Sqlite from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteDialect,
  type Dialect,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { encodeValue } from './encoding';

/** Kysely prepares every query afresh, which costs more than running a point read. */
function withStatementCache(connection: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: sql => {
      const statement = connection.prepare(sql);
      return {
        reader: statement.reader,
        all: values => statement.all(values.map(encodeValue)),
        run: values => statement.run(values.map(encodeValue)),
        iterate: values => statement.iterate(values.map(encodeValue)),
      };
    },
  });
  return {
    prepare: sql => statements.memo(sql),
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
}

/** SQLite can roll back a migration, but Kysely only tries if the adapter says so. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class TransactionalDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new TransactionalAdapter();
  }
}

export function sqliteDialect(file: string | undefined): Dialect {
  const connection = new Sqlite(file ?? ':memory:');
  connection.pragma('journal_mode = WAL');
  // The driver reopens a WAL file at NORMAL, which can lose commits in a power cut.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');
  return new TransactionalDialect({ database: withStatementCache(connection) });
}

export function isRepeatedKey(error: unknown): boolean {
  return (
    error instanceof Sqlite.SqliteError &&
    error.code === 'SQLITE_CONSTRAINT_PRIMARYKEY'
  );
}
