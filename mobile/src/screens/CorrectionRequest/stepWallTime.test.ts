import { stepHour, stepMinutes } from './stepWallTime';

test.each([
  ['08:00', 1, '08:05'],
  ['08:02', 1, '08:05'],
  ['08:02', -1, '08:00'],
  ['08:00', -1, '07:55'],
  ['23:55', 1, '00:00'],
  ['830', 1, '08:35'],
])('stepMinutes(%s, %i) is %s', (text, sign, expectedTime) => {
  expect(stepMinutes(text, sign)).toBe(expectedTime);
});

test.each([
  ['08:02', 1, '09:02'],
  ['00:30', -1, '23:30'],
  ['', 1, '13:00'],
])('stepHour(%s, %i) is %s', (text, sign, expectedTime) => {
  expect(stepHour(text, sign)).toBe(expectedTime);
});
