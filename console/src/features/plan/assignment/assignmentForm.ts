import type { Schemas } from '@klarzeit/common';
import type { UseFormReturnType } from '@mantine/form';
import { dayjs } from '../../../lib/calendar';
import { pickChangedFields } from '../../../lib/changedFields';
import type { Assignment } from '../schedule';

export type AssignmentValues = {
  /** True edits or creates a series, false one assignment. */
  repeats: boolean;
  employeeId: string;
  employeeIds: string[];
  siteId: string;
  date: string;
  plannedStart: string;
  plannedEnd: string;
  notes: string;
  /** ISO weekdays, as the strings that Mantine's inputs hold. */
  weekdays: string[];
  intervalWeeks: string;
  lastDate: string;
  skipHolidays: boolean;
};

/** The fields in which an occurrence can differ from its series. */
type SharedFields = Pick<AssignmentValues, 'siteId' | 'plannedStart' | 'plannedEnd' | 'notes'>;

export type AssignmentForm = UseFormReturnType<AssignmentValues>;
export type AssignmentDefaults = Partial<Assignment> & { date: string };

export function getInitialValues(defaults: AssignmentDefaults): AssignmentValues {
  return {
    repeats: false,
    employeeId: defaults.employeeId ?? '',
    employeeIds: [],
    siteId: defaults.siteId ?? '',
    date: defaults.date,
    plannedStart: defaults.plannedStart ?? '',
    plannedEnd: defaults.plannedEnd ?? '',
    notes: defaults.notes ?? '',
    weekdays: [],
    intervalWeeks: '1',
    lastDate: '',
    skipHolidays: false,
  };
}

/** Returns the changes that switch a new assignment to a series or back, keeping the employee. */
export function getRepeatChanges(values: AssignmentValues, repeats: boolean) {
  if (!repeats) return { repeats, employeeId: values.employeeIds[0] ?? '' };
  return {
    repeats,
    employeeIds: values.employeeId ? [values.employeeId] : [],
    weekdays: values.date ? [String(dayjs.utc(values.date).isoWeekday())] : [],
  };
}

export function getSharedFields(source: SharedFields): SharedFields {
  const { siteId, plannedStart, plannedEnd, notes } = source;
  return { siteId, plannedStart, plannedEnd, notes };
}

/** Returns the shared fields of `target`, with the edits that `values` holds relative to `source`. */
export function rebaseSharedFields(
  values: SharedFields,
  source: SharedFields,
  target: SharedFields,
): SharedFields {
  const edits = pickChangedFields(getSharedFields(source), getSharedFields(values));
  return { ...getSharedFields(target), ...edits };
}

export function getSeriesValues(series: Schemas['AssignmentSeries']) {
  return {
    repeats: true,
    employeeIds: series.employeeIds,
    weekdays: series.weekdays.map(String),
    intervalWeeks: String(series.intervalWeeks),
    lastDate: series.lastDate ?? '',
    skipHolidays: series.skipHolidays,
  };
}

export function toAssignmentBody(values: AssignmentValues): Schemas['NewAssignment'] {
  return { ...getSharedFields(values), employeeId: values.employeeId, date: values.date };
}

export function toSeriesBody(values: AssignmentValues): Schemas['AssignmentSeriesInput'] {
  return {
    ...getSharedFields(values),
    employeeIds: values.employeeIds,
    firstDate: values.date,
    lastDate: values.lastDate || undefined,
    weekdays: values.weekdays.map(Number),
    intervalWeeks: Number(values.intervalWeeks),
    skipHolidays: values.skipHolidays,
  };
}
