import type { Schemas } from '@klarzeit/common';
import { Button, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Sheet } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';
import { api } from '../../api/client';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { MonthPicker } from '../../components/PeriodPicker';
import { QueryState } from '../../components/QueryState';
import { SearchInput } from '../../components/SearchInput';
import { useUrlState } from '../../hooks/useUrlState';
import { matchesSearch } from '../../lib/search';
import { ExportMenu } from './ExportMenu';
import { MissedAssignments } from './MissedAssignments';
import { SummaryTable } from './SummaryTable';
import { TotalsOverview } from './TotalsOverview';
import { UnfinishedNotice } from './UnfinishedNotice';
import { useTimesheetMonth } from './useTimesheetMonth';

export function TimesheetsPage() {
  const { t } = useTranslation(['timesheets', 'common']);
  const navigate = useNavigate();
  const [month, setMonth] = useTimesheetMonth();
  const [{ q: search }, updateUrlState] = useUrlState({ q: '' });
  const query = useQuery({
    queryKey: ['timesheets', month],
    queryFn: () => api.get('/timesheets', { query: { month } }),
  });
  const hasStaff = Boolean(query.data?.items.length);

  function renderSummaries(summaries: Schemas['TimesheetSummary'][]) {
    if (summaries.length === 0) {
      return (
        <EmptyState
          icon={Sheet}
          title={t('empty.title')}
          description={t('empty.description')}
          action={
            <Button component={Link} to="/staff?new=1">
              {t('empty.action')}
            </Button>
          }
        />
      );
    }
    const matches = summaries.filter(({ employee }) =>
      matchesSearch(search, employee.name, employee.personnelNumber),
    );
    return (
      <Stack>
        <UnfinishedNotice summaries={summaries} />
        <MissedAssignments month={month} />
        <TotalsOverview summaries={summaries} />
        <SearchInput
          w={{ base: '100%', sm: 240 }}
          placeholder={t('search')}
          value={search}
          onChange={q => updateUrlState({ q })}
        />
        <SummaryTable
          summaries={matches}
          onOpen={({ employee }) => navigate(`/timesheets/${employee.id}?month=${month}`)}
          onResetFilters={() => updateUrlState({ q: null })}
        />
      </Stack>
    );
  }

  return (
    <>
      <PageHeader
        title={t('common:navigation.timesheets')}
        controls={<MonthPicker value={month} onChange={setMonth} />}
        actions={hasStaff && <ExportMenu month={month} />}
      />
      <QueryState query={query}>{({ items }) => renderSummaries(items)}</QueryState>
    </>
  );
}
