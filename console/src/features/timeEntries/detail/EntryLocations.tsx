import type { Schemas } from '@klarzeit/common';
import { ActionIcon, Group, Stack, Text, Tooltip } from '@mantine/core';
import { MapPinCheck, MapPinPlus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { useApiMutation } from '../../../api/useApiMutation';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Notice } from '../../../components/Notice';
import { notifySuccess } from '../../../components/notifications';
import { StatusChip } from '../../../components/StatusChip';
import { useFormatter } from '../../../hooks/useFormatter';
import { flagIcons } from '../flagIcons';
import { FixPlot } from './FixPlot';
import type { Position } from './plotLayout';

type GpsFix = Schemas['GpsFix'];

/** The accuracy above which the server flags a fix as low_accuracy. */
const maxAdoptableAccuracyM = 100;

function getPosition({ lat, lng }: Pick<GpsFix, 'lat' | 'lng'>): Position | null {
  return lat === null || lng === null ? null : { lat, lng };
}

function FixChip({ fix }: { fix: GpsFix }) {
  const { t } = useTranslation('timeEntries');
  const flag = fix.mocked ? 'mock_location' : fix.flag;
  if (flag === 'ok') {
    return (
      fix.distanceM !== null && (
        <StatusChip tone="done" icon={MapPinCheck}>
          {t('locations.onSite')}
        </StatusChip>
      )
    );
  }
  return (
    <StatusChip tone={flag === 'no_location' ? 'planned' : 'paused'} icon={flagIcons[flag]}>
      {t(`flags.${flag}.name`)}
    </StatusChip>
  );
}

type FixRowProps = { fix: GpsFix; number: number; onAdopt: (position: Position) => void };

function FixRow({ fix, number, onAdopt }: FixRowProps) {
  const { t } = useTranslation('timeEntries');
  const { formatTime, formatNumber } = useFormatter();
  const position = getPosition(fix);
  const isAdoptable = position && !fix.mocked && (fix.accuracyM ?? 0) <= maxAdoptableAccuracyM;

  function formatLength(meters: number): string {
    return meters < 1000
      ? formatNumber(Math.round(meters), { style: 'unit', unit: 'meter' })
      : formatNumber(meters / 1000, { style: 'unit', unit: 'kilometer', maximumFractionDigits: 1 });
  }

  const details = [
    fix.distanceM !== null && t('locations.distance', { length: formatLength(fix.distanceM) }),
    fix.accuracyM !== null && t('locations.accuracy', { length: formatLength(fix.accuracyM) }),
    !position && fix.flag !== 'no_location' && t('locations.erased'),
  ];

  return (
    <Group component="li" gap={8} wrap="nowrap" mih={40}>
      <Text c="dimmed" fw={700} w={16} flex="none" className="kz-numeric">
        {number}
      </Text>
      <div style={{ flex: 1, minWidth: 0 }}>
        <Group gap={8} style={{ rowGap: 2 }}>
          <Text fw={600}>
            {t(`events.${fix.event}`)} {formatTime(fix.capturedAt)}
          </Text>
          <FixChip fix={fix} />
        </Group>
        <Text size="xs" c="dimmed" mt={2}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </div>
      {isAdoptable && (
        <Tooltip label={t('adopt.action')}>
          <ActionIcon aria-label={t('adopt.action')} onClick={() => onAdopt(position)}>
            <MapPinPlus size={18} />
          </ActionIcon>
        </Tooltip>
      )}
    </Group>
  );
}

export function EntryLocations({ entry }: { entry: Schemas['TimeEntry'] }) {
  const { t } = useTranslation('timeEntries');
  const [positionToAdopt, setPositionToAdopt] = useState<Position | null>(null);
  const adoption = useApiMutation('sites_changed', async (position: Position) => {
    await api.patch('/sites/{id}', { path: { id: entry.siteId }, body: position });
    notifySuccess(t('adopt.done'));
  });
  const sitePosition = getPosition(entry.site);
  const plotFixes = entry.gpsFixes.flatMap((fix, index) => {
    const position = getPosition(fix);
    const isFlagged = fix.flag !== 'ok' || fix.mocked;
    return position
      ? { ...position, number: index + 1, accuracyM: fix.accuracyM ?? 0, isFlagged }
      : [];
  });

  return (
    <Stack gap="sm">
      {!sitePosition && <Notice tone="planned">{t('locations.siteWithoutPosition')}</Notice>}
      <Group align="flex-start" gap="lg">
        {sitePosition && plotFixes.length > 0 && (
          <FixPlot site={sitePosition} radiusM={entry.site.radiusM} fixes={plotFixes} />
        )}
        <Stack component="ol" gap={10} m={0} p={0} flex="1 1 280px">
          {entry.gpsFixes.map((fix, index) => (
            <FixRow key={fix.id} fix={fix} number={index + 1} onAdopt={setPositionToAdopt} />
          ))}
        </Stack>
      </Group>
      {positionToAdopt && (
        <ConfirmDialog
          title={t('adopt.action')}
          confirmLabel={t('adopt.confirm')}
          onConfirm={() => adoption.mutateAsync(positionToAdopt)}
          onClose={() => setPositionToAdopt(null)}
        >
          {t('adopt.message', { site: entry.siteName })}
        </ConfirmDialog>
      )}
    </Stack>
  );
}
