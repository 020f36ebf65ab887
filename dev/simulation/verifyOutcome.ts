import type { Schemas } from '@klarzeit/common';
import { expect } from 'vitest';
import { sumWorkedSeconds } from '../../mobile/src/domain/workedTime';
import { injectedWriteErrorMessage } from './appProcess';
import { listTimeEntries } from './managerSteps';
import { countWorkedSeconds, deriveDeviceTimes, listEntryTaps, type Model } from './model';
import type { SimulatedPhone } from './SimulatedPhone';
import type { World } from './world';

type Entry = Schemas['TimeEntry'];

const parseOptional = (text?: string | null) => (text ? Date.parse(text) : null);

/** Returns the instant of the Start tap, or null for an entry that a manager created. */
function getEntryStart(entry: Entry): number | null {
  if (entry.history.some(event => event.kind === 'created')) return null;
  return Date.parse(getDeviceTimes(entry).startedAt);
}

/** Returns the times that the phones had set before any manager changed them. */
function getDeviceTimes(entry: Entry) {
  return entry.history.find(event => event.before)?.before ?? entry;
}

function listConflicts(entry: Entry, table: Schemas['SyncTable']) {
  return entry.history.flatMap(({ deviceRecord }) =>
    deviceRecord?.table === table ? [deviceRecord] : [],
  );
}

function verifyFixes(model: Model, entry: Entry, entryStart: number): void {
  const taps = listEntryTaps(model, entryStart);
  const storedFixes = entry.gpsFixes.map(fix => `${Date.parse(fix.capturedAt)} ${fix.event}`);
  const expectedFixes = taps.map(tap => `${tap.at} ${tap.event}`);
  expect(storedFixes.sort(), 'one fix per tap').toEqual(expectedFixes.sort());
  for (const { at, expectedLat } of taps.filter(tap => tap.expectedLat !== undefined)) {
    const fix = entry.gpsFixes.find(({ capturedAt }) => Date.parse(capturedAt) === at);
    expect(fix?.lat, `the position of tap ${at}`).toBe(expectedLat);
  }
}

/** Each Stop is either applied or in the history as a conflict, and so is its note. */
function verifyStops(model: Model, entry: Entry, entryStart: number): void {
  const taps = listEntryTaps(model, entryStart);
  const stops = taps.filter(tap => tap.event === 'stop');
  const applied = getDeviceTimes(entry);
  const entryConflicts = listConflicts(entry, 'time_entries');

  const storedStops = [applied.stoppedAt, ...entryConflicts.map(record => record.endedAt)];
  expect(storedStops.flatMap(text => parseOptional(text) ?? []).sort(), 'stops').toEqual(
    stops.map(tap => tap.at).sort(),
  );
  const storedNotes = [entry.note, ...entryConflicts.map(record => record.note)];
  expect(new Set(storedNotes.filter(Boolean)), 'notes').toEqual(
    new Set(stops.map(tap => tap.note).filter(Boolean)),
  );
}

/** Each pause and pause end is either applied or in the history as a conflict. */
function verifyPauses(model: Model, entry: Entry, entryStart: number): void {
  const taps = listEntryTaps(model, entryStart);
  const applied = getDeviceTimes(entry);
  const storedPauses = [...applied.pauses, ...listConflicts(entry, 'pauses')].map(pause => ({
    start: Date.parse(pause.startedAt),
    end: parseOptional(pause.endedAt),
  }));
  expect(new Set(storedPauses.map(pause => pause.start)), 'pauses').toEqual(
    new Set(taps.filter(tap => tap.event === 'pause').map(tap => tap.at)),
  );

  const expectedEnds = taps.flatMap(tap => tap.endedPauses.map(start => `${start}/${tap.at}`));
  // A pause that no tap ended is shown as ending with its entry, but not before its own start.
  const stop = parseOptional(applied.stoppedAt) ?? NaN;
  const derivedEnds = storedPauses.map(({ start }) => `${start}/${Math.max(start, stop)}`);
  const storedEnds = storedPauses
    .flatMap(({ start, end }) => (end === null ? [] : `${start}/${end}`))
    .filter(key => expectedEnds.includes(key) || !derivedEnds.includes(key));
  expect(storedEnds.sort(), 'pause ends').toEqual(expectedEnds.sort());
}

function verifyEntry(model: Model, entry: Entry): void {
  const entryStart = getEntryStart(entry);
  if (entryStart !== null) {
    verifyFixes(model, entry, entryStart);
    verifyStops(model, entry, entryStart);
    verifyPauses(model, entry, entryStart);
  }
  const expectedTimes = model.managerTimes.has(entry.id)
    ? model.managerTimes.get(entry.id)
    : deriveDeviceTimes(model, entryStart ?? NaN);
  expect(expectedTimes, 'the entry has been stopped').not.toBeUndefined();
  const expectedSeconds = expectedTimes ? countWorkedSeconds(expectedTimes) : 0;
  expect(entry.workedSeconds, 'worked seconds').toBe(expectedSeconds);
  const hasConflict = entry.history.some(event => event.kind === 'device_conflict');
  expect(entry.flags.includes('sync_conflict'), 'the sync_conflict flag').toBe(hasConflict);
}

async function verifyRequests({ manager, model }: World): Promise<void> {
  const storedRequests: string[] = [];
  for (const status of ['pending', 'accepted', 'declined'] as const) {
    const { items } = await manager.get('/correction-requests', { query: { status } });
    storedRequests.push(
      ...items.map(
        item => `${item.note} ${Date.parse(item.stoppedAt) - Date.parse(item.startedAt)}`,
      ),
    );
  }
  const expectedRequests = [...model.requests].map(
    ([note, { start, stop }]) => `${note} ${stop - start}`,
  );
  expect(storedRequests.sort(), 'correction requests').toEqual(expectedRequests.sort());
}

async function verifyPhone(phone: SimulatedPhone, entries: Entry[]): Promise<void> {
  const queueStatus = await phone.getSession()?.loadQueueStatus();
  expect(queueStatus?.pendingCount, `the queue of phone ${phone.name}`).toBe(0);

  const { timeEntries } = await phone.loadRecords();
  const shownSeconds = timeEntries.map(entry => [
    entry.id,
    entry.isVoided ? 0 : sumWorkedSeconds([entry]),
  ]);
  expect(Object.fromEntries(shownSeconds), `the entries on phone ${phone.name}`).toEqual(
    Object.fromEntries(entries.map(entry => [entry.id, entry.workedSeconds])),
  );

  const { crashReports, reminders } = phone.device.controls;
  expect(crashReports.filter(error => error.message !== injectedWriteErrorMessage)).toEqual([]);
  expect(reminders, `the reminders of phone ${phone.name}`).toEqual([]);
}

export async function verifyOutcome(world: World): Promise<void> {
  const { manager, model } = world;
  expect(world.network.unexpectedFailures).toEqual([]);
  expect((await manager.get('/rejected-ops')).items, 'rejected ops').toEqual([]);

  const entries: Entry[] = [];
  for (const { id } of await listTimeEntries(world)) {
    entries.push(await manager.get('/time-entries/{id}', { path: { id } }));
  }
  const starts = model.taps.filter(tap => tap.event === 'start').map(tap => tap.at);
  expect(
    entries.flatMap(entry => getEntryStart(entry) ?? []).sort(),
    'one entry per Start',
  ).toEqual(starts.sort());
  for (const entry of entries) {
    world.trace.push(`verifying ${JSON.stringify(entry)}`);
    verifyEntry(model, entry);
    world.trace.pop();
  }
  await verifyRequests(world);
  for (const phone of world.phones) await verifyPhone(phone, entries);
}
