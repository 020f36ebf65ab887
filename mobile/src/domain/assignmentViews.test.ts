import {
  buildAssignment,
  buildContext,
  buildRecords,
  buildTimeEntry,
  parseBerlinTime,
} from '../testing/buildRecords';
import { buildAssignmentView } from './assignmentViews';

const morning = buildAssignment('a', '08:00', '10:00');

function buildView(assignment, now, timeEntries = []) {
  return buildAssignmentView('a', buildRecords([assignment], timeEntries), buildContext(now));
}

test.each([
  ['06:59', 'planned', false],
  ['07:00', 'planned', true],
  ['23:59', 'planned', true],
  ['2027-01-13 00:00', 'missed', false],
])('at %s an assignment from 08:00 is %s, and canStart is %s', (now, status, canStart) => {
  expect(buildView(morning, now)).toMatchObject({ status, canStart });
});

test('before the start window the view says when it opens', () => {
  expect(buildView(morning, '06:00').startOpensAt).toBe(parseBerlinTime('07:00'));
});

test('an assignment at 00:30 can be started from 23:30 the day before', () => {
  const assignment = buildAssignment('a', '2027-01-13 00:30', '2027-01-13 02:00');

  expect(buildView(assignment, '23:29').canStart).toBe(false);
  expect(buildView(assignment, '23:30').canStart).toBe(true);
});

test('an overnight assignment can be started until its planned end', () => {
  const assignment = buildAssignment('a', '22:00', '2027-01-13 06:00');

  expect(buildView(assignment, '2027-01-13 05:59').canStart).toBe(true);
  expect(buildView(assignment, '2027-01-13 06:00').status).toBe('missed');
});

test.each([
  ['2027-01-12', '2027-01-13', 8],
  ['2027-03-27', '2027-03-28', 7],
  ['2027-10-30', '2027-10-31', 9],
])('22:00 on %s to 06:00 on %s is planned as %i h', (date, nextDate, expectedHours) => {
  const assignment = buildAssignment('a', `${date} 22:00`, `${nextDate} 06:00`);

  expect(buildView(assignment, '08:00').plannedSeconds).toBe(expectedHours * 3600);
});

test('an assignment whose entry was voided can be started again', () => {
  const voidedEntry = buildTimeEntry('a', '08:00', '08:01', { isVoided: true });

  expect(buildView(morning, '09:00', [voidedEntry])).toMatchObject({
    canStart: true,
    workedSeconds: 0,
  });
});

test('of two entries the open one is shown', () => {
  const entries = [buildTimeEntry('a', '08:00', null), buildTimeEntry('a', '08:05', '09:00')];

  expect(buildView(morning, '09:30', entries).status).toBe('running');
});

test.each([
  ['10:14', null],
  ['10:15', 'plannedEnd'],
  ['22:00', 'maxDuration'],
])('at %s the due reminder of an open entry is %s', (now, expectedReminder) => {
  const view = buildView(morning, now, [buildTimeEntry('a', '08:00', null)]);

  expect(view.dueReminder).toBe(expectedReminder);
});

test('work that starts after the planned end gets no planned-end reminder', () => {
  expect(buildView(morning, '11:30', [buildTimeEntry('a', '11:00', null)]).dueReminder).toBeNull();
});
