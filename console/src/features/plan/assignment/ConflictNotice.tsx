import { Button, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Assignment } from '../schedule';

type ConflictNoticeProps = { latest: Assignment; onLoad: () => void; onKeep: () => void };

/** Shows what another manager saved, and lets this one choose which values to go on with. */
export function ConflictNotice({ latest, onLoad, onKeep }: ConflictNoticeProps) {
  const { t } = useTranslation('plan');
  const { formatDate, formatWallTimeRange } = useFormatter();
  const values = [
    latest.employee.name,
    latest.site.name,
    formatDate(latest.date, 'short'),
    formatWallTimeRange(latest.plannedStart, latest.plannedEnd),
    latest.notes,
  ];
  return (
    <Notice tone="paused">
      {t('conflict.message')}
      <Text fw={600}>{values.filter(Boolean).join(' · ')}</Text>
      <Group gap={8} mt={8}>
        <Button size="xs" variant="default" onClick={onLoad}>
          {t('conflict.load')}
        </Button>
        <Button size="xs" variant="default" onClick={onKeep}>
          {t('conflict.keep')}
        </Button>
      </Group>
    </Notice>
  );
}
