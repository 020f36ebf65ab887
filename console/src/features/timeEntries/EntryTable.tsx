import { formatDuration, type Schemas } from '@klarzeit/common';
import { Box, Group, Text } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import { MessageSquareText } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, type Column } from '../../components/DataTable';
import { PersonLabel } from '../../components/PersonLabel';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsPhone } from '../../hooks/useIsPhone';
import { EntryChips } from './EntryChips';
import { formatWorkedTime, getPlanDeviation } from './workedTime';

type Entry = Schemas['TimeEntrySummary'];

type EntryTableProps = {
  entries: Entry[];
  totals?: Schemas['TimeEntryTotals'];
  onOpenEntry: (id: string) => void;
};

function TwoLines({ first, second }: { first: ReactNode; second: ReactNode }) {
  return (
    <>
      {first}
      <Box fz="xs">{second}</Box>
    </>
  );
}

export function EntryTable({ entries, totals, onOpenEntry }: EntryTableProps) {
  const { t } = useTranslation(['timeEntries', 'common']);
  const { formatDate, formatTimeRange, formatNumber, isolateLtr } = useFormatter();
  const isPhone = useIsPhone();
  const isWide = useMediaQuery('(min-width: 88em)', false, { getInitialValueInEffect: false });

  const renderDate = (entry: Entry) => (
    <span className="kz-numeric">{formatDate(entry.date, 'short')}</span>
  );
  const renderPlanned = ({ planned }: Entry) =>
    planned && (
      <Text span inherit c="dimmed" className="kz-numeric">
        {isPhone && `${t('fields.planned')} `}
        {formatTimeRange(planned.startsAt, planned.endsAt)}
      </Text>
    );
  const renderRecorded = (entry: Entry) => (
    <Text span className="kz-numeric" td={entry.voided ? 'line-through' : undefined}>
      {formatTimeRange(entry.startedAt, entry.stoppedAt)}
    </Text>
  );
  const renderDeviation = (entry: Entry) => (
    <Text span inherit c="dimmed">
      {isolateLtr(getPlanDeviation(entry))}
    </Text>
  );

  const employeeColumn: Column<Entry> = {
    key: 'employee',
    header: t('common:inputs.employee'),
    role: 'title',
    width: '26%',
    render: entry => <PersonLabel name={entry.employeeName} detail={<bdi>{entry.siteName}</bdi>} />,
  };
  const workedColumn: Column<Entry> = {
    key: 'worked',
    header: t('fields.worked'),
    numeric: true,
    render: entry => <b>{formatWorkedTime(entry)}</b>,
  };
  const statusColumn: Column<Entry> = {
    key: 'status',
    header: t('fields.status'),
    role: 'badges',
    width: '22%',
    render: entry => (
      <Group gap={6}>
        <EntryChips entry={entry} showsFlags />
        {entry.note && (
          <MessageSquareText
            role="img"
            aria-label={t('detail.note')}
            color="var(--kz-secondary-text)"
          />
        )}
        {isPhone && <Box ms="auto">{renderPlanned(entry)}</Box>}
      </Group>
    ),
  };

  const phoneColumns: Column<Entry>[] = [
    employeeColumn,
    { ...workedColumn, role: 'actions' },
    {
      key: 'recorded',
      header: t('fields.recorded'),
      role: 'badges',
      render: entry => (
        <Group justify="space-between">
          {renderDate(entry)}
          {renderRecorded(entry)}
        </Group>
      ),
    },
    statusColumn,
  ];

  const dateColumn: Column<Entry> = { key: 'date', header: t('fields.date'), render: renderDate };
  const pausesColumn: Column<Entry> = {
    key: 'pauses',
    header: t('fields.pauses'),
    numeric: true,
    render: entry => entry.pauseSeconds > 0 && formatDuration(entry.pauseSeconds),
  };

  const laptopColumns: Column<Entry>[] = [
    employeeColumn,
    dateColumn,
    {
      key: 'recorded',
      header: `${t('fields.recorded')} / ${t('fields.planned')}`,
      render: entry => <TwoLines first={renderRecorded(entry)} second={renderPlanned(entry)} />,
    },
    pausesColumn,
    {
      ...workedColumn,
      render: entry => (
        <TwoLines first={workedColumn.render(entry)} second={renderDeviation(entry)} />
      ),
    },
    statusColumn,
  ];

  const wideColumns: Column<Entry>[] = [
    employeeColumn,
    dateColumn,
    { key: 'planned', header: t('fields.planned'), render: renderPlanned },
    { key: 'recorded', header: t('fields.recorded'), render: renderRecorded },
    pausesColumn,
    workedColumn,
    { key: 'deviation', header: t('fields.deviation'), numeric: true, render: renderDeviation },
    statusColumn,
  ];
  const desktopColumns = isWide ? wideColumns : laptopColumns;

  return (
    <>
      {totals && (
        <Text c="dimmed" mb={6} px={{ sm: 12 }}>
          {t('totals', {
            entryCount: formatNumber(totals.entryCount),
            duration: formatDuration(totals.workedSeconds),
          })}
        </Text>
      )}
      <DataTable
        label={t('common:navigation.timeEntries')}
        columns={isPhone ? phoneColumns : desktopColumns}
        rows={entries}
        getRowKey={entry => entry.id}
        getRowTone={entry => (entry.needsReview ? 'paused' : undefined)}
        onRowClick={entry => onOpenEntry(entry.id)}
      />
    </>
  );
}
