import type { Language } from '@klarzeit/common';
import type { Database } from '../db/database';
import type { Device } from '../device/Device';
import type { ViewContext } from '../domain/assignmentViews';
import { floorToSecond } from '../domain/companyTime';
import type { ReminderKind } from '../domain/types';
import { selectProfile, type AppStore } from '../store/store';

export type TranslationKey =
  | 'reminder.channel'
  | `reminder.${ReminderKind}${'Title' | 'Body'}`
  | `demo.${'employeeName' | 'noteKey' | 'noteAlarm' | 'noteRooms'}`
  | `demo.${'correctionReason' | 'declineReason'}`;

export type Translate = (
  key: TranslationKey,
  values: Record<string, string>,
  language: Language,
) => string;

export type AppContext = {
  device: Device;
  store: AppStore;
  translate: Translate;
  /** Called after stored records have changed; resolves once the screens have reloaded them. */
  onRecordsChanged(): Promise<void>;
};

export type SessionContext = AppContext & {
  database: Database;
  /** True after sign-out, when work that is still in flight must leave no trace. */
  isClosed(): boolean;
};

export function getViewContext({ device, store }: AppContext): ViewContext {
  return {
    now: floorToSecond(device.clock.now()),
    utcOffsets: selectProfile(store.getState()).utcOffsets,
  };
}

export function reportError({ device }: AppContext, error: unknown): void {
  device.crashReports.report(error instanceof Error ? error : new Error(String(error)));
}
