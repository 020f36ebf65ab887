import type { Schemas, Tone } from '@klarzeit/common';
import { AlarmClock, ArrowLeftRight, UserRoundSearch, type LucideIcon } from 'lucide-react';
import { statusIcons } from '../../components/StatusChip';
import { findAbsence, indexById, type Assignment, type Employee } from '../plan/schedule';

/** In the order of the page: what needs the manager comes first. */
export const groupStyles = {
  cover: { tone: 'paused', icon: UserRoundSearch },
  late: { tone: 'missed', icon: AlarmClock },
  missing: { tone: 'missed', icon: statusIcons.missed },
  running: { tone: 'running', icon: statusIcons.running },
  paused: { tone: 'paused', icon: statusIcons.paused },
  planned: { tone: 'planned', icon: statusIcons.planned },
  done: { tone: 'done', icon: statusIcons.done },
  substituted: { tone: 'planned', icon: ArrowLeftRight },
} satisfies Record<string, { tone: Tone; icon: LucideIcon }>;

export type GroupName = keyof typeof groupStyles;

export const groupNames = Object.keys(groupStyles) as GroupName[];

/** An assignment, or an open entry that has none. */
export type TodayItem = {
  id: string;
  group: GroupName;
  employee: Employee;
  site: Schemas['ScheduleSite'];
  assignment?: Assignment;
  entry?: Schemas['ScheduleEntry'];
  absence?: Schemas['Absence'];
};

function getGroup(assignment: Assignment, today: string, nowMs: number): GroupName {
  const { status, needsCover, date, endsAt } = assignment;
  if (needsCover) return 'cover';
  if (status === 'missed' || (status === 'late' && Date.parse(endsAt) <= nowMs)) return 'missing';
  return status === 'planned' && date > today ? 'substituted' : status;
}

export function listItems(
  { date: today, schedule, unplannedEntries }: Schemas['TodaySchedule'],
  assignments: Assignment[],
  nowMs: number,
): TodayItem[] {
  const employeesById = indexById(schedule.employees);
  const sitesById = indexById(schedule.sites);
  const plannedItems = assignments

    .map(assignment => {
      const { id, employee, site, timeEntry: entry } = assignment;
      const absence = findAbsence(schedule.absences, assignment);
      const group = getGroup(assignment, today, nowMs);
      return { id, group, employee, site, assignment, entry, absence };
    })
    // Someone who was absent yesterday is not missing.
    .filter(({ group, absence }) => group !== 'missing' || !absence);
  const unplannedItems = unplannedEntries.flatMap(entry => {
    const employee = employeesById.get(entry.employeeId);
    const site = sitesById.get(entry.siteId);
    return employee && site ? [{ id: entry.id, group: entry.status, employee, site, entry }] : [];
  });
  return [...plannedItems, ...unplannedItems];
}
