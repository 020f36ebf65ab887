import { userInfo } from 'node:os';
import path from 'node:path';

export const rootDirectory = path.resolve(import.meta.dirname, '../..');

const portOffsets = {
  server: 0,
  metro: 1,
  console: 2,
  preview: 3,
  mailbox: 4,
  smtp: 5,
  geocoder: 6,
};

export type Ports = Record<keyof typeof portOffsets, number>;

export type StackSettings = {
  databaseUrl: string;
  databaseName: string;
  redisUrl: string;
  ports: Ports;
  /** Holds the uploads and seed state that belong to `databaseName`. */
  dataDirectory: string;
};

/** A fault of the machine's set-up. Its one-line message says what to do. */
export class SetupError extends Error {}

export function getLocalUrl(port: number): string {
  return `http://localhost:${port}`;
}

export function parsePorts(variableName: string, value: string): Ports {
  const basePort = Number(value);
  if (!Number.isInteger(basePort) || basePort < 1024 || basePort > 65_000) {
    throw new SetupError(`${variableName} must be a port from 1024 to 65000, not "${value}".`);
  }
  const entries = Object.entries(portOffsets).map(([name, offset]) => [name, basePort + offset]);
  return Object.fromEntries(entries) as Ports;
}

function parseUrl(variableName: string, value: string, example: string): URL {
  if (!URL.canParse(value)) throw new SetupError(`${variableName} must be a URL like ${example}.`);
  return new URL(value);
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Reads DATABASE_URL and REDIS_URL. A given `databaseName` replaces the one in DATABASE_URL. */
export function readStackSettings(
  environment: NodeJS.ProcessEnv,
  ports: Ports,
  databaseName?: string,
): StackSettings {
  const user = encodeURIComponent(userInfo().username);
  const defaultDatabaseUrl = `postgres://${user}@localhost:5432/klarzeit_dev`;
  const defaultRedisUrl = 'redis://localhost:6379';
  const { DATABASE_URL = defaultDatabaseUrl, REDIS_URL = defaultRedisUrl } = environment;
  const databaseUrl = parseUrl('DATABASE_URL', DATABASE_URL, defaultDatabaseUrl);
  const name =
    databaseName ?? (decodeURIComponent(databaseUrl.pathname.slice(1)) || 'klarzeit_dev');
  return {
    databaseUrl: replaceDatabaseName(databaseUrl.href, name),
    databaseName: name,
    redisUrl: parseUrl('REDIS_URL', REDIS_URL, defaultRedisUrl).href,
    ports,
    dataDirectory: path.join(rootDirectory, '.data', name),
  };
}
