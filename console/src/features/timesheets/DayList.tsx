import { formatDuration, type Schemas } from '@klarzeit/common';
import { Group, Text } from '@mantine/core';
import { Scale } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components/StatusChip';
import { useFormatter } from '../../hooks/useFormatter';
import { useHolidayName } from '../../hooks/useHolidayName';
import { absenceIcons } from '../plan/appearance';
import classes from './DayList.module.css';
import { extraDurationKinds } from './durationKinds';
import { EntryRow } from './EntryRow';

type Day = Schemas['TimesheetDay'];

function DayChips({ day }: { day: Day }) {
  const { t } = useTranslation('timesheets');
  return (
    <Group gap={6} className={classes.chips}>
      {day.absence && (
        <StatusChip tone="planned" icon={absenceIcons[day.absence]}>
          {t(`absences.${day.absence}`)}
        </StatusChip>
      )}
      {day.warnings.map(warning => (
        <StatusChip key={warning} tone="paused" icon={Scale}>
          {t(`warnings.${warning}`)}
        </StatusChip>
      ))}
      {extraDurationKinds
        .filter(({ getSeconds }) => getSeconds(day) > 0)
        .map(({ name, icon, getSeconds }) => (
          <StatusChip key={name} tone="planned" icon={icon}>
            {t(`durations.${name}`)} {formatDuration(getSeconds(day))}
          </StatusChip>
        ))}
    </Group>
  );
}

export function DayList({ days }: { days: Day[] }) {
  const { t } = useTranslation('timesheets');
  const { formatDate } = useFormatter();
  const translateHolidayName = useHolidayName();
  return (
    <div>
      <div aria-hidden className={classes.header}>
        <span>{t('date')}</span>
        <span>{t('recorded')}</span>
        <span>{t('remarks')}</span>
        <span>{t('durations.worked')}</span>
      </div>
      <ol className={classes.days}>
        {days.map(day => (
          <li key={day.date} className={classes.day}>
            <div className={classes.date}>
              <Text fw={700}>{formatDate(day.date, 'short')}</Text>
              {day.publicHoliday && (
                <Text size="xs" c="dimmed">
                  <bdi>{translateHolidayName(day.publicHoliday)}</bdi>
                </Text>
              )}
            </div>
            <div className={classes.content}>
              {day.entries.map(entry => (
                <EntryRow key={entry.id} entry={entry} />
              ))}
            </div>
            <DayChips day={day} />
            <div className={`${classes.total} kz-numeric`}>
              {day.entries.length > 0 && formatDuration(day.totals.workedSeconds)}
            </div>
          </li>
        ))}
      </ol>
    </div>
  );
}
