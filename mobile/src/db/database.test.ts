import { createTestEnvironment } from '../testing/createTestEnvironment';
import { openDatabase } from './database';
import {
  findTimeEntry,
  loadHoursRecords,
  loadOpenRecords,
  loadRangeRecords,
} from './recordRepository';
import { countSyncOps, insertSyncOps } from './syncOpRepository';

const op = { id: 'op', table: 'pauses', recordId: 'r', ownerId: 'e', payload: {}, createdAt: 0 };

/** Opens a database whose statements pass through `intercept`. */
async function openInterceptedDatabase(intercept = (execute, sql, params) => execute(sql, params)) {
  const { device } = await createTestEnvironment();
  const { execute, close } = await device.sqlite.open('test.sqlite');
  const connection = { close, execute: (sql, params) => intercept(execute, sql, params) };
  return openDatabase({ ...device.sqlite, open: async () => connection }, 'test.sqlite');
}

test('a failed transaction leaves nothing, and a concurrent read never sees its writes', async () => {
  const { runTransaction } = await openInterceptedDatabase();
  const write = runTransaction(async tx => {
    await insertSyncOps(tx, [op]);
    await insertSyncOps(tx, [op]);
  });
  const read = runTransaction(countSyncOps);

  await expect(write).rejects.toThrow('UNIQUE');
  expect(await read).toBe(0);
});

test("SQLite's own full-disk error is reported, and the database stays usable", async () => {
  const { runTransaction } = await openInterceptedDatabase(async (execute, sql, params) => {
    if (sql.startsWith('insert')) await execute('PRAGMA max_page_count=1');
    return execute(sql, params);
  });
  const largeOp = { ...op, payload: { note: 'x'.repeat(50_000) } };

  await expect(runTransaction(tx => insertSyncOps(tx, [largeOp]))).rejects.toThrow('disk is full');
  expect(await runTransaction(countSyncOps)).toBe(0);
});

test('no query of a screen or a tap scans a table', async () => {
  const planSteps = [];
  const { runTransaction } = await openInterceptedDatabase(async (execute, sql, params) => {
    if (sql.startsWith('select')) {
      const rows = await execute(`EXPLAIN QUERY PLAN ${sql}`, params);
      planSteps.push(...rows.map(row => row.at(-1)));
    }
    return execute(sql, params);
  });
  const range = { from: '2027-01-11', to: '2027-01-17' };
  await runTransaction(async tx => {
    await tx.run(`INSERT INTO sites VALUES ('s', '', '', NULL, NULL, 200, '')`);
    await tx.run(
      `INSERT INTO time_entries VALUES ('e', 'a', 's', '2027-01-12', 0, NULL, NULL, '[]', '[]', '[]', 0, 0)`,
    );
    await findTimeEntry(tx, 'e');
    await loadOpenRecords(tx);
    await loadRangeRecords(tx, range);
    await loadHoursRecords(tx, range);
  });

  expect(planSteps).toContainEqual(expect.stringContaining('time_entries_date'));
  expect(planSteps.filter(step => step.startsWith('SCAN'))).toEqual([]);
});
