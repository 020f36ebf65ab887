import { describe, expect, it } from 'vitest';
import { getWeekDates } from '../../lib/calendar';
import { buildRows, filterRows, resolveAssignments } from './schedule';

const night = {
  id: 'night',
  employeeId: 'zofia',
  siteId: 'hotel',
  date: '2027-03-27',
  plannedStart: '22:00',
  startsAt: '2027-03-27T21:00:00Z',
  endsAt: '2027-03-28T04:00:00Z',
};

const schedule = {
  employees: [
    { id: 'zofia', name: 'Zofia Nowak' },
    { id: 'özlem', name: 'Özlem Demir' },
  ],
  sites: [{ id: 'hotel', name: 'Hotel Domblick' }],
  assignments: [night],
  absences: [{ employeeId: 'özlem', firstDate: '2027-03-15', lastDate: '2027-03-23' }],
};

function getRows(moves = []) {
  return buildRows(schedule, resolveAssignments(schedule, moves), getWeekDates('2027-03-22'), 'de');
}

describe('buildRows', () => {
  it('orders names as the language does', () => {
    expect(getRows().map(row => row.employee.name)).toEqual(['Özlem Demir', 'Zofia Nowak']);
  });

  it('totals elapsed time across a daylight saving change', () => {
    expect(getRows()[1].plannedSeconds).toBe(7 * 3600);
  });

  it('marks each day of an absence that began in an earlier week', () => {
    const absentCells = getRows()[0].cells.filter(cell => cell.absence);
    expect(absentCells.map(cell => cell.date)).toEqual(['2027-03-22', '2027-03-23']);
  });

  it('shows the last of several pending moves', () => {
    const rows = getRows([
      { id: 'night', employeeId: 'zofia', date: '2027-03-25' },
      { id: 'night', employeeId: 'özlem', date: '2027-03-26' },
    ]);
    const filledCells = rows.flatMap(row => row.cells).filter(cell => cell.assignments.length);
    expect(filledCells).toMatchObject([{ employeeId: 'özlem', date: '2027-03-26' }]);
  });
});

describe('filterRows', () => {
  it.each([
    ['ozlem', ['özlem']],
    ['dom', ['zofia']],
    ['zofia hotel', ['zofia']],
    ['ozlem hotel', []],
  ])('finds %s', (search, expectedIds) => {
    expect(filterRows(getRows(), search).map(row => row.employee.id)).toEqual(expectedIds);
  });
});
