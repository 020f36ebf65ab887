import { Button, Group } from '@mantine/core';
import { Building2, CheckCheck, Timer, User } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../api/client';
import { EmptyState } from '../../components/EmptyState';
import { NoMatches } from '../../components/NoMatches';
import { EmployeeSelect, SiteSelect } from '../../components/RecordSelect';
import { useIsPhone } from '../../hooks/useIsPhone';
import { useUrlState } from '../../hooks/useUrlState';
import { addDays } from '../../lib/calendar';
import { EntryTable } from './EntryTable';
import { PagedList } from './PagedList';

type EntryListProps = {
  /** Null lists the entries that need review, of all dates. */
  weekStart: string | null;
  onOpenEntry: (id: string) => void;
};

const filterProps = { includeDeleted: true, clearable: true, flex: '1 1 160px', maw: { sm: 240 } };

export function EntryList({ weekStart, onOpenEntry }: EntryListProps) {
  const { t } = useTranslation(['timeEntries', 'common']);
  const isPhone = useIsPhone();
  const [{ employeeId, siteId }, updateFilters] = useUrlState({ employeeId: '', siteId: '' });
  const query = {
    ...(weekStart ? { from: weekStart, to: addDays(weekStart, 6) } : { needsReview: true }),
    employeeId: employeeId || undefined,
    siteId: siteId || undefined,
  };

  function renderEmptyState() {
    if (employeeId || siteId) {
      const resetFilters = () => updateFilters({ employeeId: null, siteId: null });
      return <NoMatches title={t('empty.filtered')} onResetFilters={resetFilters} />;
    }
    if (!weekStart) {
      return (
        <EmptyState
          icon={CheckCheck}
          title={t('empty.review')}
          description={t('empty.reviewHint')}
        />
      );
    }
    const planButton = (
      <Button variant="default" component={Link} to={`/plan?week=${weekStart}`}>
        {t('empty.openPlan')}
      </Button>
    );
    return (
      <EmptyState
        icon={Timer}
        title={t('empty.week')}
        description={t('empty.weekHint')}
        action={planButton}
      />
    );
  }

  return (
    <>
      <Group gap={8} mb="sm" align="flex-start">
        <EmployeeSelect
          {...filterProps}
          aria-label={t('filters.employee')}
          placeholder={t('filters.allEmployees')}
          leftSection={!isPhone && <User />}
          value={employeeId}
          onChange={id => updateFilters({ employeeId: id })}
        />
        <SiteSelect
          {...filterProps}
          aria-label={t('filters.site')}
          placeholder={t('filters.allSites')}
          leftSection={!isPhone && <Building2 />}
          value={siteId}
          onChange={id => updateFilters({ siteId: id })}
        />
      </Group>
      <PagedList
        queryKey={['timeEntries', 'list', query]}
        fetchPage={cursor => api.get('/time-entries', { query: { ...query, cursor } })}
        emptyState={renderEmptyState()}
      >
        {(entries, { totals }) => (
          <EntryTable entries={entries} totals={totals} onOpenEntry={onOpenEntry} />
        )}
      </PagedList>
    </>
  );
}
