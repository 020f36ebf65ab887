import type { ApiClient, Schemas } from '@klarzeit/common';
import { v5 as createNameBasedUuid } from 'uuid';

type SyncOp = Schemas['SyncOp'];

export type Position = Pick<Schemas['GpsFixPayload'], 'lat' | 'lng' | 'accuracyM' | 'mocked'>;

/** What a phone has recorded of one time entry. Instants are RFC 3339. */
export type Shift = {
  timeEntryId: string;
  assignmentId: string;
  startedAt: string;
  stoppedAt?: string;
  note?: string;
  pauses?: { startedAt: string; endedAt?: string }[];
  /** The position of every fix. Without one, the fixes have no location. */
  position?: Position;
};

const maxOpsPerRequest = 500;
const metersPerLatitudeDegree = 111_195;

export function getPositionNorthOf(
  site: { lat: number; lng: number },
  distanceM: number,
): Position {
  return { lat: site.lat + distanceM / metersPerLatitudeDegree, lng: site.lng, accuracyM: 12 };
}

/** The op's id derives from its content, so creating it again gives a replay. */
export function createSyncOp(
  table: SyncOp['table'],
  recordId: string,
  payload: SyncOp['payload'],
): SyncOp {
  const id = createNameBasedUuid(JSON.stringify(payload), recordId);
  return { id, table, recordId, payload, createdAt: new Date().toISOString() };
}

/** Returns the ops of the entry, its pauses, and one fix per timer event. */
export function createShiftOps(shift: Shift): SyncOp[] {
  const { timeEntryId, pauses = [], position, ...entry } = shift;
  const deriveId = (name: string) => createNameBasedUuid(name, timeEntryId);
  const createFixOps = (event: Schemas['TimerEvent'], capturedAt?: string) =>
    capturedAt === undefined
      ? []
      : [
          createSyncOp('gps_fixes', deriveId(`${event} ${capturedAt}`), {
            timeEntryId,
            event,
            capturedAt,
            ...position,
          }),
        ];
  return [
    createSyncOp('time_entries', timeEntryId, entry),
    ...createFixOps('start', entry.startedAt),
    ...pauses.flatMap(pause => [
      createSyncOp('pauses', deriveId(pause.startedAt), { timeEntryId, ...pause }),
      ...createFixOps('pause', pause.startedAt),
      ...createFixOps('resume', pause.endedAt),
    ]),
    ...createFixOps('stop', entry.stoppedAt),
  ];
}

/** Pushes `ops` through POST /sync, and throws unless the server accepts each one. */
export async function pushSyncOps(phone: ApiClient, ops: SyncOp[]): Promise<void> {
  for (let offset = 0; offset < ops.length; offset += maxOpsPerRequest) {
    const { results } = await phone.post('/sync', {
      body: {
        deviceTime: new Date().toISOString(),
        ops: ops.slice(offset, offset + maxOpsPerRequest),
      },
    });
    const refusal = results.find(({ status }) => status !== 'accepted');
    if (refusal) throw new Error(`POST /sync refused an op: ${JSON.stringify(refusal)}`);
  }
}
