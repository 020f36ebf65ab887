import { and, eq, gt, inArray, notInArray, sql } from 'drizzle-orm';
import type { Transaction } from './database';
import { syncOps } from './schema';

export type SyncOp = typeof syncOps.$inferSelect;
export type NewSyncOp = Omit<SyncOp, 'sequence' | 'attempts' | 'lastError'>;

export async function insertSyncOps(tx: Transaction, ops: NewSyncOp[]): Promise<void> {
  await tx.insert(syncOps).values(ops);
}

export async function updateSyncOpPayload(
  tx: Transaction,
  recordId: string,
  payload: SyncOp['payload'],
): Promise<void> {
  await tx.update(syncOps).set({ payload }).where(eq(syncOps.recordId, recordId));
}

export async function countSyncOps(tx: Transaction): Promise<number> {
  return tx.$count(syncOps);
}

/** Returns queued ops, oldest first. */
export async function listSyncOps(
  tx: Transaction,
  filter: { afterSequence: number; excludedRecordIds: string[]; limit: number },
): Promise<SyncOp[]> {
  return tx
    .select()
    .from(syncOps)
    .where(
      and(
        gt(syncOps.sequence, filter.afterSequence),
        notInArray(syncOps.recordId, filter.excludedRecordIds),
      ),
    )
    .orderBy(syncOps.sequence)
    .limit(filter.limit);
}

export async function deleteSyncOps(tx: Transaction, ids: string[]): Promise<void> {
  await tx.delete(syncOps).where(inArray(syncOps.id, ids));
}

export async function deleteAllSyncOps(tx: Transaction): Promise<void> {
  await tx.delete(syncOps);
}

export async function recordFailedAttempt(
  tx: Transaction,
  ids: string[],
  lastError: string,
): Promise<void> {
  await tx
    .update(syncOps)
    .set({ attempts: sql`${syncOps.attempts} + 1`, lastError })
    .where(inArray(syncOps.id, ids));
}
