import { expect, it } from 'vitest';
import { listItems } from './groups';

const today = '2027-01-12';
const nowMs = Date.parse('2027-01-12T09:00:00Z');

function listGroups(assignments, { absences = [], unplannedEntries = [] } = {}) {
  const schedule = { employees: [{ id: 'ayse' }], sites: [{ id: 'hotel' }], absences };
  const defaults = { employeeId: 'ayse', date: today, endsAt: '2027-01-12T10:00:00Z' };
  return listItems(
    { date: today, schedule, unplannedEntries },
    assignments.map(assignment => ({ ...defaults, ...assignment })),
    nowMs,
  ).map(item => item.group);
}

it.each([
  ['late', { status: 'late' }],
  ['missing', { status: 'late', endsAt: '2027-01-12T09:00:00Z' }],
  ['missing', { status: 'missed', date: '2027-01-11' }],
  ['cover', { status: 'late', needsCover: true }],
  ['substituted', { status: 'planned', date: '2027-01-13' }],
  ['running', { status: 'running', date: '2027-01-13' }],
])('puts an assignment in %s: %o', (expectedGroup, assignment) => {
  expect(listGroups([assignment])).toEqual([expectedGroup]);
});

it('does not count an absent employee as missing', () => {
  const absences = [{ employeeId: 'ayse', firstDate: '2027-01-11', lastDate: '2027-01-11' }];
  expect(listGroups([{ status: 'missed', date: '2027-01-11' }], { absences })).toEqual([]);
});

it('lists an open entry that has no assignment', () => {
  const unplannedEntries = [{ employeeId: 'ayse', siteId: 'hotel', status: 'paused' }];
  expect(listGroups([], { unplannedEntries })).toEqual(['paused']);
});
