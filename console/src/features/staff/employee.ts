import type { Schemas } from '@klarzeit/common';

export type Employee = Schemas['Employee'];

export const employeeStatuses = ['active', 'inactive', 'deleted'] as const;

export function getEmployeeStatus(employee: Employee): (typeof employeeStatuses)[number] {
  if (employee.deleted) return 'deleted';
  return employee.active ? 'active' : 'inactive';
}
