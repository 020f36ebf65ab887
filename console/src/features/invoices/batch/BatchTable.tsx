import { Checkbox } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { DataTable, type Column } from '../../../components/DataTable';
import { useFormatter } from '../../../hooks/useFormatter';
import { ClientAndPeriod } from '../ClientAndPeriod';
import { DraftStatus } from './DraftStatus';
import type { BatchIssue } from './useBatchIssue';
import type { AssessedDraft } from './useDraftAssessment';

type BatchTableProps = {
  drafts: AssessedDraft[];
  batch: BatchIssue;
  selectedIds: string[];
  onSelectionChange: (ids: string[]) => void;
};

export function BatchTable({ drafts, batch, selectedIds, onSelectionChange }: BatchTableProps) {
  const { t } = useTranslation('invoices');
  const { formatMoney } = useFormatter();

  function renderCheckbox({ invoice: { id, clientName }, readiness }: AssessedDraft) {
    const otherIds = selectedIds.filter(selectedId => selectedId !== id);
    return (
      <Checkbox
        aria-label={clientName}
        checked={selectedIds.includes(id)}
        disabled={readiness === 'blocked' || batch.hasStarted}
        onChange={({ currentTarget }) =>
          onSelectionChange(currentTarget.checked ? [...otherIds, id] : otherIds)
        }
      />
    );
  }

  const columns: Column<AssessedDraft>[] = [
    { key: 'selection', role: 'selection', header: t('issue.open'), render: renderCheckbox },
    {
      key: 'client',
      role: 'title',
      header: t('fields.client'),
      render: ({ invoice }) => <ClientAndPeriod invoice={invoice} isLink={!batch.isRunning} />,
    },
    {
      key: 'status',
      role: 'badges',
      header: t('fields.status'),
      width: '42%',
      render: draft => (
        <DraftStatus
          draft={draft}
          hasBatchStarted={batch.hasStarted}
          outcome={batch.outcomesById[draft.invoice.id]}
        />
      ),
    },
    {
      key: 'total',
      header: t('fields.gross'),
      numeric: true,
      render: ({ invoice }) => <b>{formatMoney(invoice.grossCents)}</b>,
    },
  ];

  return (
    <DataTable
      label={t('totals.draft')}
      columns={columns}
      rows={drafts}
      getRowKey={({ invoice }) => invoice.id}
    />
  );
}
