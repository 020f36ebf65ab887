import type { Schemas } from '@klarzeit/common';
import { ApiRequestError, type PhoneApi } from '../../api/phoneApi';
import { formatInstant } from '../../api/syncPayloads';
import { updateAccount } from '../../db/accountRepository';
import type { Transaction } from '../../db/database';
import { markRecordsRejected } from '../../db/recordRepository';
import {
  deleteSyncOps,
  listSyncOps,
  recordFailedAttempt,
  type SyncOp,
} from '../../db/syncOpRepository';
import { markRevoked } from '../../store/authSlice';
import type { SessionContext } from '../context';

const maxBatchOps = 500;
/** A UTF-16 code unit takes at most 3 bytes in UTF-8, which keeps a body below 1 MB. */
const maxBatchCodeUnits = 330_000;

function toWireOp({ id, table, recordId, payload, createdAt }: SyncOp): Schemas['SyncOp'] {
  return { id, table, recordId, payload, createdAt: formatInstant(createdAt) };
}

function listIds(ops: SyncOp[]): string[] {
  return ops.map(op => op.id);
}

async function loadBatch(context: SessionContext, afterSequence: number): Promise<SyncOp[]> {
  const ops = await context.database.runTransaction(tx =>
    // Read inside the transaction: a fix is released only after its position is committed.
    listSyncOps(tx, {
      afterSequence,
      excludedRecordIds: context.store.getState().timer.locatingFixIds,
      limit: maxBatchOps,
    }),
  );
  let codeUnitCount = 0;
  return ops.filter(op => {
    codeUnitCount += JSON.stringify(toWireOp(op)).length + 1;
    return codeUnitCount <= maxBatchCodeUnits;
  });
}

/** Dequeues the ops answered "accepted" or "rejected", and returns whether that was all. */
async function applyResults(
  tx: Transaction,
  batch: SyncOp[],
  results: Schemas['SyncResult'][],
): Promise<boolean> {
  const statuses = new Map(results.map(result => [result.id, result.status]));
  const accepted = batch.filter(op => statuses.get(op.id) === 'accepted');
  const rejected = batch.filter(op => statuses.get(op.id) === 'rejected');
  const unsettled = batch.filter(op => !accepted.includes(op) && !rejected.includes(op));

  await deleteSyncOps(tx, listIds([...accepted, ...rejected]));
  await recordFailedAttempt(tx, listIds(unsettled), 'retry');
  await markRecordsRejected(
    tx,
    rejected.map(op => op.recordId),
  );
  // An op that changed nothing on the server leaves its ETag equal, yet the phone's copy differs.
  await updateAccount(tx, { planEtag: null });
  return unsettled.length === 0;
}

async function sendBatch(context: SessionContext, api: PhoneApi, batch: SyncOp[]) {
  try {
    const deviceTime = formatInstant(context.device.clock.now());
    return await api.pushSyncOps({ deviceTime, ops: batch.map(toWireOp) });
  } catch (error) {
    if (error instanceof ApiRequestError && !context.isClosed()) {
      await context.database
        .runTransaction(tx => recordFailedAttempt(tx, listIds(batch), error.failure))
        // The request's failure decides what happens next, also when the disk is full.
        .catch(() => undefined);
    }
    throw error;
  }
}

/** Sends every op that is not held, once. Returns whether the server settled them all. */
export async function pushSyncOps(context: SessionContext, api: PhoneApi): Promise<boolean> {
  let isSettled = true;
  let afterSequence = 0;
  for (;;) {
    const batch = await loadBatch(context, afterSequence);
    const lastOp = batch.at(-1);
    if (!lastOp) return isSettled;
    const { results, accessRevoked } = await sendBatch(context, api, batch);
    if (!(await context.database.runTransaction(tx => applyResults(tx, batch, results)))) {
      isSettled = false;
    }
    if (accessRevoked && !context.isClosed()) context.store.dispatch(markRevoked());
    afterSequence = lastOp.sequence;
  }
}
