import { open } from '@op-engineering/op-sqlite';
import type { Sqlite, SqlValue } from '../Device';

/** AppDelegate.swift excludes the directory of this name from iCloud backups. */
const location = 'records';

export const sqlite: Sqlite = {
  async open(name) {
    const database = open({ name, location });
    return {
      async execute(sql, params = []) {
        const { rawRows } = await database.executeRaw(sql, params);
        return rawRows as SqlValue[][];
      },
      close: async () => database.close(),
    };
  },

  async delete(name) {
    // op-sqlite deletes only through a connection, and opening creates a missing file.
    open({ name, location }).delete();
  },
};
