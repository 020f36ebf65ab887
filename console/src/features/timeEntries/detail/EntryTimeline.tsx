import type { Schemas } from '@klarzeit/common';
import { Group, Text } from '@mantine/core';
import { Pause, Play, Square } from 'lucide-react';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import classes from './EntryTimeline.module.css';

type Segment = { kind: 'planned' | 'worked' | 'pause'; startMs: number; endMs: number };

/** The planned interval above the recorded one, on one time axis. */
export function EntryTimeline({ entry }: { entry: Schemas['TimeEntry'] }) {
  const { t } = useTranslation('timeEntries');
  const { formatTime, formatTimeRange } = useFormatter();
  const nowMs = useNow();
  const { planned, startedAt, stoppedAt, pauses } = entry;

  function createSegment(kind: Segment['kind'], start: string, end: string | null): Segment {
    return { kind, startMs: Date.parse(start), endMs: end ? Date.parse(end) : nowMs };
  }

  const tracks = {
    planned: planned ? [createSegment('planned', planned.startsAt, planned.endsAt)] : [],
    recorded: [
      createSegment('worked', startedAt, stoppedAt),
      ...pauses.map(pause => createSegment('pause', pause.startedAt, pause.endedAt ?? stoppedAt)),
    ],
  };
  const segments = [...tracks.planned, ...tracks.recorded];
  const axisStartMs = Math.min(...segments.map(segment => segment.startMs));
  const axisLengthMs = Math.max(...segments.map(segment => segment.endMs)) - axisStartMs;
  const toPercent = (durationMs: number) => `${(100 * durationMs) / Math.max(axisLengthMs, 1)}%`;

  const steps = [
    { icon: Play, label: t('events.start'), time: formatTime(startedAt) },
    ...pauses.map(pause => ({
      icon: Pause,
      label: t('events.pause'),
      time: formatTimeRange(pause.startedAt, pause.endedAt ?? stoppedAt),
    })),
    ...(stoppedAt ? [{ icon: Square, label: t('events.stop'), time: formatTime(stoppedAt) }] : []),
  ];

  return (
    <>
      <div className={classes.chart} aria-hidden>
        {(planned ? (['planned', 'recorded'] as const) : (['recorded'] as const)).map(name => (
          <Fragment key={name}>
            <Text size="xs" c="dimmed">
              {t(`fields.${name}`)}
            </Text>
            <div className={classes.track}>
              {tracks[name].map(({ kind, startMs, endMs }, index) => (
                <div
                  key={index}
                  className={classes.segment}
                  data-kind={kind}
                  style={{
                    insetInlineStart: toPercent(startMs - axisStartMs),
                    width: toPercent(Math.max(endMs - startMs, 0)),
                  }}
                />
              ))}
            </div>
          </Fragment>
        ))}
      </div>
      <ol className={classes.steps}>
        {steps.map(({ icon: Icon, label, time }, index) => (
          <Group key={index} component="li" gap={6} wrap="nowrap">
            <Icon size={14} color="var(--kz-secondary-text)" />
            <Text c="dimmed">{label}</Text>
            <Text fw={600} className="kz-numeric">
              {time}
            </Text>
          </Group>
        ))}
      </ol>
    </>
  );
}
