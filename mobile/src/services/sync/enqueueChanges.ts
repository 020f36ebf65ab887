import type { RecordChange } from '../../api/syncPayloads';
import type { Transaction } from '../../db/database';
import { insertSyncOps } from '../../db/syncOpRepository';
import type { Device } from '../../device/Device';

export async function enqueueChanges(
  tx: Transaction,
  device: Device,
  changes: RecordChange[],
): Promise<void> {
  const createdAt = device.clock.now();
  await insertSyncOps(
    tx,
    changes.map(change => ({ ...change, id: device.createId(), createdAt })),
  );
}
