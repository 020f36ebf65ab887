import { describeGpsFix, describePause, describeTimeEntry } from '../api/syncPayloads';
import type { Transaction } from '../db/database';
import {
  findTimeEntry,
  listOpenTimeEntries,
  loadViewRecords,
  saveTimeEntry,
} from '../db/recordRepository';
import { buildAssignmentView, getViewId, type ViewContext } from '../domain/assignmentViews';
import { toLocalDate } from '../domain/companyTime';
import { endOpenPauses, isEventAllowed, normalizeNote } from '../domain/timerState';
import type { GpsFix, Instant, TimeEntry, TimerEvent } from '../domain/types';
import { selectIsRevoked } from '../store/store';
import { holdFix, releaseFix } from '../store/timerSlice';
import { getViewContext, reportError, type SessionContext } from './context';
import { completeGpsFix, ensureLocationPermission, requestPosition } from './locationService';
import type { ReminderService } from './reminderService';
import { enqueueChanges } from './sync/enqueueChanges';
import type { SyncService } from './sync/syncService';

export type TimerResult =
  | { status: 'ok' }
  /** The entry is already in another state, as after a double tap. */
  | { status: 'ignored' }
  | { status: 'already_open'; openViewId: string; siteName: string }
  | { status: 'not_startable' }
  | { status: 'access_revoked' }
  | { status: 'storage_failed' };

/** `before` is null for a new entry. */
type Transition = { before: TimeEntry | null; after: TimeEntry };

type GetTransition = (tx: Transaction, time: ViewContext) => Promise<Transition | TimerResult>;

/** Writes further records in the event's transaction, so that both are stored or neither. */
type WriteRelated = (tx: Transaction) => Promise<void>;

export type TimerService = ReturnType<typeof createTimerService>;

/** Each method resolves once its event is committed, and waits for neither GPS nor network. */
export function createTimerService(
  context: SessionContext,
  sync: SyncService,
  reminders: ReminderService,
) {
  const { device, store, database } = context;

  async function writeTransition(tx: Transaction, { before, after }: Transition, fix: GpsFix) {
    await saveTimeEntry(tx, { ...after, gpsFixes: [...after.gpsFixes, fix] });
    const isEntryChanged = !before || before.stoppedAt !== after.stoppedAt;
    const changedPauses = after.pauses.filter(pause => !before?.pauses.includes(pause));
    await enqueueChanges(tx, device, [
      ...(isEntryChanged ? [describeTimeEntry(after)] : []),
      ...changedPauses.map(pause => describePause(after.id, pause)),
      describeGpsFix(after.id, fix),
    ]);
  }

  async function locateFix(timeEntryId: string, fix: GpsFix): Promise<void> {
    const isGranted = ensureLocationPermission(device).catch(() => false);
    // The system shows one permission dialog at a time.
    if (fix.event === 'start') void isGranted.then(reminders.enableReminders);
    const position = await requestPosition(device, isGranted);
    try {
      if (position && !context.isClosed()) {
        await completeGpsFix(context, timeEntryId, fix, position);
        await context.onRecordsChanged();
      }
    } catch (error) {
      reportError(context, error);
    }
    store.dispatch(releaseFix(fix.id));
    sync.requestSync();
  }

  async function recordEvent(
    event: TimerEvent,
    getTransition: GetTransition,
  ): Promise<TimerResult> {
    if (context.isClosed()) return { status: 'ignored' };
    const time = getViewContext(context);
    const id = device.createId();
    const fix: GpsFix = { id, event, capturedAt: time.now, distanceM: null, flag: 'no_location' };
    store.dispatch(holdFix(id));

    const outcome = await database
      .runTransaction(async tx => {
        const transition = await getTransition(tx, time);
        if ('after' in transition) await writeTransition(tx, transition, fix);
        return transition;
      })
      .catch((error): TimerResult => {
        reportError(context, error);
        return { status: 'storage_failed' };
      });
    if ('status' in outcome) {
      store.dispatch(releaseFix(id));
      return outcome;
    }
    const reload = context.onRecordsChanged();
    void locateFix(outcome.after.id, fix);
    sync.requestSync();
    await reload;
    return { status: 'ok' };
  }

  function changeEntry(
    event: TimerEvent,
    timeEntryId: string,
    getChanges: (entry: TimeEntry, now: Instant) => Partial<TimeEntry>,
    writeRelated?: WriteRelated,
  ): Promise<TimerResult> {
    return recordEvent(event, async (tx, { now }) => {
      const entry = await findTimeEntry(tx, timeEntryId);
      if (!entry || !isEventAllowed(entry, event)) return { status: 'ignored' };
      await writeRelated?.(tx);
      return { before: entry, after: { ...entry, ...getChanges(entry, now) } };
    });
  }

  return {
    startTimeEntry: (assignmentId: string) =>
      recordEvent('start', async (tx, time) => {
        const [openEntry] = await listOpenTimeEntries(tx);
        if (openEntry?.assignmentId === assignmentId) return { status: 'ignored' };
        if (openEntry) {
          const openViewId = getViewId(openEntry);
          return { status: 'already_open', openViewId, siteName: openEntry.site.name };
        }
        if (selectIsRevoked(store.getState())) return { status: 'access_revoked' };
        const records = await loadViewRecords(tx, [assignmentId]);
        const view = buildAssignmentView(assignmentId, records, time);
        if (!view?.canStart) return { status: 'not_startable' };
        const after: TimeEntry = {
          id: device.createId(),
          assignmentId,
          site: view.site,
          date: toLocalDate(time.now, time.utcOffsets),
          startedAt: time.now,
          stoppedAt: null,
          note: null,
          pauses: [],
          gpsFixes: [],
          corrections: [],
          isVoided: false,
          isRejected: false,
          isUnsent: true,
        };
        return { before: null, after };
      }),

    pauseTimeEntry: (timeEntryId: string) =>
      changeEntry('pause', timeEntryId, ({ pauses }, now) => ({
        pauses: [...pauses, { id: device.createId(), startedAt: now, endedAt: null }],
      })),

    resumeTimeEntry: (timeEntryId: string) =>
      changeEntry('resume', timeEntryId, ({ pauses }, now) => ({
        pauses: endOpenPauses(pauses, now),
      })),

    stopTimeEntry: (timeEntryId: string, note = '', writeRelated?: WriteRelated) =>
      changeEntry(
        'stop',
        timeEntryId,
        ({ pauses }, now) => ({
          stoppedAt: now,
          note: normalizeNote(note),
          pauses: endOpenPauses(pauses, now),
        }),
        writeRelated,
      ),
  };
}
