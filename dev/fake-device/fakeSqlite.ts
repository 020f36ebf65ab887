import type { Database, SqlJsStatic } from 'sql.js';
import type { Sqlite, SqliteConnection, SqlValue } from '../../mobile/src/device/Device';
import type { Persistence } from './persistence';

const writeStatement = /^\s*(insert|update|delete|create)/i;

function getPersistenceKey(name: string): string {
  return `fakeDevice/sqlite/${name}`;
}

function runStatement(database: Database, sql: string, params?: SqlValue[]): SqlValue[][] {
  const statement = database.prepare(sql, params);
  try {
    const rows: SqlValue[][] = [];
    while (statement.step()) rows.push(statement.get() as SqlValue[]);
    return rows;
  } finally {
    statement.free();
  }
}

/** Real SQLite in memory. With `persistence`, each commit also saves the file there. */
export function createFakeSqlite(
  sqlJs: SqlJsStatic,
  assertDiskWritable: () => void,
  persistence?: Persistence,
): { sqlite: Sqlite; listFiles(): string[] } {
  const files = new Map<string, Database>();

  function loadFile(name: string): Database {
    const base64 = persistence?.getItem(getPersistenceKey(name));
    const bytes = base64 ? Uint8Array.from(atob(base64), char => char.charCodeAt(0)) : null;
    return new sqlJs.Database(bytes);
  }

  function saveFile(name: string, database: Database): void {
    if (!persistence) return;
    const binary = Array.from(database.export(), byte => String.fromCharCode(byte)).join('');
    persistence.setItem(getPersistenceKey(name), btoa(binary));
    // export() reopens the database, which resets its pragmas.
    database.run('PRAGMA foreign_keys=ON');
  }

  function connect(name: string, database: Database): SqliteConnection {
    let isOpen = true;
    let hasUnsavedWrites = false;
    return {
      async execute(sql, params) {
        if (!isOpen) throw new Error(`${name} is closed`);
        // A WAL needs shared memory, which sql.js lacks.
        if (sql.includes('journal_mode')) return [];
        if (writeStatement.test(sql)) {
          assertDiskWritable();
          hasUnsavedWrites = true;
        }
        const rows = runStatement(database, sql, params);
        if (hasUnsavedWrites && /^commit/i.test(sql)) {
          saveFile(name, database);
          hasUnsavedWrites = false;
        }
        return rows;
      },
      async close() {
        isOpen = false;
      },
    };
  }

  const sqlite: Sqlite = {
    async open(name) {
      const database = files.get(name) ?? loadFile(name);
      files.set(name, database);
      // Rolls back the transaction that a killed app left open, as reopening a real file does.
      database.run('SAVEPOINT reopen; ROLLBACK');
      return connect(name, database);
    },
    async delete(name) {
      files.get(name)?.close();
      files.delete(name);
      persistence?.removeItem(getPersistenceKey(name));
    },
  };
  return { sqlite, listFiles: () => [...files.keys()] };
}
