import { buildAssignment, buildContext, buildRecords } from '../testing/buildRecords';
import { getMinMonthOffset, getPlanRange, getWeekRange } from './planRange';
import { buildWeekView } from './weekView';

function buildWeek(today, weekOffset, assignments = []) {
  const context = buildContext(`${today} 08:00`);
  return buildWeekView(getWeekRange(today, weekOffset), buildRecords(assignments), context);
}

test('the week of 2027-01-01 is 2026-W53, and the next is 2027-W01', () => {
  expect(buildWeek('2027-01-01', 0)).toMatchObject({ isoWeekYear: 2026, isoWeek: 53 });
  expect(buildWeek('2027-01-01', 1)).toMatchObject({ isoWeekYear: 2027, isoWeek: 1 });
});

test('a Sunday ends its week', () => {
  expect(buildWeek('2027-01-17', 0)).toMatchObject({ from: '2027-01-11', to: '2027-01-17' });
});

test('planned time is summed by day and week', () => {
  const week = buildWeek('2027-01-12', 0, [
    buildAssignment('a', '08:00', '10:00'),
    buildAssignment('b', '2027-01-17 08:00', '2027-01-17 09:00'),
  ]);

  expect(week.days.map(day => day.plannedSeconds / 3600)).toEqual([0, 2, 0, 0, 0, 0, 1]);
  expect(week.plannedSeconds).toBe(3 * 3600);
});

test('the stored plan covers whole weeks, 8 back to 4 ahead', () => {
  expect(getPlanRange('2027-01-12')).toEqual({ from: '2026-11-16', to: '2027-02-14' });
});

test('hours go back to the month in which the stored plan starts', () => {
  expect(getMinMonthOffset('2027-01-12')).toBe(-2);
});
