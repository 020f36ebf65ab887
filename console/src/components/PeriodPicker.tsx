import { ActionIcon, Button, Group, Text, Tooltip } from '@mantine/core';
import { CalendarSync, ChevronLeft, ChevronRight } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../hooks/useFormatter';
import { useIsPhone } from '../hooks/useIsPhone';
import { useToday } from '../hooks/useNow';
import { addDays, addMonths, getIsoWeekNumber, getMonth, getWeekStart } from '../lib/calendar';
import { CalendarPopover } from './CalendarPopover';

type PeriodStepperProps = {
  unit: 'week' | 'month';
  label: string;
  firstDate: string;
  isCurrent: boolean;
  onStep: (stepCount: number) => void;
  onPickDate: (date: string) => void;
};

function PeriodStepper(props: PeriodStepperProps) {
  const { unit, label, firstDate, isCurrent, onStep, onPickDate } = props;
  const { t } = useTranslation();
  const today = useToday();
  const currentLabel = t(`period.${unit}.current`);
  return (
    <Group gap={8} wrap="nowrap" miw={0}>
      <ActionIcon
        variant="default"
        size="input-sm"
        aria-label={t(`period.${unit}.previous`)}
        onClick={() => onStep(-1)}
      >
        <ChevronLeft />
      </ActionIcon>
      <CalendarPopover
        unit={unit}
        value={firstDate}
        onChange={onPickDate}
        renderTarget={togglePopover => (
          <Button
            variant="default"
            flex="auto"
            miw={unit === 'week' ? 190 : 150}
            onClick={togglePopover}
          >
            <Text span inherit truncate>
              {label}
            </Text>
          </Button>
        )}
      />
      <ActionIcon
        variant="default"
        size="input-sm"
        aria-label={t(`period.${unit}.next`)}
        onClick={() => onStep(1)}
      >
        <ChevronRight />
      </ActionIcon>
      {!isCurrent && (
        <Tooltip label={currentLabel}>
          <ActionIcon
            variant="light"
            size="input-sm"
            aria-label={currentLabel}
            onClick={() => onPickDate(today)}
          >
            <CalendarSync />
          </ActionIcon>
        </Tooltip>
      )}
    </Group>
  );
}

type PeriodPickerProps = { value: string; onChange: (value: string) => void };

/** The value is the Monday of an ISO week. */
export function WeekPicker({ value, onChange }: PeriodPickerProps) {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatter();
  const today = useToday();
  const isPhone = useIsPhone();
  const currentYearStyle = isPhone ? 'dayMonthShort' : 'dayMonth';
  const style = value.startsWith(today.slice(0, 4)) ? currentYearStyle : 'medium';
  const sunday = addDays(value, 6);
  // Across New Year, Intl names both years, which is too wide for the header.
  const dates = sunday.startsWith(value.slice(0, 4))
    ? formatDateRange(value, sunday, style)
    : `${formatDate(value, 'dayMonthShort')} – ${formatDate(sunday, 'medium')}`;
  const weekName = t('period.week.name', { number: getIsoWeekNumber(value) });
  return (
    <PeriodStepper
      unit="week"
      label={`${weekName} · ${dates}`}
      firstDate={value}
      isCurrent={value === getWeekStart(today)}
      onStep={stepCount => onChange(addDays(value, 7 * stepCount))}
      onPickDate={date => onChange(getWeekStart(date))}
    />
  );
}

/** The value is YYYY-MM. */
export function MonthPicker({ value, onChange }: PeriodPickerProps) {
  const { formatMonth } = useFormatter();
  const today = useToday();
  return (
    <PeriodStepper
      unit="month"
      label={formatMonth(value)}
      firstDate={`${value}-01`}
      isCurrent={value === getMonth(today)}
      onStep={stepCount => onChange(addMonths(value, stepCount))}
      onPickDate={date => onChange(getMonth(date))}
    />
  );
}
