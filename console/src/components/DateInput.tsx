import { ActionIcon } from '@mantine/core';
import { CalendarDays } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../hooks/useNow';
import { dayjs } from '../lib/calendar';
import { parseDate } from '../lib/parseInput';
import { CalendarPopover } from './CalendarPopover';
import { ParsedInput, type ValueInputProps } from './ParsedInput';

/** The value is YYYY-MM-DD, or '' when empty. It is typed day first or picked in a calendar. */
export function DateInput(props: ValueInputProps<string>) {
  const { t } = useTranslation();
  const today = useToday();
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
      parseText={text => parseDate(text, today)}
      formatValue={date => dayjs(date).format('DD.MM.YYYY')}
      parseErrorMessage={t('inputs.invalidDate')}
    />
  );
}
