import firstMigration from '../../drizzle/0000_create_tables.sql';
import { createTestEnvironment } from '../testing/createTestEnvironment';
import { findAccount } from './accountRepository';
import { openDatabase } from './database';
import { loadViewRecords } from './recordRepository';
import { countSyncOps } from './syncOpRepository';

const firstReleaseStatements = [
  ...firstMigration.split('--> statement-breakpoint'),
  'PRAGMA user_version=1',
  `INSERT INTO accounts VALUES (1, '{}', '2026-11-16', '"7"', 1000)`,
  `INSERT INTO sites VALUES ('s', 'Praxis', '', NULL, NULL, 200, '')`,
  `INSERT INTO assignments VALUES ('a', 's', '2027-01-12', '08:00', '10:00', 0, 0, '')`,
  `INSERT INTO time_entries VALUES ('e', 'a', 's', '2027-01-12', 1000, 5000, NULL, '[]', '[]', '[]', 0, 0)`,
  `INSERT INTO sync_ops VALUES (1, 'op', 'time_entries', 'e', 'e', '{}', 0, 0, NULL)`,
];

async function openFirstReleaseFile() {
  const { sqlite } = (await createTestEnvironment()).device;
  const connection = await sqlite.open('test.sqlite');
  for (const statement of firstReleaseStatements) await connection.execute(statement);
  await connection.close();
  return openDatabase(sqlite, 'test.sqlite');
}

test("the first release's file keeps its plan, entries and queue", async () => {
  const { runTransaction } = await openFirstReleaseFile();

  expect(await runTransaction(tx => loadViewRecords(tx, ['a']))).toMatchObject({
    assignments: [{ id: 'a', plannedStart: '08:00', absence: null }],
    timeEntries: [{ id: 'e', startedAt: 1000, stoppedAt: 5000, isUnsent: true }],
  });
  expect(await runTransaction(countSyncOps)).toBe(1);
});

test("the first release's file pulls its plan again", async () => {
  const { runTransaction } = await openFirstReleaseFile();

  expect(await runTransaction(findAccount)).toMatchObject({ planEtag: null, lastSyncAt: 1000 });
});
