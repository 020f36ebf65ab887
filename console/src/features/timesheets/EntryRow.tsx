import { formatDuration, type Schemas } from '@klarzeit/common';
import { Group, Text } from '@mantine/core';
import { Flag, Layers, Pencil } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { StatusChip } from '../../components/StatusChip';
import { useFormatter } from '../../hooks/useFormatter';
import { useReturnState } from '../../hooks/useReturnPath';
import { getTimeEntryPath } from '../timeEntries/paths';
import classes from './EntryRow.module.css';

export function EntryRow({ entry }: { entry: Schemas['TimesheetEntry'] }) {
  const { t } = useTranslation('timesheets');
  const { formatTimeRange } = useFormatter();
  const returnState = useReturnState();
  const pauseRanges = entry.pauses.map(pause => formatTimeRange(pause.startedAt, pause.endedAt));
  return (
    <Link to={getTimeEntryPath(entry.id)} state={returnState} className={classes.row}>
      <span className={`${classes.times} kz-numeric`}>
        {formatTimeRange(entry.startedAt, entry.stoppedAt)}
      </span>
      <div className={classes.site}>
        <Group gap="4px 10px">
          <Text component="bdi" fw={600}>
            {entry.siteName}
          </Text>
          {pauseRanges.length > 0 && (
            <Text component="span" size="xs" c="dimmed">
              {t('entry.pauses', { ranges: pauseRanges.join(', ') })}
            </Text>
          )}
          {!entry.stoppedAt && <StatusChip tone="running">{t('entry.open')}</StatusChip>}
          {entry.correctionReason && (
            <StatusChip tone="planned" icon={Pencil}>
              {t('entry.corrected')}
            </StatusChip>
          )}
          {entry.needsReview && (
            <StatusChip tone="paused" icon={Flag}>
              {t('entry.needsReview')}
            </StatusChip>
          )}
          {entry.overlapSeconds > 0 && (
            <StatusChip tone="paused" icon={Layers}>
              {t('entry.overlap', { duration: formatDuration(entry.overlapSeconds) })}
            </StatusChip>
          )}
        </Group>
        {entry.correctionReason && (
          <Text size="xs" c="dimmed">
            <bdi>{entry.correctionReason}</bdi>
          </Text>
        )}
      </div>
      <span className={`${classes.duration} kz-numeric`}>
        {entry.stoppedAt && formatDuration(entry.totals.workedSeconds)}
      </span>
    </Link>
  );
}
