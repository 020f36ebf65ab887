import { formatDuration } from '@klarzeit/common';
import { Flag, TriangleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components/StatusChip';
import { useFormatter } from '../../hooks/useFormatter';
import { DeliveryChip } from '../plan/cover/DeliveryChip';
import { maxUsualDurationMs } from '../timeEntries/workedTime';
import { groupStyles, type TodayItem } from './groups';

type ItemStateProps = { item: TodayItem; today: string; nowMs: number };

/** The status chips of an item. */
export function ItemState({ item, today, nowMs }: ItemStateProps) {
  const { group, assignment, entry, absence } = item;
  const { t } = useTranslation(['today', 'plan', 'common']);
  const { formatTime, formatDateTime, formatTimeRange, getDate } = useFormatter();
  const isOpenTooLong =
    entry && !entry.stoppedAt && nowMs - Date.parse(entry.startedAt) > maxUsualDurationMs;

  function getStateText(): string {
    if (entry?.stoppedAt) {
      const range = formatTimeRange(entry.startedAt, entry.stoppedAt);
      return t('state.worked', { range, duration: formatDuration(entry.workedSeconds) });
    }
    if (entry) {
      const { startedAt } = entry;
      const isFromToday = getDate(startedAt) === today;
      const time = isFromToday ? formatTime(startedAt) : formatDateTime(startedAt, 'short');
      return t(group === 'paused' ? 'state.paused' : 'state.running', { time });
    }
    if (group === 'late' && assignment) {
      const lateSeconds = Math.max(0, nowMs - Date.parse(assignment.startsAt)) / 1000;
      return t('state.late', { duration: formatDuration(lateSeconds) });
    }
    if (group === 'missing') return t('state.missing');
    if (group === 'cover') return t(absence ? `plan:absence.${absence.kind}` : 'plan:inactive');
    return t('common:status.planned');
  }

  const showsDelivery = assignment?.substitutedEmployee && !entry && group !== 'cover';
  return (
    <>
      {group !== 'substituted' && <StatusChip {...groupStyles[group]}>{getStateText()}</StatusChip>}
      {showsDelivery && <DeliveryChip delivered={assignment.delivered} />}
      {isOpenTooLong && (
        <StatusChip tone="missed" icon={TriangleAlert}>
          {t('state.openTooLong')}
        </StatusChip>
      )}
      {entry?.needsReview && (
        <StatusChip tone="paused" icon={Flag}>
          {t('state.needsReview')}
        </StatusChip>
      )}
    </>
  );
}
