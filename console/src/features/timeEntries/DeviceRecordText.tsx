import type { Schemas } from '@klarzeit/common';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';

type DeviceRecord = { table?: Schemas['SyncTable']; startedAt?: string; endedAt?: string };

/** Describes what a phone sent: "Pause · Tue 12 Jan · 09:00–09:15". */
export function DeviceRecordText({ record }: { record: DeviceRecord }) {
  const { t } = useTranslation('timeEntries');
  const { formatDate, formatTime, formatTimeRange, getDate } = useFormatter();
  const { table, startedAt, endedAt } = record;
  const recordType = t(`recordTypes.${table ?? 'unknown'}`);
  if (!startedAt) return recordType;
  const time = table === 'gps_fixes' ? formatTime(startedAt) : formatTimeRange(startedAt, endedAt);
  return [recordType, formatDate(getDate(startedAt), 'short'), time].join(' · ');
}
