import { useCompany } from '../../api/session';
import { useToday } from '../../hooks/useNow';
import { useUrlState } from '../../hooks/useUrlState';
import { addDays, getLocalDate, getMonth, isDate } from '../../lib/calendar';

/** Up to this day of a month, the month that goes to payroll is the previous one. */
const lastDayOfPreviousPayrollMonth = 10;

/** `?month=YYYY-MM`, by default the payroll month, but none before the company's first. */
export function useTimesheetMonth() {
  const { createdAt, timeZone } = useCompany();
  const payrollMonth = getMonth(addDays(useToday(), -lastDayOfPreviousPayrollMonth));
  const firstMonth = getMonth(getLocalDate(createdAt, timeZone));
  const defaultMonth = payrollMonth < firstMonth ? firstMonth : payrollMonth;
  const [{ month }, updateState] = useUrlState({ month: defaultMonth });
  const validMonth = isDate(`${month}-01`) ? month : defaultMonth;
  return [validMonth, (nextMonth: string) => updateState({ month: nextMonth })] as const;
}
