import { and, between, eq, getTableColumns, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { getViewId } from '../domain/assignmentViews';
import type { CorrectionRequest, DateRange, Records, Site, TimeEntry } from '../domain/types';
import type { Transaction } from './database';
import { assignments, correctionRequests, sites, syncOps, timeEntries } from './schema';

export function hasQueuedOp(ownerId: SQLiteColumn): SQL<boolean> {
  return sql`exists (select 1 from ${syncOps} where ${syncOps.ownerId} = ${ownerId})`.mapWith(
    Boolean,
  );
}

/** drizzle ignores the fields of `record` that are no columns. */
export function toRow<T extends { site: Site }>(record: T): T & { siteId: string } {
  return { ...record, siteId: record.site.id };
}

function selectAssignments(tx: Transaction, condition: SQL | undefined) {
  const { siteId, ...columns } = getTableColumns(assignments);
  return tx
    .select({ ...columns, site: sites })
    .from(assignments)
    .innerJoin(sites, eq(siteId, sites.id))
    .where(condition);
}

function selectTimeEntries(tx: Transaction, condition: SQL | undefined) {
  const { siteId, ...columns } = getTableColumns(timeEntries);
  return tx
    .select({ ...columns, site: sites, isUnsent: hasQueuedOp(timeEntries.id) })
    .from(timeEntries)
    .innerJoin(sites, eq(siteId, sites.id))
    .where(condition);
}

function selectCorrectionRequests(tx: Transaction, condition: SQL | undefined) {
  const { siteId, ...columns } = getTableColumns(correctionRequests);
  return tx
    .select({ ...columns, site: sites, isUnsent: hasQueuedOp(correctionRequests.id) })
    .from(correctionRequests)
    .innerJoin(sites, eq(siteId, sites.id))
    .where(condition);
}

export async function findTimeEntry(tx: Transaction, id: string): Promise<TimeEntry | undefined> {
  return selectTimeEntries(tx, eq(timeEntries.id, id)).get();
}

/** There is more than one only when the employee has used two phones. */
export async function listOpenTimeEntries(tx: Transaction): Promise<TimeEntry[]> {
  return selectTimeEntries(tx, and(isNull(timeEntries.stoppedAt), eq(timeEntries.isVoided, false)));
}

/** Loads what the AssignmentViews with the ids `viewIds` are built from. */
export async function loadViewRecords(tx: Transaction, viewIds: string[]): Promise<Records> {
  const entries = await selectTimeEntries(
    tx,
    or(inArray(timeEntries.assignmentId, viewIds), inArray(timeEntries.id, viewIds)),
  );
  const entryIds = entries.map(({ id }) => id);
  return {
    assignments: await selectAssignments(tx, inArray(assignments.id, viewIds)),
    timeEntries: entries,
    correctionRequests: await selectCorrectionRequests(
      tx,
      or(
        inArray(correctionRequests.assignmentId, viewIds),
        inArray(correctionRequests.timeEntryId, entryIds),
      ),
    ),
  };
}

export async function loadOpenRecords(tx: Transaction): Promise<Records> {
  return loadViewRecords(tx, (await listOpenTimeEntries(tx)).map(getViewId));
}

/** Loads the views of the dates in `range`, and those of open entries of any date. */
export async function loadRangeRecords(tx: Transaction, { from, to }: DateRange): Promise<Records> {
  const planned = await tx
    .select({ id: assignments.id })
    .from(assignments)
    .where(between(assignments.date, from, to));
  const recorded = await tx
    .select({ id: timeEntries.id, assignmentId: timeEntries.assignmentId })
    .from(timeEntries)
    .where(or(between(timeEntries.date, from, to), isNull(timeEntries.stoppedAt)));
  const viewIds = new Set([...planned.map(({ id }) => id), ...recorded.map(getViewId)]);
  return loadViewRecords(tx, [...viewIds]);
}

/** Loads the entries and requests of the dates in `range`, without assignments. */
export async function loadHoursRecords(tx: Transaction, { from, to }: DateRange): Promise<Records> {
  return {
    assignments: [],
    timeEntries: await selectTimeEntries(tx, between(timeEntries.date, from, to)),
    correctionRequests: await selectCorrectionRequests(
      tx,
      between(correctionRequests.date, from, to),
    ),
  };
}

export async function saveTimeEntry(tx: Transaction, entry: TimeEntry): Promise<void> {
  await tx.delete(timeEntries).where(eq(timeEntries.id, entry.id));
  await tx.insert(timeEntries).values(toRow(entry));
}

export async function insertCorrectionRequest(
  tx: Transaction,
  request: CorrectionRequest,
): Promise<void> {
  await tx.insert(correctionRequests).values(toRow(request));
}

/** Marks the entries and requests with the ids `recordIds`. Other ids have no effect. */
export async function markRecordsRejected(tx: Transaction, recordIds: string[]): Promise<void> {
  await tx.update(timeEntries).set({ isRejected: true }).where(inArray(timeEntries.id, recordIds));
  await tx
    .update(correctionRequests)
    .set({ status: 'rejected' })
    .where(inArray(correctionRequests.id, recordIds));
}
