import { Checkbox, Chip, Input, Select, SimpleGrid, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { DateInput } from '../../../components/DateInput';
import { TimeInput } from '../../../components/TimeInput';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { getWeekDates, getWeekStart } from '../../../lib/calendar';
import type { AssignmentForm } from './assignmentForm';

const weekdayStyles = {
  label: {
    width: '100%',
    height: 40,
    padding: 0,
    justifyContent: 'center',
    fontSize: 12,
    fontWeight: 600,
  },
};

export function ScheduleFields({ form }: { form: AssignmentForm }) {
  const { t } = useTranslation('plan');
  const { repeats, plannedStart, plannedEnd } = form.values;
  const isOvernight = plannedEnd !== '' && plannedEnd < plannedStart;
  return (
    <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm" verticalSpacing="md">
      <DateInput
        expectedDirection="future"
        label={t(repeats ? 'firstDay' : 'form.date')}
        {...form.getInputProps('date')}
      />
      <SimpleGrid cols={2} spacing="sm">
        <TimeInput label={t('form.start')} {...form.getInputProps('plannedStart')} />
        <TimeInput
          label={t('form.end')}
          description={isOvernight && t('form.nextDay')}
          {...form.getInputProps('plannedEnd')}
        />
      </SimpleGrid>
    </SimpleGrid>
  );
}

export function RepeatFields({ form }: { form: AssignmentForm }) {
  const { t } = useTranslation('plan');
  const { formatDate } = useFormatter();
  const weekDates = getWeekDates(getWeekStart(useToday()));
  const intervalOptions = (['1', '2', '3', '4'] as const).map(value => ({
    value,
    label: t(`series.interval.${value}`),
  }));
  return (
    <Stack gap="md" p="sm" bdrs="md" bg="var(--kz-background)">
      <Input.Wrapper label={t('series.weekdays')} labelElement="div" error={form.errors.weekdays}>
        <Chip.Group
          multiple
          value={form.values.weekdays}
          onChange={weekdays => form.setFieldValue('weekdays', weekdays)}
        >
          <SimpleGrid cols={7} spacing={4} role="group" aria-label={t('series.weekdays')}>
            {weekDates.map((date, dayIndex) => (
              <Chip
                key={date}
                value={String(dayIndex + 1)}
                icon={null}
                aria-label={formatDate(date, 'weekday')}
                radius="md"
                variant="filled"
                styles={weekdayStyles}
              >
                {formatDate(date, 'weekdayShort')}
              </Chip>
            ))}
          </SimpleGrid>
        </Chip.Group>
      </Input.Wrapper>
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm" verticalSpacing="md">
        <Select
          label={t('series.intervalLabel')}
          data={intervalOptions}
          {...form.getInputProps('intervalWeeks')}
        />
        <DateInput
          expectedDirection="future"
          label={t('lastDay')}
          placeholder={t('series.noEnd')}
          {...form.getInputProps('lastDate')}
        />
      </SimpleGrid>
      <Checkbox
        label={t('series.skipHolidays')}
        {...form.getInputProps('skipHolidays', { type: 'checkbox' })}
      />
    </Stack>
  );
}
