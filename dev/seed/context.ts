import type { ApiClient, Schemas } from '@klarzeit/common';
import { addDays } from '../api-clients/companyTime';
import type { EmployeeKey } from './sampleCompany';

export type Cleaner = Schemas['Employee'] & { key: EmployeeKey; code: string; phoneApi: ApiClient };

export type SeedContext = {
  api: ApiClient;
  now: Date;
  today: string;
  /** The first day of the previous month. */
  historyStart: string;
  /** The sample employees who are still active, in the sample's order. */
  cleaners: Cleaner[];
  sites: Schemas['Site'][];
};

/** The seed leaves this cleaner's current assignment unstarted, for the developer. */
export const mainCleanerKey: EmployeeKey = 'ayse';

const maxScheduleDays = 42;

export function findCleaner({ cleaners }: SeedContext, key: EmployeeKey): Cleaner | undefined {
  return cleaners.find(cleaner => cleaner.key === key);
}

/** Returns the assignments and absences from `from` to `to`, however long the range is. */
export async function getSchedule(api: ApiClient, from: string, to: string) {
  const schedules = [];
  for (let start = from; start <= to; start = addDays(start, maxScheduleDays)) {
    const end = addDays(start, maxScheduleDays - 1);
    schedules.push(await api.get('/schedule', { query: { from: start, to: end < to ? end : to } }));
  }
  return {
    assignments: schedules.flatMap(schedule => schedule.assignments),
    absences: schedules.flatMap(schedule => schedule.absences),
  };
}
