import { Button, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { CalendarOff, FileDown } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import { api } from '../../api/client';
import { useCompany } from '../../api/session';
import { useDownload } from '../../api/useDownload';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { MonthPicker } from '../../components/PeriodPicker';
import { QueryState } from '../../components/QueryState';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsPhone } from '../../hooks/useIsPhone';
import { useReturnState } from '../../hooks/useReturnPath';
import { getNewEntryPath } from '../timeEntries/paths';
import { DayList } from './DayList';
import { MissedAssignments } from './MissedAssignments';
import { TotalsOverview } from './TotalsOverview';
import { UnfinishedNotice } from './UnfinishedNotice';
import { useEmployeeDetail } from './useEmployeeDetail';
import { useTimesheetMonth } from './useTimesheetMonth';

export function TimesheetPage() {
  const { t } = useTranslation(['timesheets', 'common']);
  const { employeeId = '' } = useParams();
  const [month, setMonth] = useTimesheetMonth();
  const returnState = useReturnState();
  const { nightStart, nightEnd } = useCompany();
  const { isolateLtr } = useFormatter();
  const isPhone = useIsPhone();
  const formatEmployeeDetail = useEmployeeDetail();
  const { downloadFile, isDownloading } = useDownload();
  const query = useQuery({
    queryKey: ['timesheets', month, employeeId],
    queryFn: () =>
      api.get('/employees/{id}/timesheet', { path: { id: employeeId }, query: { month } }),
  });
  const employee = query.data?.summary.employee;

  function downloadPdf() {
    downloadFile({
      path: `/employees/${employeeId}/timesheet/pdf`,
      query: { month },
      fileName: `Stundenzettel-${month}-${employee?.name}.pdf`,
    });
  }

  const emptyMonth = (
    <EmptyState
      icon={CalendarOff}
      tone="planned"
      title={t('emptyMonth.title')}
      description={t('emptyMonth.description')}
      action={
        <Button
          component={Link}
          to={getNewEntryPath({ employeeId, date: `${month}-01` })}
          state={returnState}
          variant="default"
        >
          {t('emptyMonth.action')}
        </Button>
      }
    />
  );

  return (
    <>
      <PageHeader
        title={employee?.name ?? t('common:navigation.timesheets')}
        subtitle={employee && formatEmployeeDetail(employee)}
        backTo={`/timesheets?month=${month}`}
        controls={<MonthPicker value={month} onChange={setMonth} />}
        actions={
          employee && (
            <Button
              leftSection={<FileDown />}
              aria-label={t('downloadPdf')}
              loading={isDownloading}
              onClick={downloadPdf}
            >
              {isPhone ? 'PDF' : t('downloadPdf')}
            </Button>
          )
        }
      />
      <QueryState query={query}>
        {({ summary, days }) =>
          days.length === 0 ? (
            emptyMonth
          ) : (
            <Stack>
              <UnfinishedNotice summaries={[summary]} />
              <MissedAssignments month={month} employeeId={employeeId} />
              <TotalsOverview summaries={[summary]} />
              <DayList days={days} />
              <Text size="xs" c="dimmed">
                {t('method', { night: isolateLtr(`${nightStart}–${nightEnd}`) })}
              </Text>
            </Stack>
          )
        }
      </QueryState>
    </>
  );
}
