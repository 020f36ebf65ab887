import { and, eq, inArray, isNotNull, lt, ne, not, notInArray, or, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { LocalDate, Records, Site } from '../domain/types';
import type { Transaction } from './database';
import { hasQueuedOp, toRow } from './recordRepository';
import { accounts, assignments, correctionRequests, sites, timeEntries } from './schema';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const maxRowsPerInsert = 500;

/** Inserts the rows whose id is not stored yet. */
async function insertMissingRows<Table extends SQLiteTable>(
  tx: Transaction,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  for (let index = 0; index < rows.length; index += maxRowsPerInsert) {
    await tx
      .insert(table)
      .values(rows.slice(index, index + maxRowsPerInsert))
      .onConflictDoNothing();
  }
}

async function replaceSites(tx: Transaction, records: { site: Site }[]): Promise<void> {
  const sitesById = new Map(records.map(({ site }) => [site.id, site]));
  // Retained entries refer to sites that are missing between these two statements.
  await tx.run(sql`PRAGMA defer_foreign_keys=ON`);
  await tx.delete(sites).where(inArray(sites.id, [...sitesById.keys()]));
  await insertMissingRows(tx, sites, [...sitesById.values()]);
}

async function deleteUnusedSites(tx: Transaction): Promise<void> {
  const conditions = [assignments, timeEntries, correctionRequests].map(table =>
    notInArray(sites.id, tx.select({ id: table.siteId }).from(table)),
  );
  await tx.delete(sites).where(and(...conditions));
}

/**
 * Deletes the entries that the server's version replaces. Unsent ones stay unless a manager
 * corrected them. Rejected ones exist only here, and stay while they are open or recent.
 */
async function deleteReplacedEntries(tx: Transaction, records: Records, oldestDate: LocalDate) {
  const pulledIds = records.timeEntries.map(({ id }) => id);
  const correctedIds = records.timeEntries
    .filter(entry => entry.corrections.length > 0 || entry.isVoided)
    .map(({ id }) => id);
  const isReplaceable = or(
    eq(timeEntries.isRejected, false),
    inArray(timeEntries.id, pulledIds),
    and(isNotNull(timeEntries.stoppedAt), lt(timeEntries.date, oldestDate)),
  );
  await tx
    .delete(timeEntries)
    .where(
      or(
        inArray(timeEntries.id, correctedIds),
        and(not(hasQueuedOp(timeEntries.id)), isReplaceable),
      ),
    );
}

async function deleteReplacedRequests(tx: Transaction, oldestDate: LocalDate) {
  const isReplaceable = or(
    ne(correctionRequests.status, 'rejected'),
    lt(correctionRequests.date, oldestDate),
  );
  await tx
    .delete(correctionRequests)
    .where(and(not(hasQueuedOp(correctionRequests.id)), isReplaceable));
}

/** Replaces the stored records with pulled ones, keeping what the server does not have yet. */
export async function replaceRecords(
  tx: Transaction,
  records: Records,
  oldestDate: LocalDate,
): Promise<void> {
  await tx.delete(assignments);
  await deleteReplacedEntries(tx, records, oldestDate);
  await deleteReplacedRequests(tx, oldestDate);
  await replaceSites(tx, [
    ...records.assignments,
    ...records.timeEntries,
    ...records.correctionRequests,
  ]);
  await insertMissingRows(tx, assignments, records.assignments.map(toRow));
  await insertMissingRows(tx, timeEntries, records.timeEntries.map(toRow));
  await insertMissingRows(tx, correctionRequests, records.correctionRequests.map(toRow));
  await deleteUnusedSites(tx);
}

/** Deletes everything except the queue and the records that it belongs to. */
export async function deleteSentRecords(tx: Transaction): Promise<void> {
  await tx.delete(accounts);
  await tx.delete(assignments);
  await tx.delete(timeEntries).where(not(hasQueuedOp(timeEntries.id)));
  await tx.delete(correctionRequests).where(not(hasQueuedOp(correctionRequests.id)));
  await deleteUnusedSites(tx);
}
