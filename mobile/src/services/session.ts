import { findAccount } from '../db/accountRepository';
import type { Database } from '../db/database';
import {
  loadHoursRecords,
  loadOpenRecords,
  loadRangeRecords,
  loadViewRecords,
} from '../db/recordRepository';
import { countSyncOps } from '../db/syncOpRepository';
import type { DateRange } from '../domain/types';
import type { AppContext, SessionContext } from './context';
import { createCorrectionRequestService } from './correctionRequestService';
import { createReminderService } from './reminderService';
import type { SyncService } from './sync/syncService';
import { createTimerService } from './timerService';

export type Session = ReturnType<typeof startSession>;

function createQueries({ runTransaction }: Database) {
  return {
    loadRangeRecords: (range: DateRange) => runTransaction(tx => loadRangeRecords(tx, range)),
    loadHoursRecords: (range: DateRange) => runTransaction(tx => loadHoursRecords(tx, range)),
    loadViewRecords: (viewId: string) => runTransaction(tx => loadViewRecords(tx, [viewId])),
    loadOpenRecords: () => runTransaction(loadOpenRecords),
    loadQueueStatus: () =>
      runTransaction(async tx => ({
        pendingCount: await countSyncOps(tx),
        lastSyncAt: (await findAccount(tx))?.lastSyncAt ?? null,
      })),
  };
}

/** Starts the services of one employee or of the demo. The session closes `database`. */
export function startSession(
  appContext: AppContext,
  database: Database,
  createSync: (context: SessionContext) => SyncService,
) {
  let isClosed = false;
  const context: SessionContext = {
    ...appContext,
    database,
    isClosed: () => isClosed,
    async onRecordsChanged() {
      const reload = appContext.onRecordsChanged();
      void reminders.refreshReminders();
      await reload;
    },
  };
  const reminders = createReminderService(context);
  const sync = createSync(context);
  const timer = createTimerService(context, sync, reminders);
  const stopSyncing = sync.startSyncing();
  void reminders.refreshReminders();

  return {
    ...createQueries(database),
    ...timer,
    ...createCorrectionRequestService(context, sync, timer),
    syncNow: sync.syncNow,
    refreshReminders: reminders.refreshReminders,
    async close(): Promise<void> {
      isClosed = true;
      stopSyncing();
      await Promise.all([reminders.waitUntilIdle(), database.close()]);
    },
  };
}
