import bundle from '../../drizzle/migrations';
import type { SqliteConnection } from '../device/Device';

/**
 * Applies the bundled migrations that the file lacks; the caller supplies the transaction.
 * drizzle's migrator for sqlite-proxy reads them from a file system, so it cannot run on a phone.
 */
export async function applyMigrations(connection: SqliteConnection): Promise<void> {
  const [versionRow] = await connection.execute('PRAGMA user_version');
  const migrations = Object.values(bundle.migrations);
  const pendingMigrations = migrations.slice(Number(versionRow?.[0]));
  if (pendingMigrations.length === 0) return;
  for (const statement of pendingMigrations.flatMap(sql => sql.split('--> statement-breakpoint'))) {
    await connection.execute(statement);
  }
  await connection.execute(`PRAGMA user_version=${migrations.length}`);
}
