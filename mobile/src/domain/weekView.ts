import { buildAssignmentViews, type ViewContext } from './assignmentViews';
import { sumBy } from './collections';
import { addDays, parseDate, toLocalDate } from './companyTime';
import type { DateRange, Records, WeekView } from './types';

export function buildWeekView(range: DateRange, records: Records, context: ViewContext): WeekView {
  const today = toLocalDate(context.now, context.utcOffsets);
  const views = buildAssignmentViews(records, context);
  const days = Array.from({ length: 7 }, (_, dayIndex) => {
    const date = addDays(range.from, dayIndex);
    const items = views.filter(view => view.date === date);
    const plannedSeconds = sumBy(items, item => item.plannedSeconds);
    return { date, isToday: date === today, items, plannedSeconds };
  });
  return {
    ...range,
    isoWeek: parseDate(range.from).isoWeek(),
    isoWeekYear: parseDate(range.from).isoWeekYear(),
    days,
    plannedSeconds: sumBy(days, day => day.plannedSeconds),
  };
}
