/** `npm run dev [-- PART...]`: starts the local stack, seeds it, and prints how to reach it. */
import { mkdir } from 'node:fs/promises';
import { concurrently } from 'concurrently';
import { seedCompany, type TestLogins } from '../seed/seedCompany';
import { createDatabaseIfMissing } from '../stack/database';
import {
  assertGoInstalled,
  assertPortsFree,
  assertRedisReachable,
  waitUntilListening,
} from '../stack/prerequisites';
import {
  getLocalUrl,
  parsePorts,
  readStackSettings,
  SetupError,
  type StackSettings,
} from '../stack/settings';
import { startStandIns } from '../stack/standIns';
import { getCommand, getRequiredPorts, parseParts, type Part } from './parts';
import { formatSummary } from './summary';

async function prepareServer(settings: StackSettings): Promise<void> {
  assertGoInstalled();
  await assertRedisReachable(settings.redisUrl);
  await createDatabaseIfMissing(settings);
  await mkdir(settings.dataDirectory, { recursive: true });
  await startStandIns(settings.ports);
}

async function seedOrReportFailure(settings: StackSettings): Promise<TestLogins | undefined> {
  try {
    const serverUrl = getLocalUrl(settings.ports.server);
    const { logins, failures } = await seedCompany(serverUrl, settings.dataDirectory, new Date());
    for (const failure of failures) console.error(`A seed step failed: ${failure}`);
    return logins;
  } catch (error) {
    console.error(`Seeding failed: ${(error as Error).message}`);
    return undefined;
  }
}

async function seedAndPrintSummary(parts: Part[], settings: StackSettings): Promise<void> {
  await Promise.all(parts.map(part => waitUntilListening(settings.ports[part])));
  const logins = parts.includes('server') ? await seedOrReportFailure(settings) : undefined;
  console.log(formatSummary(parts, settings.ports, logins));
}

/** Resolves to the exit code once every part has stopped. */
async function runStack(): Promise<number> {
  const { DEV_BASE_PORT = '8080', DEV_SERVER_HOST = '127.0.0.1' } = process.env;
  const parts = parseParts(process.argv.slice(2));
  const settings = readStackSettings(process.env, parsePorts('DEV_BASE_PORT', DEV_BASE_PORT));
  await assertPortsFree(getRequiredPorts(parts, settings), 'DEV_BASE_PORT');
  if (parts.includes('server')) await prepareServer(settings);

  console.log(
    `Starting ${parts.join(', ')}. The first start compiles the server and takes longer.`,
  );
  const { result } = concurrently(
    parts.map(part => getCommand(part, settings, DEV_SERVER_HOST)),
    { killOthersOn: ['success', 'failure'], killTimeout: 10_000, prefixColors: ['auto'] },
  );
  void seedAndPrintSummary(parts, settings);
  return result.then(
    () => 0,
    () => 1,
  );
}

try {
  process.exit(await runStack());
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
