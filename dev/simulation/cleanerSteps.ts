import { toWallTime } from '../../mobile/src/domain/companyTime';
import type { AssignmentView, Records, TimeEntry, TimerEvent } from '../../mobile/src/domain/types';
import type { Session } from '../../mobile/src/services/session';
import { selectProfile } from '../../mobile/src/store/store';
import { defaultPosition } from '../fake-device/fakeState';
import type { WriteFault } from './appProcess';
import type { Tap } from './model';
import type { SimulatedPhone } from './SimulatedPhone';
import { advanceTime, type World } from './world';

const minuteMs = 60_000;

type Outcome<T> = {
  /** Undefined if the action did not finish. */
  result: T | undefined;
  /** What the phone showed on restarting, if it was killed. */
  recordsAfterKill: Records | null;
};

export function drawWriteFault({ random }: World): WriteFault {
  const kind = random.drawWeighted({ killBefore: 1, killAfter: 1, fail: 1 });
  return { kind, writeCount: random.drawInteger(0, random.drawBoolean(60) ? 8 : 40) };
}

/** Runs `action` and the work that it triggers. A killed app is restarted. */
export async function runOnPhone<T>(
  world: World,
  phone: SimulatedPhone,
  fault: WriteFault | null,
  action: () => Promise<T> | undefined,
): Promise<Outcome<T>> {
  if (fault) world.trace.push(`${phone.name}: ${fault.kind} at write ${fault.writeCount}`);
  phone.process.setWriteFault(fault);
  let result: T | undefined;
  void action()?.then(value => (result = value));
  await world.network.waitUntilIdle();
  phone.process.setWriteFault(null);
  if (phone.process.isAlive()) return { result, recordsAfterKill: null };

  // Offline, so that the records are those that the killed app committed.
  const { controls } = phone.device;
  const { isOnline } = controls.getState();
  controls.update({ isOnline: false });
  await phone.restart();
  const recordsAfterKill = await phone.loadRecords();
  controls.update({ isOnline });
  await world.network.waitUntilIdle();
  return { result, recordsAfterKill };
}

async function reserveTapInstant(world: World, phone: SimulatedPhone): Promise<number> {
  while (world.usedTapInstants.has(phone.device.clock.now())) await advanceTime(world, 1000);
  world.usedTapInstants.add(phone.device.clock.now());
  return phone.device.clock.now();
}

function describeTap(event: TimerEvent, at: number, timeEntry: TimeEntry | null): Tap {
  const isEnding = event === 'resume' || event === 'stop';
  const openPauses = timeEntry?.pauses.filter(pause => pause.endedAt === null) ?? [];
  return {
    event,
    at,
    entryStart: timeEntry?.startedAt ?? at,
    endedPauses: isEnding ? openPauses.map(pause => pause.startedAt) : [],
    note: null,
    expectedLat: undefined,
  };
}

function showsTap(records: Records | null, tap: Tap): boolean {
  const fixes = records?.timeEntries.flatMap(entry => entry.gpsFixes) ?? [];
  return fixes.some(fix => fix.capturedAt === tap.at);
}

function sendTap(session: Session, tap: Tap, view: AssignmentView) {
  const entryId = view.timeEntry?.id ?? '';
  return {
    start: () => session.startTimeEntry(view.id),
    pause: () => session.pauseTimeEntry(entryId),
    resume: () => session.resumeTimeEntry(entryId),
    stop: () => session.stopTimeEntry(entryId, tap.note ?? ''),
  }[tap.event]();
}

/** Taps a button that the phone shows. With `isStopForced`, that is Stop. */
export async function tapTimerButton(
  world: World,
  phone: SimulatedPhone,
  fault: WriteFault | null,
  isStopForced = false,
): Promise<void> {
  const { random, model } = world;
  const at = await reserveTapInstant(world, phone);
  const views = await phone.loadViews();
  const openView = random.drawItem(views.filter(view => /running|paused/.test(view.status)));
  const view = openView ?? random.drawItem(views.filter(({ canStart }) => canStart));
  const session = phone.getSession();
  if (!view || !session || (isStopForced && !openView)) return;

  const toggleEvent = view.status === 'paused' ? 'resume' : 'pause';
  const openEvent = isStopForced || random.drawBoolean(35) ? 'stop' : toggleEvent;
  const tap = describeTap(openView ? openEvent : 'start', at, view.timeEntry);
  if (tap.event === 'stop' && random.drawBoolean(50)) tap.note = `Notiz ✓ ${at}`;
  const gps = random.drawWeighted({ instant: 6, unavailable: 1, hanging: 2 });
  const lat = defaultPosition.lat + random.drawInteger(0, 500) / 1e5;
  const positions = {
    instant: { ...defaultPosition, lat },
    unavailable: null,
    hanging: 'hanging',
  } as const;
  phone.device.controls.update({ position: positions[gps] });
  if (!fault) tap.expectedLat = gps === 'instant' ? lat : null;

  const outcome = await runOnPhone(world, phone, fault, () => sendTap(session, tap, view));
  const status = outcome.result?.status;
  const isRecorded = status ? status === 'ok' : showsTap(outcome.recordsAfterKill, tap);
  if (isRecorded) model.taps.push(tap);
  const summary = `${tap.event} at ${at} of entry ${tap.entryStart}`;
  world.trace.push(`${phone.name}: ${summary}: ${status ?? 'killed'}, recorded: ${isRecorded}`);
}

export async function requestCorrection(
  world: World,
  phone: SimulatedPhone,
  fault: WriteFault | null,
): Promise<void> {
  const { random, model } = world;
  const at = await reserveTapInstant(world, phone);
  const views = await phone.loadViews();
  const targets = views.flatMap(view => view.correctionTargets);
  const target = random.drawItem(targets.filter(({ reasons }) => reasons.length > 0));
  const reason = random.drawItem(target?.reasons ?? []);
  const session = phone.getSession();
  if (!target || !reason || !session) return;

  const { timeEntry, plannedTimes } = target;
  const knownStart = timeEntry?.startedAt ?? plannedTimes?.startsAt ?? at;
  const start = (Math.floor(knownStart / minuteMs) - random.drawInteger(20, 60)) * minuteMs;
  const typedStop = start + random.drawInteger(5, 50) * minuteMs;
  // Typing the recorded minute leaves the stop as it is, seconds included.
  const recordedStop = timeEntry?.stoppedAt ?? typedStop;
  const stop =
    Math.floor(recordedStop / minuteMs) * minuteMs === typedStop ? recordedStop : typedStop;
  const { utcOffsets } = selectProfile(phone.services.store.getState());
  const note = `Request ${at}`;
  const input = {
    reason,
    note,
    start: toWallTime(start, utcOffsets),
    stop: toWallTime(stop, utcOffsets),
  };
  const { result, recordsAfterKill } = await runOnPhone(world, phone, fault, () =>
    session.requestCorrection(target, input),
  );

  const records = recordsAfterKill ?? (await phone.loadRecords());
  const isRecorded = result
    ? result === 'ok'
    : records.correctionRequests.some(request => request.note === note);
  if (isRecorded) model.requests.set(note, { start, stop });
  // A request also stops an open entry: both are stored, or neither.
  const wasOpen = timeEntry?.stoppedAt === null;
  if (isRecorded && wasOpen) model.taps.push(describeTap('stop', at, timeEntry));
  world.trace.push(`${phone.name}: ${note}: ${result ?? 'killed'}, recorded: ${isRecorded}`);
}

export async function signIn(world: World, phone: SimulatedPhone, fault: WriteFault | null) {
  const { code } = world;
  if (code) await runOnPhone(world, phone, fault, () => phone.services.signIn(code));
}
