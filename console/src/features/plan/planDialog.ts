import type { Absence, Assignment, CellPosition } from './schedule';

/** The dialog that is open on the Weekly plan or on Today. */
export type PlanDialog =
  | { type: 'newAssignment'; date: string; employeeId?: string }
  | { type: 'assignment'; assignment: Assignment }
  | ({ type: 'newAbsence' } & Partial<CellPosition>)
  | { type: 'absence'; absence: Absence }
  | { type: 'cover'; from: string; to: string; employeeId?: string }
  | { type: 'copyWeek'; weekStart: string };

export type OpenDialog = (dialog: PlanDialog) => void;
