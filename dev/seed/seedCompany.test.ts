import { afterAll, beforeAll, expect, test } from 'vitest';
import { signInManager, signInPhone } from '../api-clients/clients';
import { addMinutes, getCompanyDate } from '../api-clients/companyTime';
import { parsePorts, readStackSettings } from '../stack/settings';
import { startStandIns } from '../stack/standIns';
import { startTestServer } from '../stack/startTestServer';
import { getSchedule } from './context';
import { seedCompany } from './seedCompany';

const ports = parsePorts('SEED_TEST_BASE_PORT', process.env.SEED_TEST_BASE_PORT ?? '8480');
const settings = readStackSettings(process.env, ports, `klarzeit_seed_test_${ports.server}`);
const timeoutMs = 600_000;
const now = new Date();

let server, stopStandIns, api, firstRun;

const runSeed = () => seedCompany(server.url, settings.dataDirectory, now);

async function countRecords() {
  const range = { from: getCompanyDate(-70), to: getCompanyDate(2) };
  const { assignments, absences } = await getSchedule(api, range.from, range.to);
  return {
    employees: (await api.get('/employees')).items.length,
    clients: (await api.get('/clients')).items.length,
    sites: (await api.get('/sites')).items.length,
    assignments: assignments.length,
    absences: absences.length,
    totals: (await api.get('/time-entries', { query: range })).totals,
    reviewCounts: await api.get('/review-counts'),
    invoices: (await api.get('/invoices')).items.length,
  };
}

beforeAll(async () => {
  stopStandIns = await startStandIns(ports);
  server = await startTestServer(settings, ports.server);
  firstRun = await runSeed();
  ({ api } = await signInManager({ serverUrl: server.url }, firstRun.logins.manager));
}, timeoutMs);

afterAll(async () => {
  await server?.stop();
  await stopStandIns?.();
}, timeoutMs);

test('every step succeeds', () => {
  expect(firstRun.failures).toEqual([]);
});

test('the company has its staff, sites, history and a request to decide', async () => {
  const counts = await countRecords();

  expect(counts).toMatchObject({
    employees: 12,
    sites: 15,
    reviewCounts: { correctionRequests: 1, rejectedOps: 0 },
  });
  expect(counts.totals.entryCount).toBeGreaterThan(200);
});

test('today shows a running entry and an assignment that needs cover', async () => {
  const { assignments } = (await api.get('/schedule/today')).schedule;

  expect(assignments.some(({ status }) => status === 'running')).toBe(true);
  expect(assignments.some(({ needsCover }) => needsCover)).toBe(true);
});

test('there is an invoice in every status', async () => {
  const { items } = await api.get('/invoices');

  expect(new Set(items.map(({ status }) => status))).toEqual(
    new Set(['draft', 'issued', 'paid', 'cancelled']),
  );
});

test('the first code leads to an assignment that can be started now', async () => {
  const phone = await signInPhone({ serverUrl: server.url }, firstRun.logins.employees[0].code);

  const { assignments, timeEntries } = await phone.get('/plan', {
    query: { from: getCompanyDate(-1), to: getCompanyDate(1) },
  });

  const startableAssignments = assignments.filter(
    ({ id, startsAt, endsAt }) =>
      addMinutes(startsAt, -60) <= now &&
      now < new Date(endsAt) &&
      !timeEntries.some(entry => entry.assignmentId === id),
  );
  expect(startableAssignments).not.toEqual([]);
  expect(timeEntries.filter(({ stoppedAt }) => !stoppedAt)).toEqual([]);
});

test('a second run adds nothing and keeps the codes', { timeout: timeoutMs }, async () => {
  const expectedCounts = await countRecords();

  expect(await runSeed()).toEqual(firstRun);
  expect(await countRecords()).toEqual(expectedCounts);
});

test('a revoked code is replaced by one that works', { timeout: timeoutMs }, async () => {
  const { name, code: revokedCode } = firstRun.logins.employees.at(-1);
  const { id } = (await api.get('/employees')).items.find(employee => employee.name === name);
  await api.delete('/employees/{id}/code', { path: { id } });

  const { code } = (await runSeed()).logins.employees.at(-1);

  expect(code).not.toBe(revokedCode);
  await expect(signInPhone({ serverUrl: server.url }, code)).resolves.toBeDefined();
});
