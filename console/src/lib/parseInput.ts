import { normalizeInput } from '@klarzeit/common';
import { countDaysBetween, isDate } from './calendar';

function padToTwoDigits(digits: string): string {
  return digits.padStart(2, '0');
}

/**
 * Returns the cents of "25", "25,50", "25.50", "25,- €" or "1.250,00", or null. "1.250" is null:
 * its separator may mark thousands or decimals.
 */
export function parseMoney(text: string): number | null {
  const amount = normalizeInput(text)
    .replace(/^(?:€|euro?)\s*|\s*(?:€|euro?)$/gi, '')
    .replace(/[.,][-–]+$/, '');
  const match =
    /^(\d{1,9})(?:[.,](\d{0,2}))?$/.exec(amount) ??
    /^()[.,](\d{1,2})$/.exec(amount) ??
    /^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$/.exec(amount) ??
    /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/.exec(amount);
  if (!match) return null;
  const [, euros = '', cents = ''] = match;
  return Number(euros.replace(/\D/g, '')) * 100 + Number(cents.padEnd(2, '0'));
}

/**
 * Returns YYYY-MM-DD for a day-first date such as "1.2.", "1/2/27" or "01022027", or null. Without
 * a year, it is the occurrence nearest to `referenceDate`.
 */
export function parseDate(text: string, referenceDate: string): string | null {
  const input = normalizeInput(text);
  if (isDate(input)) return input;
  const match =
    /^(\d{1,2})[./\-, ]+(\d{1,2})(?:[./\-, ]+(\d{2}|\d{4})?)?$/.exec(input) ??
    /^(\d{2})(\d{2})(\d{2}|\d{4})?$/.exec(input);
  if (!match) return null;
  const [, day = '', month = '', typedYear] = match;
  const referenceYear = Number(referenceDate.slice(0, 4));
  const years = typedYear
    ? [typedYear.padStart(4, '20')]
    : [referenceYear - 1, referenceYear, referenceYear + 1];
  const dates = years
    .map(year => `${year}-${padToTwoDigits(month)}-${padToTwoDigits(day)}`)
    .filter(isDate);
  const getDistance = (date: string) => Math.abs(countDaysBetween(referenceDate, date));
  return dates.sort((first, second) => getDistance(first) - getDistance(second))[0] ?? null;
}

export function parseInteger(text: string): number | null {
  const digits = normalizeInput(text);
  return /^\d+$/.test(digits) ? Number(digits) : null;
}
