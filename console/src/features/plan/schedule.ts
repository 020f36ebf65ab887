import type { Schemas } from '@klarzeit/common';
import { matchesSearch } from '../../lib/search';

export type Schedule = Schemas['Schedule'];
export type Absence = Schemas['Absence'];
export type Employee = Schemas['ScheduleEmployee'];

/** An assignment with the records that it refers to. */
export type Assignment = Schemas['Assignment'] & {
  employee: Employee;
  site: Schemas['ScheduleSite'];
  substitutedEmployee?: Employee;
};

/** An employee and a date: one cell of the plan. */
export type CellPosition = { employeeId: string; date: string };
export type AssignmentMove = CellPosition & { id: string };
export type PlanCell = CellPosition & { assignments: Assignment[]; absence?: Absence };
export type PlanRow = { employee: Employee; cells: PlanCell[]; plannedSeconds: number };

export function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

function groupByEmployee<Item extends { employeeId: string }>(items: Item[]) {
  const itemsByEmployee = new Map<string, Item[]>();
  for (const item of items) {
    itemsByEmployee.set(item.employeeId, [...(itemsByEmployee.get(item.employeeId) ?? []), item]);
  }
  return itemsByEmployee;
}

/** Returns the schedule's assignments with their records, and with `moves` applied in order. */
export function resolveAssignments(schedule: Schedule, moves: AssignmentMove[] = []): Assignment[] {
  const employeesById = indexById(schedule.employees);
  const sitesById = indexById(schedule.sites);
  const movesById = indexById(moves);
  return schedule.assignments.flatMap(stored => {
    const assignment = { ...stored, ...movesById.get(stored.id) };
    const employee = employeesById.get(assignment.employeeId);
    const site = sitesById.get(assignment.siteId);
    const substitutedEmployee = employeesById.get(assignment.substitutedEmployeeId ?? '');
    return employee && site ? [{ ...assignment, employee, site, substitutedEmployee }] : [];
  });
}

export function findAbsence(absences: Absence[], { employeeId, date }: CellPosition) {
  return absences.find(
    absence =>
      absence.employeeId === employeeId && absence.firstDate <= date && date <= absence.lastDate,
  );
}

export function sumPlannedSeconds(assignments: Assignment[]): number {
  return assignments.reduce(
    (total, { startsAt, endsAt }) => total + (Date.parse(endsAt) - Date.parse(startsAt)) / 1000,
    0,
  );
}

/** Returns one row per employee, in the alphabetical order of `locale`. */
export function buildRows(
  schedule: Schedule,
  assignments: Assignment[],
  dates: string[],
  locale: string,
): PlanRow[] {
  const assignmentsByEmployee = groupByEmployee(assignments);
  const absencesByEmployee = groupByEmployee(schedule.absences);
  const { compare } = new Intl.Collator(locale);
  const rows = schedule.employees.map(employee => {
    const employeeId = employee.id;
    const planned = assignmentsByEmployee.get(employeeId) ?? [];
    planned.sort((first, second) => compare(first.plannedStart, second.plannedStart));
    const cells = dates.map(date => ({
      employeeId,
      date,
      assignments: planned.filter(assignment => assignment.date === date),
      absence: findAbsence(absencesByEmployee.get(employeeId) ?? [], { employeeId, date }),
    }));
    return { employee, cells, plannedSeconds: sumPlannedSeconds(planned) };
  });
  return rows.sort((first, second) => compare(first.employee.name, second.employee.name));
}

/** Keeps the whole row of a matching employee, and of other rows the matching assignments. */
export function filterRows(rows: PlanRow[], search: string): PlanRow[] {
  return rows.flatMap(row => {
    if (matchesSearch(search, row.employee.name)) return [row];
    const cells = row.cells.map(cell => ({
      ...cell,
      assignments: cell.assignments.filter(({ site }) =>
        matchesSearch(search, row.employee.name, site.name),
      ),
    }));
    return cells.some(cell => cell.assignments.length > 0) ? [{ ...row, cells }] : [];
  });
}

export function countCards(cell: PlanCell): number {
  return cell.assignments.length + (cell.absence ? 1 : 0);
}

/** Returns the assignments of all rows on one day. */
export function listDayAssignments(rows: PlanRow[], dayIndex: number): Assignment[] {
  return rows.flatMap(row => row.cells[dayIndex]?.assignments ?? []);
}
