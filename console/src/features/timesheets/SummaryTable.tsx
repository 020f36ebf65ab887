import { formatDuration } from '@klarzeit/common';
import { Group } from '@mantine/core';
import { Scale } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { Column } from '../../components/DataTable';
import { PersonLabel } from '../../components/PersonLabel';
import { RecordTable } from '../../components/RecordTable';
import { StatusChip } from '../../components/StatusChip';
import { absenceIcons } from '../plan/appearance';
import { extraDurationKinds } from './durationKinds';
import type { Summary } from './sumSummaries';
import { useEmployeeDetail } from './useEmployeeDetail';

type SummaryTableProps = {
  summaries: Summary[];
  onOpen: (summary: Summary) => void;
  onResetFilters: () => void;
};

export function SummaryTable({ summaries, onOpen, onResetFilters }: SummaryTableProps) {
  const { t } = useTranslation(['timesheets', 'common']);
  const formatEmployeeDetail = useEmployeeDetail();

  function renderRemarks({ sickDayCount, holidayDayCount, warningCount }: Summary) {
    if (sickDayCount + holidayDayCount + warningCount === 0) return null;
    return (
      <Group gap={6}>
        {warningCount > 0 && (
          <StatusChip tone="paused" icon={Scale}>
            {t('counts.warnings', { number: warningCount })}
          </StatusChip>
        )}
        {sickDayCount > 0 && (
          <StatusChip tone="planned" icon={absenceIcons.sick}>
            {t('counts.sick', { number: sickDayCount })}
          </StatusChip>
        )}
        {holidayDayCount > 0 && (
          <StatusChip tone="planned" icon={absenceIcons.holiday}>
            {t('counts.holiday', { number: holidayDayCount })}
          </StatusChip>
        )}
      </Group>
    );
  }

  const columns: Column<Summary>[] = [
    {
      key: 'employee',
      header: t('common:navigation.staff'),
      role: 'title',
      width: '24%',
      render: ({ employee }) => (
        <PersonLabel name={employee.name} detail={formatEmployeeDetail(employee)} />
      ),
    },
    {
      key: 'worked',
      header: t('durations.worked'),
      numeric: true,
      render: ({ totals }) => <b>{formatDuration(totals.workedSeconds)}</b>,
    },
    { key: 'days', header: t('workedDays'), numeric: true, render: row => row.workedDayCount },
    ...extraDurationKinds.map(({ name, getSeconds }) => ({
      key: name,
      header: t(`durations.${name}`),
      numeric: true,
      render: (row: Summary) => (getSeconds(row) > 0 ? formatDuration(getSeconds(row)) : null),
    })),
    { key: 'remarks', header: t('remarks'), width: '22%', render: renderRemarks },
  ];

  return (
    <RecordTable
      label={t('common:navigation.timesheets')}
      columns={columns}
      rows={summaries}
      getRowKey={({ employee }) => employee.id}
      onRowClick={onOpen}
      onResetFilters={onResetFilters}
    />
  );
}
