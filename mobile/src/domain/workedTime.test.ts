import vectors from '@klarzeit/common/test-vectors/timeEntries.json';
import fc from 'fast-check';
import { calculateWorkedSeconds, sumWorkedSeconds } from './workedTime';

test.each(vectors.workedTime)('worked time: $name', vector => {
  const times = {
    startedAt: Date.parse(vector.startedAt),
    stoppedAt: Date.parse(vector.stoppedAt),
    pauses: vector.pauses.map(({ startedAt, endedAt }) => ({
      startedAt: Date.parse(startedAt),
      endedAt: endedAt === null ? null : Date.parse(endedAt),
    })),
  };

  expect(calculateWorkedSeconds(times, 0)).toBe(vector.expectedSeconds);
});

test('a running entry counts up to now', () => {
  expect(calculateWorkedSeconds({ startedAt: 0, stoppedAt: null, pauses: [] }, 61_900)).toBe(61);
});

test('a paused entry stands still', () => {
  const times = { startedAt: 0, stoppedAt: null, pauses: [{ startedAt: 5000, endedAt: null }] };

  expect(calculateWorkedSeconds(times, 60_000)).toBe(5);
});

test('a total equals the count of seconds that lie in an entry and outside its pauses', () => {
  const instant = fc.integer({ min: 0, max: 60 }).map(second => second * 1000);
  const pause = fc.record({ startedAt: instant, endedAt: fc.option(instant) });
  const entry = fc.record({ startedAt: instant, stoppedAt: instant, pauses: fc.array(pause) });
  const isWorked = ({ startedAt, stoppedAt, pauses }, at) =>
    startedAt <= at &&
    at < stoppedAt &&
    !pauses.some(p => p.startedAt <= at && at < (p.endedAt ?? stoppedAt));
  const instants = Array.from({ length: 60 }, (_, second) => second * 1000);

  fc.assert(
    fc.property(fc.array(entry, { maxLength: 3 }), entries => {
      const expected = instants.filter(at => entries.some(times => isWorked(times, at))).length;
      expect(sumWorkedSeconds(entries)).toBe(expected);
    }),
    { seed: 1, numRuns: 500 },
  );
});
