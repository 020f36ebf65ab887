import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { Sqlite } from '../device/Device';
import { createTaskQueue } from '../domain/taskQueue';
import { applyMigrations } from './migrate';

/** Repositories take this handle, which is valid only inside `Database.runTransaction`. */
export type Transaction = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

export type Database = {
  /** Transactions run one at a time, so no read sees an uncommitted write. */
  runTransaction<T>(task: (tx: Transaction) => Promise<T>): Promise<T>;
  /** Closes the file after the queued transactions. */
  close(): Promise<void>;
};

const pragmas = [
  // When Android recreates the activity, the previous connection may still be closing.
  'busy_timeout=5000',
  'journal_mode=WAL',
  'synchronous=FULL',
  'foreign_keys=ON',
  'secure_delete=ON',
];

export async function openDatabase(sqlite: Sqlite, fileName: string): Promise<Database> {
  const connection = await sqlite.open(fileName);
  // drizzle's own op-sqlite driver does not await its transactions.
  const db = drizzle(
    async (sql, params, method) => {
      const rows = await connection.execute(sql, params);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // `casing` is read only from the third argument.
    undefined,
    { casing: 'snake_case' },
  );

  async function runAtomically<T>(task: (tx: Transaction) => Promise<T>): Promise<T> {
    await connection.execute('BEGIN');
    try {
      const result = await task(db);
      await connection.execute('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has already rolled back, and this statement fails.
      await connection.execute('ROLLBACK').catch(() => undefined);
      // The wrapper's message lists the parameters, which must not reach a crash report.
      throw error instanceof DrizzleQueryError ? error.cause : error;
    }
  }

  try {
    for (const pragma of pragmas) await connection.execute(`PRAGMA ${pragma}`);
    await runAtomically(() => applyMigrations(connection));
  } catch (error) {
    await connection.close();
    throw error;
  }

  const enqueue = createTaskQueue();
  return {
    runTransaction: task => enqueue(() => runAtomically(task)),
    close: () => enqueue(() => connection.close()),
  };
}
