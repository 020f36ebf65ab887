import type { Schemas } from '@klarzeit/common';
import type { Position } from '../device/Device';
import type { CorrectionRequest, GpsFix, Instant, Pause, TimeEntry } from '../domain/types';

/** A record as it stands, and the id of the entry or request that it belongs to. */
export type RecordChange = Pick<Schemas['SyncOp'], 'table' | 'recordId' | 'payload'> & {
  ownerId: string;
};

export function formatInstant(instant: Instant): string {
  return new Date(instant).toISOString();
}

function formatOptionalInstant(instant: Instant | null): string | null {
  return instant === null ? null : formatInstant(instant);
}

export function describeTimeEntry(entry: TimeEntry): RecordChange {
  const { id, assignmentId, note } = entry;
  if (assignmentId === null) throw new Error(`time entry ${id} has no assignmentId`);
  return {
    table: 'time_entries',
    recordId: id,
    ownerId: id,
    payload: {
      assignmentId,
      siteId: entry.site.id,
      startedAt: formatInstant(entry.startedAt),
      stoppedAt: formatOptionalInstant(entry.stoppedAt),
      note,
    },
  };
}

export function describePause(timeEntryId: string, pause: Pause): RecordChange {
  return {
    table: 'pauses',
    recordId: pause.id,
    ownerId: timeEntryId,
    payload: {
      timeEntryId,
      startedAt: formatInstant(pause.startedAt),
      endedAt: formatOptionalInstant(pause.endedAt),
    },
  };
}

export function describeGpsFix(
  timeEntryId: string,
  fix: GpsFix,
  position?: Position,
): RecordChange {
  return {
    table: 'gps_fixes',
    recordId: fix.id,
    ownerId: timeEntryId,
    payload: {
      timeEntryId,
      event: fix.event,
      capturedAt: formatInstant(fix.capturedAt),
      ...position,
    },
  };
}

export function describeCorrectionRequest(request: CorrectionRequest): RecordChange {
  const { id, assignmentId, timeEntryId, reason, note } = request;
  return {
    table: 'correction_requests',
    recordId: id,
    ownerId: id,
    payload: {
      assignmentId,
      timeEntryId,
      reason,
      startedAt: formatInstant(request.startedAt),
      stoppedAt: formatInstant(request.stoppedAt),
      note,
    },
  };
}
