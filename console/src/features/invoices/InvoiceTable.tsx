import { Group, Text } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { DataTable, type Column } from '../../components/DataTable';
import { StatusChip } from '../../components/StatusChip';
import { useFormatter } from '../../hooks/useFormatter';
import { useReturnState } from '../../hooks/useReturnPath';
import { ClientAndPeriod } from './ClientAndPeriod';
import { InvoiceStatusChip } from './InvoiceStatusChip';
import { getInvoicePath } from './links';
import { MailStatus } from './MailStatus';
import type { Invoice } from './queries';

export function InvoiceTable({ invoices }: { invoices: Invoice[] }) {
  const { t } = useTranslation(['invoices', 'common']);
  const { formatDate, formatMoney } = useFormatter();
  const navigate = useNavigate();
  const returnState = useReturnState();

  const columns: Column<Invoice>[] = [
    {
      key: 'client',
      header: t('fields.client'),
      role: 'title',
      render: invoice => <ClientAndPeriod invoice={invoice} />,
    },
    {
      key: 'status',
      header: t('fields.status'),
      role: 'badges',
      render: invoice => (
        <Group gap={6}>
          <InvoiceStatusChip invoice={invoice} />
          {invoice.hasChangedEntries && (
            <StatusChip tone="paused" icon={TriangleAlert}>
              {t('list.timesChanged')}
            </StatusChip>
          )}
        </Group>
      ),
    },
    {
      key: 'number',
      header: t('fields.number'),
      render: ({ number }) => number && <bdi className="kz-numeric">{number}</bdi>,
    },
    {
      key: 'dueDate',
      header: t('fields.dueDate'),
      render: ({ status, dueDate, overdue }) =>
        status === 'issued' &&
        dueDate && (
          <Text span c={overdue ? 'red' : undefined} className="kz-numeric">
            {formatDate(dueDate)}
          </Text>
        ),
    },
    {
      key: 'mail',
      header: t('mail.title'),
      render: invoice =>
        (invoice.mail || invoice.status === 'issued') && <MailStatus mail={invoice.mail} />,
    },
    {
      key: 'total',
      header: t('fields.gross'),
      numeric: true,
      render: ({ status, grossCents }) => (
        <Text span fw={600} td={status === 'cancelled' ? 'line-through' : undefined}>
          {formatMoney(grossCents)}
        </Text>
      ),
    },
  ];

  return (
    <DataTable
      label={t('common:navigation.invoices')}
      columns={columns}
      rows={invoices}
      getRowKey={invoice => invoice.id}
      onRowClick={invoice => navigate(getInvoicePath(invoice.id), { state: returnState })}
    />
  );
}
