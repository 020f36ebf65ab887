import type { Schemas } from '@klarzeit/common';
import { parseOptionalInstant } from '../../mobile/src/api/parsePlan';
import { locateGpsFix } from '../../mobile/src/domain/gps';
import { sumWorkedSeconds } from '../../mobile/src/domain/workedTime';
import { getCompanyDateTime } from '../api-clients/companyTime';

export type FakeRecords = Pick<
  Schemas['Plan'],
  'assignments' | 'sites' | 'timeEntries' | 'correctionRequests'
>;

type Result = Omit<Schemas['SyncResult'], 'id'>;
type Entry = Schemas['PlanTimeEntry'];

const accepted: Result = { status: 'accepted' };
const missingParent: Result = { status: 'retry' };
const unknownAssignment: Result = { status: 'rejected', code: 'unknown_assignment' };

export function deriveEntryFields(entry: Entry): void {
  const pauses = entry.pauses.map(pause => ({
    startedAt: Date.parse(pause.startedAt),
    endedAt: parseOptionalInstant(pause.endedAt),
  }));
  const stoppedAt = parseOptionalInstant(entry.stoppedAt);
  const isPaused = pauses.some(pause => pause.endedAt === null);
  entry.status = stoppedAt === null ? (isPaused ? 'paused' : 'running') : 'done';
  entry.workedSeconds = sumWorkedSeconds([
    { startedAt: Date.parse(entry.startedAt), stoppedAt, pauses },
  ]);
}

function applyTimeEntry(records: FakeRecords, id: string, payload: Schemas['TimeEntryPayload']) {
  const { assignmentId, startedAt, stoppedAt = null, note = null } = payload;
  const entry = records.timeEntries.find(stored => stored.id === id);
  if (entry) {
    if (!entry.corrected) entry.stoppedAt ??= stoppedAt;
    entry.note ??= note;
    return accepted;
  }
  const assignment = records.assignments.find(stored => stored.id === assignmentId);
  if (!assignment) return unknownAssignment;
  records.timeEntries.push({
    id,
    assignmentId,
    siteId: payload.siteId ?? assignment.siteId,
    date: getCompanyDateTime(new Date(startedAt)).date,
    status: 'running',
    startedAt,
    stoppedAt,
    workedSeconds: 0,
    note,
    corrected: false,
    correctionReason: null,
    voided: false,
    pauses: [],
    gpsFixes: [],
    corrections: [],
  });
  return accepted;
}

function applyPause(entry: Entry, id: string, payload: Schemas['PausePayload']): void {
  if (entry.corrected) return;
  const { startedAt, endedAt = null } = payload;
  const pause = entry.pauses.find(stored => stored.id === id);
  if (pause) pause.endedAt ??= endedAt;
  else entry.pauses.push({ id, startedAt, endedAt });
}

function applyGpsFix(
  records: FakeRecords,
  entry: Entry,
  id: string,
  { event, capturedAt, lat, lng, accuracyM }: Schemas['GpsFixPayload'],
): void {
  if (entry.gpsFixes.some(stored => stored.id === id)) return;
  const site = records.sites.find(stored => stored.id === entry.siteId);
  const fix = { id, event, capturedAt: 0, distanceM: null, flag: 'no_location' } as const;
  const hasPosition = site && lat != null && lng != null;
  const locatedFix =
    hasPosition && locateGpsFix(fix, { lat, lng, accuracyM: accuracyM ?? 0 }, site);
  entry.gpsFixes.push({ ...(locatedFix || fix), capturedAt });
}

function applyCorrectionRequest(records: FakeRecords, op: Schemas['SyncOp']): Result {
  if (records.correctionRequests.some(stored => stored.id === op.recordId)) return accepted;
  const payload = op.payload as Schemas['CorrectionRequestPayload'];
  const { assignmentId = null, timeEntryId = null, note = null } = payload;
  const subject = timeEntryId
    ? records.timeEntries.find(({ id }) => id === timeEntryId)
    : records.assignments.find(({ id }) => id === assignmentId);
  if (!subject) return timeEntryId ? missingParent : unknownAssignment;
  records.correctionRequests.push({
    ...payload,
    id: op.recordId,
    assignmentId,
    timeEntryId,
    siteId: subject.siteId,
    note,
    status: 'pending',
    declineReason: null,
    createdAt: op.createdAt,
  });
  return accepted;
}

function applyEntryChild(records: FakeRecords, op: Schemas['SyncOp']): Result {
  const payload = op.payload as Schemas['PausePayload'] & Schemas['GpsFixPayload'];
  const entry = records.timeEntries.find(({ id }) => id === payload.timeEntryId);
  if (!entry) return missingParent;
  if (op.table === 'pauses') applyPause(entry, op.recordId, payload);
  else applyGpsFix(records, entry, op.recordId, payload);
  return accepted;
}

/** Merges ops by the write-once rule. Unlike the server, it keeps no history and sets no flags. */
export function applySyncOps(
  records: FakeRecords,
  ops: Schemas['SyncOp'][],
  rejectedEntryIds: Set<string>,
): Schemas['SyncResult'][] {
  function applyOp(op: Schemas['SyncOp']): Result {
    const { payload } = op;
    if ('timeEntryId' in payload && rejectedEntryIds.has(payload.timeEntryId ?? '')) {
      return { status: 'rejected', code: 'entry_rejected' };
    }
    if (op.table === 'correction_requests') return applyCorrectionRequest(records, op);
    if (op.table !== 'time_entries') return applyEntryChild(records, op);
    const result = applyTimeEntry(records, op.recordId, payload as Schemas['TimeEntryPayload']);
    if (result.status === 'rejected') rejectedEntryIds.add(op.recordId);
    return result;
  }
  const results = ops.map(op => ({ id: op.id, ...applyOp(op) }));
  records.timeEntries.forEach(deriveEntryFields);
  return results;
}
