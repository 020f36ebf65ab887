import { formatDuration, type Schemas } from '@klarzeit/common';
import { Text, Timeline } from '@mantine/core';
import { Ban, CheckCheck, Pencil, Plus, Smartphone, type LucideIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { DeviceRecordText } from '../DeviceRecordText';

type HistoryEvent = Schemas['HistoryEvent'];

const eventIcons: Record<HistoryEvent['kind'], LucideIcon> = {
  created: Plus,
  corrected: Pencil,
  voided: Ban,
  reviewed: CheckCheck,
  device_conflict: Smartphone,
};

function TimesLine({ label, times }: { label: string; times: Schemas['TimeEntryTimes'] }) {
  const { t } = useTranslation('timeEntries');
  const { formatDate, formatTimeRange, getDate } = useFormatter();
  const pauseRanges = times.pauses.map(pause => formatTimeRange(pause.startedAt, pause.endedAt));
  const parts = [
    formatDate(getDate(times.startedAt), 'dayMonthShort'),
    formatTimeRange(times.startedAt, times.stoppedAt),
    pauseRanges.length > 0 && `${t('events.pause')} ${pauseRanges.join(', ')}`,
    times.stoppedAt && `${t('fields.worked')} ${formatDuration(times.workedSeconds)}`,
  ];
  return (
    <Text>
      <Text span c="dimmed">
        {label}:
      </Text>{' '}
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

function EventDetails({ event }: { event: HistoryEvent }) {
  const { t } = useTranslation('timeEntries');
  const { formatDateTime } = useFormatter();
  const { before, after, deviceRecord, managerName } = event;
  const quotedText = event.reason ?? deviceRecord?.note;
  return (
    <>
      <Text size="xs" c="dimmed" mb={4}>
        {formatDateTime(event.createdAt)}
        {managerName && ' · '}
        <bdi>{managerName}</bdi>
      </Text>
      {before && <TimesLine label={t('history.before')} times={before} />}
      {after && event.kind !== 'voided' && <TimesLine label={t('history.after')} times={after} />}
      {deviceRecord && (
        <Text>
          <DeviceRecordText record={deviceRecord} />
        </Text>
      )}
      {quotedText && (
        <Text mt={4}>
          <q>
            <bdi>{quotedText}</bdi>
          </q>
        </Text>
      )}
    </>
  );
}

export function EntryHistory({ events }: { events: HistoryEvent[] }) {
  const { t } = useTranslation('timeEntries');
  return (
    <Timeline bulletSize={26} lineWidth={1} styles={{ itemBullet: { color: 'var(--kz-text)' } }}>
      {events.toReversed().map(event => {
        const Icon = eventIcons[event.kind];
        return (
          <Timeline.Item
            key={event.id}
            bullet={<Icon size={13} />}
            title={<b>{t(`history.kinds.${event.kind}`)}</b>}
          >
            <EventDetails event={event} />
          </Timeline.Item>
        );
      })}
    </Timeline>
  );
}
