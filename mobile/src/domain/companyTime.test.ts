import fc from 'fast-check';
import { berlinOffsets } from '../testing/buildRecords';
import { findInstants, minuteMs, toCompanyDayjs, toInstant } from './companyTime';

const anyMinute = fc
  .integer({ min: Date.UTC(2026, 5) / minuteMs, max: Date.UTC(2028, 5) / minuteMs })
  .map(minute => minute * minuteMs);

function formatCompanyTime(instant) {
  return toCompanyDayjs(instant, berlinOffsets).format('YYYY-MM-DD HH:mm');
}

test('2027-07-04T22:30Z is 5 July, 00:30 in Berlin', () => {
  expect(formatCompanyTime(Date.parse('2027-07-04T22:30Z'))).toBe('2027-07-05 00:30');
});

test('a wall time that DST skips moves forward', () => {
  expect(toInstant('2027-03-28', '02:30', berlinOffsets)).toBe(
    Date.parse('2027-03-28T03:30+02:00'),
  );
});

test('a wall time that DST repeats has two instants', () => {
  expect(findInstants('2027-10-31', '02:30', berlinOffsets)).toEqual([
    Date.parse('2027-10-31T02:30+02:00'),
    Date.parse('2027-10-31T02:30+01:00'),
  ]);
});

test('wall times agree with the time zone database', () => {
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/Berlin',
    dateStyle: 'short',
    timeStyle: 'short',
  });

  fc.assert(
    fc.property(anyMinute, instant => formatCompanyTime(instant) === format.format(instant)),
    { seed: 1, numRuns: 500 },
  );
});

test('an instant is among the instants of its wall time', () => {
  fc.assert(
    fc.property(anyMinute, instant => {
      const [date, time] = formatCompanyTime(instant).split(' ');
      return findInstants(date, time, berlinOffsets).includes(instant);
    }),
    { seed: 1, numRuns: 500 },
  );
});
