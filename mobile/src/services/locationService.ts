import { describeGpsFix } from '../api/syncPayloads';
import { findTimeEntry, saveTimeEntry } from '../db/recordRepository';
import { updateSyncOpPayload } from '../db/syncOpRepository';
import type { Device, Position } from '../device/Device';
import { locateGpsFix } from '../domain/gps';
import type { GpsFix } from '../domain/types';
import type { SessionContext } from './context';

const locationTimeoutMs = 10_000;

export async function ensureLocationPermission({ location }: Device): Promise<boolean> {
  const status = await location.getPermission();
  return (status === 'undetermined' ? await location.requestPermission() : status) === 'granted';
}

/** Resolves to null without permission, on failure, or after 10 s, the permission dialog included. */
export function requestPosition(
  device: Device,
  isGranted: Promise<boolean>,
): Promise<Position | null> {
  const deadline = device.clock.now() + locationTimeoutMs;
  async function getPositionIfGranted(): Promise<Position | null> {
    const hasPermission = await isGranted;
    const remainingMs = deadline - device.clock.now();
    return hasPermission && remainingMs > 0 ? device.location.getPosition(remainingMs) : null;
  }
  return new Promise(resolve => {
    const cancelTimeout = device.clock.setTimeout(() => resolve(null), locationTimeoutMs);
    getPositionIfGranted()
      .then(resolve, () => resolve(null))
      .finally(cancelTimeout);
  });
}

/** Adds `position` to a stored fix whose op is still held. */
export async function completeGpsFix(
  { database }: SessionContext,
  timeEntryId: string,
  fix: GpsFix,
  position: Position,
): Promise<void> {
  await database.runTransaction(async tx => {
    await updateSyncOpPayload(tx, fix.id, describeGpsFix(timeEntryId, fix, position).payload);
    const entry = await findTimeEntry(tx, timeEntryId);
    if (!entry) return;
    const gpsFixes = entry.gpsFixes.map(stored =>
      stored.id === fix.id ? locateGpsFix(fix, position, entry.site) : stored,
    );
    await saveTimeEntry(tx, { ...entry, gpsFixes });
  });
}
