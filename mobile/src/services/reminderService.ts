import { loadOpenRecords } from '../db/recordRepository';
import type { Reminder } from '../device/Device';
import { listReminders } from '../domain/reminders';
import { createTaskQueue } from '../domain/taskQueue';
import { isOpen } from '../domain/timerState';
import { reportError, type SessionContext } from './context';

export type ReminderService = ReturnType<typeof createReminderService>;

/** Keeps the system's reminders equal to those of the open entries. No method rejects. */
export function createReminderService(context: SessionContext) {
  const { device, store, database, translate } = context;
  const enqueue = createTaskQueue();
  let scheduledJson: string | null = null;

  async function loadReminders(): Promise<Reminder[]> {
    const records = await database.runTransaction(loadOpenRecords);
    const { language } = store.getState().language;
    return records.timeEntries.filter(isOpen).flatMap(entry => {
      const assignment = records.assignments.find(({ id }) => id === entry.assignmentId) ?? null;
      const values = { site: entry.site.name };
      return listReminders(entry, assignment).map(({ kind, triggerAt }) => ({
        id: `${kind}-${entry.id}`,
        triggerAt,
        title: translate(`reminder.${kind}Title`, values, language),
        body: translate(`reminder.${kind}Body`, values, language),
        channelName: translate('reminder.channel', {}, language),
      }));
    });
  }

  async function scheduleChangedReminders(): Promise<void> {
    const reminders = await loadReminders();
    const json = JSON.stringify(reminders);
    if (json === scheduledJson) return;
    scheduledJson = null;
    await device.notifications.cancelAll();
    for (const reminder of reminders) {
      if (reminder.triggerAt > device.clock.now()) await device.notifications.schedule(reminder);
    }
    scheduledJson = json;
  }

  function refreshReminders(): Promise<void> {
    return enqueue(async () => {
      if (!context.isClosed()) await scheduleChangedReminders();
    }).catch(error => reportError(context, error));
  }

  return {
    refreshReminders,

    /** Asks for the permission, then schedules again what the system may have dropped without it. */
    async enableReminders(): Promise<void> {
      try {
        await device.notifications.requestPermission();
      } catch (error) {
        reportError(context, error);
      }
      scheduledJson = null;
      await refreshReminders();
    },

    waitUntilIdle: () => enqueue(async () => undefined),
  };
}
