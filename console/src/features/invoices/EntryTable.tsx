import { formatDuration } from '@klarzeit/common';
import { TriangleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { DataTable, type Column } from '../../components/DataTable';
import { StatusChip } from '../../components/StatusChip';
import { useFormatter } from '../../hooks/useFormatter';
import { useReturnState } from '../../hooks/useReturnPath';
import { getTimeEntryPath } from '../timeEntries/paths';
import type { InvoiceEntry } from './queries';

function EntryHint({ entry }: { entry: InvoiceEntry }) {
  const { t } = useTranslation('invoices');
  if (entry.currentWorkedSeconds !== undefined) {
    return (
      <StatusChip tone="paused" icon={TriangleAlert}>
        {t('lines.changedTo', { duration: formatDuration(entry.currentWorkedSeconds) })}
      </StatusChip>
    );
  }
  if (entry.hasUnreviewedOverlap)
    return <StatusChip tone="missed">{t('lines.overlap')}</StatusChip>;
  if (!entry.needsReview) return null;
  return (
    <StatusChip tone="paused" icon={TriangleAlert}>
      {t('lines.needsReview')}
    </StatusChip>
  );
}

export function EntryTable({ label, entries }: { label: string; entries: InvoiceEntry[] }) {
  const { t } = useTranslation(['invoices', 'common']);
  const { formatDate, formatTimeRange } = useFormatter();
  const navigate = useNavigate();
  const returnState = useReturnState();

  const columns: Column<InvoiceEntry>[] = [
    {
      key: 'date',
      header: t('lines.date'),
      role: 'title',
      render: entry => formatDate(entry.date, 'short'),
    },
    {
      key: 'employee',
      header: t('common:inputs.employee'),
      render: entry => <bdi>{entry.employeeName}</bdi>,
    },
    {
      key: 'time',
      header: t('lines.time'),
      render: entry => (
        <span className="kz-numeric">{formatTimeRange(entry.startedAt, entry.stoppedAt)}</span>
      ),
    },
    { key: 'hint', header: t('lines.hint'), render: entry => <EntryHint entry={entry} /> },
    {
      key: 'worked',
      header: t('lines.worked'),
      numeric: true,
      render: entry => formatDuration(entry.workedSeconds),
    },
  ];

  return (
    <DataTable
      label={label}
      columns={columns}
      rows={entries}
      getRowKey={entry => entry.id}
      onRowClick={entry => navigate(getTimeEntryPath(entry.id), { state: returnState })}
    />
  );
}
