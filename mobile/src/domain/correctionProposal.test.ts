import {
  buildAssignment,
  buildContext,
  buildRecords,
  buildTimeEntry,
  parseBerlinTime,
} from '../testing/buildRecords';
import { buildAssignmentView } from './assignmentViews';
import { getDefaultProposal, resolveProposal } from './correctionProposal';

const morning = buildAssignment('a', '08:00', '10:00');
const later = buildContext('2027-12-01 12:00');

function buildTarget(assignment, entry?) {
  const records = buildRecords([assignment], entry ? [entry] : []);
  return buildAssignmentView('a', records, later).correctionTargets[0];
}

function resolveForPlan(plannedStart, start, stop) {
  const target = buildTarget(buildAssignment('a', plannedStart, plannedStart));
  return resolveProposal(target, { start, stop }, later);
}

test.each([
  ['forgot_start', '08:40', '09:50', { start: '08:00', stop: '09:50' }],
  ['forgot_stop', '08:05', '17:00', { start: '08:05', stop: '10:00' }],
  ['forgot_stop', '08:05', null, { start: '08:05', stop: '10:00' }],
  ['stopped_by_mistake', '08:05', '08:06', { start: '08:05', stop: '10:00' }],
])('the defaults for %s of an entry from %s to %s', (reason, start, stop, expected) => {
  const target = buildTarget(morning, buildTimeEntry('a', start, stop));

  expect(getDefaultProposal(target, reason, later)).toEqual(expected);
});

test('the default stop is never in the future', () => {
  const defaults = getDefaultProposal(buildTarget(morning), 'forgot_start', buildContext('09:10'));

  expect(defaults).toEqual({ start: '08:00', stop: '09:10' });
});

test('a stop before the start is on the next day', () => {
  expect(resolveForPlan('22:00', '22:00', '6')).toMatchObject({
    stoppedAt: parseBerlinTime('2027-01-13 06:00'),
    endsNextDay: true,
  });
});

test.each([
  ['00:30', '23:45', '2027-01-11 23:45'],
  ['23:30', '00:15', '2027-01-13 00:15'],
  ['06:00', '19:00', '2027-01-12 19:00'],
])('with a planned start at %s, a start at %s is %s', (plannedStart, start, expected) => {
  expect(resolveForPlan(plannedStart, start, '03:00').startedAt).toBe(parseBerlinTime(expected));
});

test('01:49 to 03:15 on the day that DST starts is 26 minutes', () => {
  expect(resolveForPlan('2027-03-28 01:45', '01:49', '03:15').workedSeconds).toBe(26 * 60);
});

test('22:00 to 06:00 on the night that DST ends is 9 hours', () => {
  expect(resolveForPlan('2027-10-30 22:00', '22:00', '06:00').workedSeconds).toBe(9 * 3600);
});

test.each(['2027-10-31T02:05:17+02:00', '2027-10-31T02:05:17+01:00'])(
  'an unchanged start keeps its instant %s',
  text => {
    const startedAt = Date.parse(text);
    const target = buildTarget(morning, buildTimeEntry('a', '08:00', null, { startedAt }));

    expect(resolveProposal(target, { start: '02:05', stop: '05:00' }, later).startedAt).toBe(
      startedAt,
    );
  },
);

test('recorded pauses are deducted', () => {
  const pause = { id: 'p', startedAt: parseBerlinTime('09:00'), endedAt: parseBerlinTime('09:15') };
  const target = buildTarget(morning, buildTimeEntry('a', '08:00', null, { pauses: [pause] }));

  expect(resolveProposal(target, { start: '8', stop: '10' }, later).workedSeconds).toBe(6300);
});

test.each([
  ['25:00', '10:00', 'invalid_start'],
  ['08:00', '', 'invalid_stop'],
  ['08:00', '8', 'empty'],
  ['08:00', '12:01', 'in_future'],
  ['08:00', '09:00', 'unchanged'],
])('%s to "%s" is refused as %s', (start, stop, error) => {
  const target = buildTarget(morning, buildTimeEntry('a', '08:00', '09:00'));

  expect(resolveProposal(target, { start, stop }, buildContext('12:00'))).toEqual({ error });
});
