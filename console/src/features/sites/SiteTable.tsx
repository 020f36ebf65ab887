import { Text } from '@mantine/core';
import { CircleHelp, Clock, MapPin, MapPinOff, Pencil, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Column } from '../../components/DataTable';
import { RecordTable } from '../../components/RecordTable';
import { RowMenu } from '../../components/RowMenu';
import { StatusChip } from '../../components/StatusChip';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { DeleteSiteDialog } from './DeleteSiteDialog';
import { OsmCredit } from './OsmCredit';
import type { Site } from './site';

const chipPropsByStatus = {
  located: { tone: 'done', icon: MapPin },
  pending: { tone: 'running', icon: Clock },
  ambiguous: { tone: 'paused', icon: CircleHelp },
  not_found: { tone: 'paused', icon: MapPinOff },
  missing: { tone: 'paused', icon: MapPinOff },
} as const;

type SiteTableProps = { sites: Site[]; onEdit: (site: Site) => void; onResetFilters: () => void };

export function SiteTable({ sites, onEdit, onResetFilters }: SiteTableProps) {
  const { t } = useTranslation(['sites', 'common']);
  const { formatMoney, formatDate } = useFormatter();
  const today = useToday();
  const [siteToDelete, setSiteToDelete] = useState<Site | null>(null);

  function renderRate({ hourlyRateCents, rates }: Site) {
    const nextRate = rates.find(({ validFrom }) => validFrom > today);
    return (
      <div>
        {formatMoney(hourlyRateCents)}
        {nextRate && (
          <Text size="xs" c="dimmed">
            {t('rate.next', {
              rate: formatMoney(nextRate.rateCents),
              date: formatDate(nextRate.validFrom),
            })}
          </Text>
        )}
      </div>
    );
  }

  const columns: Column<Site>[] = [
    {
      key: 'name',
      role: 'title',
      header: t('common:inputs.site'),
      render: ({ name, address }) => (
        <>
          <bdi>{name}</bdi>
          <Text size="xs" c="dimmed" fw={400}>
            <bdi>{address}</bdi>
          </Text>
        </>
      ),
    },
    {
      key: 'client',
      header: t('fields.client'),
      render: ({ clientName }) => <bdi>{clientName}</bdi>,
    },
    {
      key: 'location',
      header: t('fields.location'),
      width: 220,
      render: ({ locationStatus, radiusM }) => (
        <StatusChip {...chipPropsByStatus[locationStatus]}>
          {t(`location.status.${locationStatus}`, { radius: radiusM })}
        </StatusChip>
      ),
    },
    { key: 'rate', header: t('fields.rate'), numeric: true, render: renderRate },
    {
      key: 'actions',
      role: 'actions',
      header: t('common:actions.more'),
      render: site => (
        <RowMenu
          name={site.name}
          items={[
            { label: t('common:actions.edit'), icon: Pencil, onClick: () => onEdit(site) },
            {
              label: t('common:actions.delete'),
              icon: Trash2,
              destructive: true,
              onClick: () => setSiteToDelete(site),
            },
          ]}
        />
      ),
    },
  ];

  return (
    <>
      <RecordTable
        label={t('common:navigation.sites')}
        columns={columns}
        rows={sites}
        getRowKey={({ id }) => id}
        onRowClick={onEdit}
        onResetFilters={onResetFilters}
      />
      {sites.length > 0 && <OsmCredit />}
      {siteToDelete && (
        <DeleteSiteDialog site={siteToDelete} onClose={() => setSiteToDelete(null)} />
      )}
    </>
  );
}
