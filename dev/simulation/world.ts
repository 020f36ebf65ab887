import type { ApiClient } from '@klarzeit/common';
import { randomUUID } from 'node:crypto';
import type { SqlJsStatic } from 'sql.js';
import { registerCompany } from '../api-clients/clients';
import { companyTimeZone, getCompanyDate, toInstant } from '../api-clients/companyTime';
import { defaultPosition } from '../fake-device/fakeState';
import { createFaultyNetwork, type FaultyNetwork } from './faultyNetwork';
import { createModel, recordArrivals, type Model } from './model';
import { createRandom, type Random } from './random';
import { SimulatedPhone } from './SimulatedPhone';

/** One company with one cleaner who uses two phones. */
export type World = {
  random: Random;
  model: Model;
  network: FaultyNetwork;
  phones: SimulatedPhone[];
  manager: ApiClient;
  employeeId: string;
  colleagueId: string;
  siteIds: string[];
  /** The assignments that are not deleted. */
  assignmentIds: string[];
  /** Null while the cleaner's access is revoked. */
  code: string | null;
  /** The true time, from which the phones' clocks may differ. */
  now: number;
  usedTapInstants: Set<number>;
  trace: string[];
};

export type WorldOptions = { seed: number; serverUrl: string; sql: SqlJsStatic };

export async function createWorld({ seed, serverUrl, sql }: WorldOptions): Promise<World> {
  // The server limits registrations and sign-ins per address.
  const clientAddress = `10.${(seed >> 16) & 255}.${(seed >> 8) & 255}.${seed & 255}`;
  const { api: manager } = await registerCompany(
    { serverUrl, headers: { 'X-Forwarded-For': clientAddress } },
    {
      email: `${randomUUID()}@klarzeit.example`,
      password: 'simulation-password',
      displayName: 'Manager',
      company: { name: `Seed ${seed}`, timeZone: companyTimeZone },
    },
  );
  const createEmployee = async (name: string) =>
    (await manager.post('/employees', { body: { name, language: 'de' } })).id;
  const { lat, lng } = defaultPosition;
  const createSite = async (name: string) =>
    (await manager.post('/sites', { body: { name, clientName: name, address: name, lat, lng } }))
      .id;

  const random = createRandom(seed);
  const model = createModel();
  const trace: string[] = [];
  const network = createFaultyNetwork({
    random,
    clientAddress,
    log: message => trace.push(message),
    onOpsDelivered: ops => recordArrivals(model, ops),
  });
  // The server runs on real time, so the run takes place in its past.
  const startTime = Date.parse(toInstant(getCompanyDate(-14), '06:00'));
  return {
    random,
    model,
    network,
    phones: ['A', 'B'].map(
      name => new SimulatedPhone({ name, sql, serverUrl, network, startTime }),
    ),
    manager,
    employeeId: await createEmployee('Cleaner'),
    colleagueId: await createEmployee('Colleague'),
    siteIds: [await createSite('North'), await createSite('South')],
    assignmentIds: [],
    code: null,
    now: startTime,
    usedTapInstants: new Set(),
    trace,
  };
}

/** Lets time pass on one phone after the other, so that their requests keep one order. */
export async function advanceTime(world: World, durationMs: number): Promise<void> {
  world.now += durationMs;
  for (const phone of world.phones) {
    phone.device.controls.advanceTime(durationMs);
    await world.network.waitUntilIdle();
  }
}
