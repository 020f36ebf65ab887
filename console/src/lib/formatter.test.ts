import { expect, test } from 'vitest';
import { createFormatter } from './formatter';

const english = createFormatter('en', 'Europe/Berlin');
const arabic = createFormatter('ar', 'Europe/Berlin');

test("shows an instant in the company's time zone", () => {
  expect(english.formatDateTime('2027-07-04T22:30:00Z', 'dayMonth')).toBe('5 July, 00:30');
});

test('marks a range of instants that ends on the next day', () => {
  expect(english.formatTimeRange('2027-01-12T17:30:00Z', '2027-01-13T06:10:00Z')).toBe(
    '18:30–07:10 +1',
  );
});

test('isolates a time range as left-to-right in Arabic', () => {
  expect(arabic.formatWallTimeRange('22:00', '02:00')).toBe('\u206622:00–02:00 +1\u2069');
});

test('writes Arabic dates with Latin digits', () => {
  expect(arabic.formatDate('2027-01-12', 'dayMonth')).toBe('12 يناير');
});

test('formats cents as euros in German', () => {
  expect(createFormatter('de', 'Europe/Berlin').formatMoney(123_450)).toBe('1.234,50\u00a0€');
});

test('describes a past instant in its largest whole unit', () => {
  const nowMs = Date.parse('2027-01-12T12:00:00Z');
  expect(english.formatRelativeTime('2027-01-12T09:10:00Z', nowMs)).toBe('2 hours ago');
});
