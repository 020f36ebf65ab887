import { ActionIcon } from '@mantine/core';
import { CalendarDays } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../hooks/useNow';
import { addDays, dayjs } from '../lib/calendar';
import { parseDate } from '../lib/parseInput';
import { CalendarPopover } from './CalendarPopover';
import { ParsedInput, type ValueInputProps } from './ParsedInput';

/** A date without a year lies up to ten months in the expected direction, or two in the other. */
const referenceOffsetDays = { past: -120, future: 120 };

type DateInputProps = ValueInputProps<string> & {
  /** On which side of today the field's dates usually lie. */
  expectedDirection: keyof typeof referenceOffsetDays;
};

/** The value is YYYY-MM-DD, or '' when empty. It is typed day first or picked in a calendar. */
export function DateInput({ expectedDirection, ...props }: DateInputProps) {
  const { t } = useTranslation();
  const referenceDate = addDays(useToday(), referenceOffsetDays[expectedDirection]);
  const calendar = (
    <CalendarPopover
      unit="day"
      value={props.value ?? ''}
      onChange={props.onChange}
      renderTarget={togglePopover => (
        <ActionIcon
          size={30}
          aria-label={t('inputs.openCalendar')}
          disabled={props.disabled}
          onClick={togglePopover}
        >
          <CalendarDays />
        </ActionIcon>
      )}
    />
  );
  return (
    <ParsedInput
      inputMode="decimal"
      placeholder={t('inputs.datePlaceholder')}
      rightSection={calendar}
      rightSectionPointerEvents="all"
      {...props}
      emptyValue=""
      parseText={text => parseDate(text, referenceDate)}
      formatValue={date => dayjs(date).format('DD.MM.YYYY')}
      parseErrorMessage={t('inputs.invalidDate')}
    />
  );
}
