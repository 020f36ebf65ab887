import initSqlJs from 'sql.js';
import { afterAll, beforeAll, test } from 'vitest';
import { parsePorts, readStackSettings } from '../stack/settings';
import { startTestServer } from '../stack/startTestServer';
import { runScenario } from './runScenario';
import { verifyOutcome } from './verifyOutcome';
import { createWorld } from './world';

/** Parses one seed ("17") or a range ("1-2000"). */
function parseSeeds(value) {
  const [, first, last = first] = /^(\d+)(?:-(\d+))?$/.exec(value) ?? [];
  if (!first) throw new Error(`SIMULATION_SEEDS must look like 17 or 1-2000, not "${value}"`);
  return Array.from({ length: last - first + 1 }, (_, index) => Number(first) + index);
}

const { SIMULATION_SEEDS = '1-30', SIMULATION_BASE_PORT = '8280' } = process.env;
const sql = await initSqlJs();
let server;

beforeAll(async () => {
  const ports = parsePorts('SIMULATION_BASE_PORT', SIMULATION_BASE_PORT);
  const settings = readStackSettings(process.env, ports, `klarzeit_simulation_${ports.server}`);
  server = await startTestServer(settings, ports.server);
});

afterAll(() => server?.stop());

test.concurrent.for(parseSeeds(SIMULATION_SEEDS))(
  'seed %i: each recorded event reaches the server exactly once',
  async (seed, { onTestFailed }) => {
    const world = await createWorld({ seed, serverUrl: server.url, sql });
    onTestFailed(() => console.error(`Trace of seed ${seed}:\n${world.trace.join('\n')}`));
    try {
      await runScenario(world);
      await verifyOutcome(world);
    } finally {
      for (const phone of world.phones) await phone.dispose();
    }
  },
);
