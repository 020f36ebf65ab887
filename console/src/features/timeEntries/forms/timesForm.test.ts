import { formatDuration } from '@klarzeit/common';
import { expect, test } from 'vitest';
import { createTimesValues, resolveTimes, type TimesValues } from './timesForm';
import { createMoment } from './wallClock';

const timeZone = 'Europe/Berlin';

function resolveEdit(startedAt: string, stoppedAt: string | null, edits: Partial<TimesValues>) {
  const values = createTimesValues({ startedAt, stoppedAt, pauses: [] }, timeZone);
  return resolveTimes({ ...values, ...edits }, timeZone);
}

function resolveTyped(date: string, start: string, end: string, pauses: string[][] = []) {
  const values = {
    date,
    start: createMoment(start),
    end: createMoment(end),
    pauses: pauses.map(([from, to]) => ({ start: createMoment(from), end: createMoment(to) })),
  };
  return resolveTimes(values, timeZone);
}

test.each([
  ['first', '2027-10-31T00:05:00.000Z', '3:55'],
  ['second', '2027-10-31T01:05:00.000Z', '2:55'],
])('editing the end keeps a start in the %s repeated hour', (_, startedAt, expectedDuration) => {
  const { times, workedSeconds } = resolveEdit(startedAt, null, { end: createMoment('05:00') });

  expect(times.startedAt).toBe(startedAt);
  expect(formatDuration(workedSeconds)).toBe(expectedDuration);
});

test('editing the end keeps the seconds of the start', () => {
  const edits = { end: createMoment('10:00') };

  expect(resolveEdit('2027-01-12T07:00:23Z', '2027-01-12T12:00:00Z', edits).times).toMatchObject({
    startedAt: '2027-01-12T07:00:23.000Z',
    stoppedAt: '2027-01-12T09:00:00.000Z',
  });
});

test('editing the start keeps an end that lies days later', () => {
  const edits = { start: createMoment('07:30') };

  expect(resolveEdit('2027-01-12T07:00:00Z', '2027-01-14T09:00:41Z', edits).times.stoppedAt).toBe(
    '2027-01-14T09:00:41.000Z',
  );
});

test('changing the date moves the whole entry', () => {
  const edits = { date: '2027-01-11' };

  expect(resolveEdit('2027-01-12T07:00:00Z', '2027-01-12T09:00:00Z', edits).times).toMatchObject({
    startedAt: '2027-01-11T07:00:00.000Z',
    stoppedAt: '2027-01-11T09:00:00.000Z',
  });
});

test('changing the date keeps the worked seconds', () => {
  const edits = { date: '2027-01-11' };

  expect(resolveEdit('2027-01-12T07:00:05Z', '2027-01-12T09:00:50Z', edits).workedSeconds).toBe(
    7245,
  );
});

test.each([
  ['2027-01-13T07:00:00Z', '2027-01-12T07:00:00.000Z'],
  ['2027-01-13T09:00:41Z', '2027-01-12T09:00:41.000Z'],
  ['2027-01-15T05:00:00Z', '2027-01-14T05:00:00.000Z'],
])('changing the date moves the multi-day end %s to %s', (stoppedAt, expected) => {
  const { times } = resolveEdit('2027-01-12T07:00:00Z', stoppedAt, { date: '2027-01-11' });

  expect(times.stoppedAt).toBe(expected);
});

test("changing the date and the start keeps a multi-day end's day offset", () => {
  const edits = { date: '2027-01-11', start: createMoment('08:30') };

  expect(resolveEdit('2027-01-12T07:00:00Z', '2027-01-14T07:10:00Z', edits).times.stoppedAt).toBe(
    '2027-01-13T07:10:00.000Z',
  );
});

test('changing the date keeps a pause on the second day', () => {
  const pauses = [{ startedAt: '2027-01-13T08:00:00Z', endedAt: '2027-01-13T08:30:00Z' }];
  const recorded = { startedAt: '2027-01-12T07:00:00Z', stoppedAt: '2027-01-13T09:00:00Z', pauses };
  const values = { ...createTimesValues(recorded, timeZone), date: '2027-01-11' };

  expect(resolveTimes(values, timeZone).times.pauses).toEqual([
    { startedAt: '2027-01-12T08:00:00.000Z', endedAt: '2027-01-12T08:30:00.000Z' },
  ]);
});

test('a start after the unedited end does not move the end to the next day', () => {
  const edits = { start: createMoment('11:00') };

  expect(resolveEdit('2027-01-12T07:00:00Z', '2027-01-12T09:00:00Z', edits).problems).toEqual({
    'end.time': 'before_start',
  });
});

test('a recorded end before the recorded start is refused', () => {
  expect(resolveEdit('2027-01-12T07:00:00Z', '2027-01-12T06:30:00Z', {}).problems).toEqual({
    'end.time': 'before_start',
  });
});

test("an end typed in the minute of a pause's end includes that pause", () => {
  const pauses = [{ startedAt: '2027-01-12T08:30:00Z', endedAt: '2027-01-12T09:00:41Z' }];
  const recorded = { startedAt: '2027-01-12T07:00:00Z', stoppedAt: null, pauses };
  const values = { ...createTimesValues(recorded, timeZone), end: createMoment('10:00') };

  expect(resolveTimes(values, timeZone).times?.stoppedAt).toBe('2027-01-12T09:00:41.000Z');
});

test('moving the start back across midnight keeps the end', () => {
  const edits = { date: '2027-01-11', start: createMoment('23:50') };

  expect(resolveEdit('2027-01-11T23:10:00Z', '2027-01-12T01:00:41Z', edits).times.stoppedAt).toBe(
    '2027-01-12T01:00:41.000Z',
  );
});

test.each([
  ['2027-01-12', '18:30', '07:10', '12:40'],
  ['2027-03-28', '01:49', '03:15', '0:26'],
  ['2027-03-27', '22:00', '06:00', '7:00'],
  ['2027-10-30', '22:00', '06:00', '9:00'],
  ['2027-10-31', '02:40', '02:10', '0:30'],
])('%s from %s to %s lasts %s', (date, start, end, expectedDuration) => {
  expect(formatDuration(resolveTyped(date, start, end).workedSeconds)).toBe(expectedDuration);
});

test('a repeated time can be set to its second occurrence', () => {
  const end = { ...createMoment('02:30'), isSecondOccurrence: true };

  expect(resolveEdit('2027-10-30T22:00:00Z', null, { end }).times.stoppedAt).toBe(
    '2027-10-31T01:30:00.000Z',
  );
});

test('a pause after midnight is subtracted from an overnight entry', () => {
  const { workedSeconds } = resolveTyped('2027-01-12', '22:00', '02:00', [['00:30', '00:45']]);

  expect(formatDuration(workedSeconds)).toBe('3:45');
});

test('a time that DST skips is refused', () => {
  expect(resolveTyped('2027-03-28', '01:00', '02:30').problems).toEqual({
    'end.time': 'skipped_time',
  });
});

test('an end equal to the start is refused', () => {
  expect(resolveTyped('2027-01-12', '08:00', '08:00').problems).toEqual({
    'end.time': 'before_start',
  });
});

test('a pause before the start is refused', () => {
  expect(resolveTyped('2027-01-12', '08:00', '10:00', [['07:30', '08:15']]).problems).toEqual({
    'pauses.0.start.time': 'outside_entry',
  });
});

test('overlapping pauses are refused', () => {
  const pauses = [
    ['09:00', '09:30'],
    ['09:15', '09:45'],
  ];

  expect(resolveTyped('2027-01-12', '08:00', '10:00', pauses).problems).toEqual({
    'pauses.1.start.time': 'overlapping',
  });
});
