import { DatePicker, MonthPicker, type DatePickerProps } from '@mantine/dates';
import { useTranslation } from 'react-i18next';
import { useToday } from '../hooks/useNow';
import { useLanguage } from '../i18n/i18n';
import { addDays, getWeekStart } from '../lib/calendar';

export type CalendarProps = {
  unit: 'day' | 'week' | 'month';
  /** A date, or '' for none. */
  value: string;
  onChange: (date: string) => void;
};

export default function Calendar({ unit, value, onChange }: CalendarProps) {
  const { t } = useTranslation();
  const today = useToday();
  const previousLabel = t('actions.previous');
  const nextLabel = t('actions.next');
  const sharedProps = {
    locale: useLanguage(),
    defaultDate: value || today,
    minDate: '2000-01-01',
    maxDate: '2099-12-31',
    onChange: (date: string | null) => date && onChange(date),
    ariaLabels: {
      previousMonth: previousLabel,
      previousYear: previousLabel,
      previousDecade: previousLabel,
      nextMonth: nextLabel,
      nextYear: nextLabel,
      nextDecade: nextLabel,
    },
  };
  if (unit === 'month') return <MonthPicker {...sharedProps} value={value} />;

  const weekProps: DatePickerProps = {
    withWeekNumbers: true,
    withCellSpacing: false,
    getDayProps: date => ({
      selected: getWeekStart(date) === value,
      inRange: getWeekStart(date) === value,
      firstInRange: date === value,
      lastInRange: date === addDays(value, 6),
    }),
  };
  return (
    <DatePicker
      {...sharedProps}
      {...(unit === 'week' && weekProps)}
      value={value || null}
      firstDayOfWeek={1}
      weekendDays={[]}
      highlightToday
    />
  );
}
