import { type Schemas } from '@klarzeit/common';
import { Text } from '@mantine/core';
import { Equal, Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useCompany } from '../../api/session';
import type { Column } from '../../components/DataTable';
import { RecordTable } from '../../components/RecordTable';
import { StatusChip } from '../../components/StatusChip';
import { useFormatter } from '../../hooks/useFormatter';
import type { ImportKind, ImportRow } from './useImport';

const chipPropsByStatus = {
  new: { tone: 'done', icon: Plus },
  present: { tone: 'planned', icon: Equal },
  faulty: { tone: 'missed' },
} as const;

type ImportRowTableProps = { kind: ImportKind; rows: ImportRow[]; onResetFilters: () => void };

export function ImportRowTable({ kind, rows, onResetFilters }: ImportRowTableProps) {
  const { t } = useTranslation('import');
  const { formatLanguage, formatMoney } = useFormatter();
  const { defaultHourlyRateCents } = useCompany();

  /** A faulty cell is left empty, because its value is only a default. */
  function createColumn(
    key: Schemas['ImportColumn'],
    getText: (row: ImportRow) => string | undefined,
  ): Column<ImportRow> {
    function render(row: ImportRow) {
      const text = !row.faults.some(({ column }) => column === key) && getText(row);
      return text && <bdi>{text}</bdi>;
    }
    return { key, header: t(`columns.${key}`), render };
  }

  function formatFault({ column, cause, value }: Schemas['ImportFault']): string {
    const explanation = t(`faults.${cause}`, { value });
    if (!column) return explanation;
    const hasHint = column === 'language' || column === 'radius' || column === 'hourlyRate';
    return `${t(`columns.${column}`)}: ${explanation} ${hasHint ? t(`hints.${column}`) : ''}`;
  }

  const valueColumns = {
    employees: [
      createColumn('language', ({ employee }) => employee && formatLanguage(employee.language)),
      createColumn('personnelNumber', ({ employee }) => employee?.personnelNumber),
      createColumn('phone', ({ employee }) => employee?.phone),
    ],
    sites: [
      createColumn('clientName', ({ site }) => site?.clientName),
      createColumn('address', ({ site }) => site?.address),
      {
        ...createColumn('hourlyRate', ({ site }) =>
          formatMoney(site?.hourlyRateCents ?? defaultHourlyRateCents),
        ),
        numeric: true,
      },
    ],
  };

  const columns: Column<ImportRow>[] = [
    { key: 'rowNumber', header: t('preview.row'), width: 64, render: ({ rowNumber }) => rowNumber },
    {
      key: 'name',
      role: 'title',
      header: t('columns.name'),
      render: ({ employee, site }) => <bdi>{(employee ?? site)?.name || '–'}</bdi>,
    },
    ...valueColumns[kind],
    {
      key: 'status',
      role: 'badges',
      header: t('preview.result'),
      width: '32%',
      render: ({ status, faults }) => (
        <div>
          <StatusChip {...chipPropsByStatus[status]}>{t(`status.${status}`)}</StatusChip>
          {faults.map(formatFault).map(text => (
            <Text key={text} size="xs" c="var(--kz-missed-text)" mt={4}>
              {text}
            </Text>
          ))}
        </div>
      ),
    },
  ];

  return (
    <RecordTable
      label={t(`${kind}.title`)}
      columns={columns}
      rows={rows}
      getRowKey={({ rowNumber }) => String(rowNumber)}
      onResetFilters={onResetFilters}
    />
  );
}
