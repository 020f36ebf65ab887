import type { Schemas } from '@klarzeit/common';

// The model shares no code with the phone or the server. It knows what people did, and in which
// order batches arrived. No two taps have the same instant, so an instant identifies its tap.

export type Tap = {
  event: Schemas['TimerEvent'];
  at: number;
  /** The instant of the entry's Start. */
  entryStart: number;
  /** The start instants of the pauses that a Resume or a Stop ended. */
  endedPauses: number[];
  note: string | null;
  /** Undefined when a fault may have come between the tap and its position. */
  expectedLat: number | null | undefined;
};

export type Times = { start: number; stop: number; pauses: { start: number; end: number }[] };

export type Model = {
  taps: Tap[];
  /** The proposed times of each correction request, by its unique note. */
  requests: Map<string, { start: number; stop: number }>;
  /** A manager's latest times by entry id. Null means voided. */
  managerTimes: Map<string, Times | null>;
  /** "start/end" of each stop and pause end, in the order in which they first reached the server. */
  arrivals: Set<string>;
};

export function createModel(): Model {
  return { taps: [], requests: new Map(), managerTimes: new Map(), arrivals: new Set() };
}

export function recordArrivals(model: Model, ops: Schemas['SyncOp'][]): void {
  for (const op of ops.filter(({ table }) => table === 'time_entries' || table === 'pauses')) {
    const payload = op.payload as Schemas['TimeEntryPayload'] & Schemas['PausePayload'];
    const end = payload.stoppedAt ?? payload.endedAt;
    if (end) model.arrivals.add(`${Date.parse(payload.startedAt)}/${Date.parse(end)}`);
  }
}

/** Of several taps that end what began at `start`, the first to arrive counts. */
function findFirstArrived(model: Model, start: number, taps: Tap[]): Tap | undefined {
  const tapsByKey = new Map(taps.map(tap => [`${start}/${tap.at}`, tap]));
  return [...model.arrivals].map(key => tapsByKey.get(key)).find(tap => tap !== undefined);
}

export function listEntryTaps(model: Model, entryStart: number): Tap[] {
  return model.taps.filter(tap => tap.entryStart === entryStart);
}

/** Returns the times of an entry that no manager has changed, or undefined if it has no Stop. */
export function deriveDeviceTimes(model: Model, entryStart: number): Times | undefined {
  const taps = listEntryTaps(model, entryStart);
  const stops = taps.filter(tap => tap.event === 'stop');
  const stop = findFirstArrived(model, entryStart, stops)?.at;
  if (stop === undefined) return undefined;
  const pauses = taps
    .filter(tap => tap.event === 'pause')
    .map(({ at }) => {
      const endingTaps = taps.filter(tap => tap.endedPauses.includes(at));
      return { start: at, end: findFirstArrived(model, at, endingTaps)?.at ?? stop };
    });
  return { start: entryStart, stop, pauses };
}

/** Counts second by second. */
export function countWorkedSeconds({ start, stop, pauses }: Times): number {
  let secondCount = 0;
  for (let at = start; at < stop; at += 1000) {
    if (!pauses.some(pause => pause.start <= at && at < pause.end)) secondCount++;
  }
  return secondCount;
}
