import pg from 'pg';
import { replaceDatabaseName, SetupError, type StackSettings } from './settings';

const undefinedDatabaseCode = '3D000';

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function createSetupError(error: unknown, databaseUrl: string): SetupError {
  const { host, username } = new URL(databaseUrl);
  const isUnreachable =
    error instanceof Error && !(error instanceof pg.DatabaseError) && 'code' in error;
  return new SetupError(
    isUnreachable
      ? `PostgreSQL is not reachable at ${host}: start it, or set DATABASE_URL.`
      : `PostgreSQL at ${host} refused user "${username}" (${(error as Error).message}): set DATABASE_URL to postgres://USER:PASSWORD@${host}/klarzeit_dev with a role that may create databases.`,
  );
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  try {
    await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  } catch (error) {
    throw createSetupError(error, databaseUrl);
  }
}

export async function createDatabaseIfMissing(settings: StackSettings): Promise<void> {
  const { databaseUrl, databaseName } = settings;
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== undefinedDatabaseCode) {
      throw createSetupError(error, databaseUrl);
    }
    const statement = `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`;
    await runMaintenanceStatement(databaseUrl, statement);
  }
}

export async function dropDatabase({ databaseUrl, databaseName }: StackSettings): Promise<void> {
  const statement = `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`;
  await runMaintenanceStatement(databaseUrl, statement);
}
