import {
  buildAssignment,
  buildContext,
  buildRecords,
  buildTimeEntry,
} from '../testing/buildRecords';
import { buildTodayView } from './todayView';

const assignments = [
  buildAssignment('evening', '16:00', '18:00'),
  buildAssignment('early', '06:00', '08:30'),
  buildAssignment('morning', '09:30', '11:30'),
  buildAssignment('yesterday', '2027-01-11 18:30', '2027-01-11 20:00'),
  buildAssignment('tomorrow', '2027-01-13 00:30', '2027-01-13 02:00'),
];

function buildToday(now, timeEntries = []) {
  return buildTodayView(buildRecords(assignments, timeEntries), buildContext(now));
}

const listIds = today => today.items.map(item => item.id);

test("Today lists the day's assignments by planned start", () => {
  expect(listIds(buildToday('08:00'))).toEqual(['early', 'morning', 'evening']);
});

test("Today lists tomorrow's assignment once its start window is open", () => {
  expect(listIds(buildToday('23:30'))).toContain('tomorrow');
});

test('an entry left open yesterday is the hero', () => {
  const today = buildToday('07:10', [buildTimeEntry('yesterday', '2027-01-11 18:30', null)]);

  expect(today.hero).toMatchObject({ id: 'yesterday', status: 'running' });
});

test('a night shift stays on Today after its Stop', () => {
  const today = buildToday('04:00', [buildTimeEntry('yesterday', '2027-01-11 18:30', '03:30')]);

  expect(today.items[0]).toMatchObject({ id: 'yesterday', status: 'done' });
});

test.each([
  ['04:00', 'early', 'the next assignment, before its start window'],
  ['09:00', 'morning', 'the due assignment, not the overdue one'],
  ['13:00', 'morning', 'the latest overdue assignment while none is due'],
])('at %s the hero is %s: %s', (now, expectedId) => {
  expect(buildToday(now).hero.id).toBe(expectedId);
});

test('when everything is done there is no hero', () => {
  const today = buildToday('19:00', [
    buildTimeEntry('early', '06:00', '07:00'),
    buildTimeEntry('morning', '09:30', '10:30'),
    buildTimeEntry('evening', '16:00', '17:00'),
  ]);

  expect(today).toMatchObject({ hero: null, doneCount: 3, workedSeconds: 3 * 3600 });
});
