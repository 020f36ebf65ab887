import { expect, test } from 'vitest';
import { formatDuration, formatTimer } from './duration';

test.each([
  [0, '0:00'],
  [59, '0:00'],
  [6300, '1:45'],
  [160 * 3600, '160:00'],
])('formatDuration(%i) is %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test('formatTimer shows hours, minutes and seconds', () => {
  expect(formatTimer(4328)).toBe('01:12:08');
});
