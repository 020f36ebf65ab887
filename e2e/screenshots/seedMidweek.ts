import { signInManager, type ManagerClient } from '../../dev/api-clients/clients';
import {
  addDays,
  getCompanyDate,
  getIsoWeekday,
  toInstant,
} from '../../dev/api-clients/companyTime';
import { seedCompany } from '../../dev/seed/seedCompany';
import { consoleUrl, settings } from '../stack/settings';

const isoWednesday = 3;

/**
 * The first Wednesday after today. A past one would not do: the server's clock is real, and it
 * would report the rest of that week as missed.
 */
const date = addDays(getCompanyDate(1), (isoWednesday - getIsoWeekday(getCompanyDate(1)) + 7) % 7);

/** Returns the instant of the wall `time` (HH:mm) on the day that the images show. */
export function getMidweekInstant(time: string): Date {
  return new Date(toInstant(date, time));
}

/** Seeds the sample company as of `time`, and returns its manager and its first cleaner's code. */
export async function seedMidweek(time: string) {
  // Steps that the server refuses for a future date, such as a payment, appear in no image.
  const { logins } = await seedCompany(consoleUrl, settings.dataDirectory, getMidweekInstant(time));
  const [cleaner] = logins.employees;
  if (!cleaner) throw new Error('seedCompany returned no employee');
  const manager = await signInManager({ serverUrl: consoleUrl }, logins.manager);
  return { manager, signInCode: cleaner.code };
}

/** Clears the `clock_skew` flag of the entries that lie ahead of the server's clock. */
export async function reviewFutureEntries({ api }: ManagerClient): Promise<void> {
  const { items } = await api.get('/time-entries', { query: { needsReview: true, limit: 500 } });
  for (const { id } of items.filter(({ flags }) => flags.includes('clock_skew'))) {
    await api.post('/time-entries/{id}/review', { path: { id }, body: {} });
  }
}
