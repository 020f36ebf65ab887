import type { Schemas } from '@klarzeit/common';
import { Button, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { CalendarX, Coffee } from 'lucide-react';
import { lazy, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../api/client';
import { EmptyState } from '../../components/EmptyState';
import { LazyBoundary } from '../../components/LazyBoundary';
import { NoMatches } from '../../components/NoMatches';
import { PageHeader } from '../../components/PageHeader';
import { QueryState } from '../../components/QueryState';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow, useToday } from '../../hooks/useNow';
import { useUrlState } from '../../hooks/useUrlState';
import { SetupGuide } from '../onboarding/SetupGuide';
import type { OpenDialog, PlanDialog } from '../plan/planDialog';
import { statusRefetchIntervalMs } from '../plan/queries';
import { resolveAssignments, type Assignment } from '../plan/schedule';
import { AbsentToday } from './AbsentToday';
import { groupNames, listItems } from './groups';
import { GroupSection } from './GroupSection';
import { StatusTiles } from './StatusTiles';

// Today is the first page, so the dialogs load when one is opened.
const PlanDialogs = lazy(async () => ({
  default: (await import('../plan/PlanDialogs')).PlanDialogs,
}));

type OverviewProps = {
  data: Schemas['TodaySchedule'];
  assignments: Assignment[];
  openDialog: OpenDialog;
};

function Overview({ data, assignments, openDialog }: OverviewProps) {
  const { t } = useTranslation(['today', 'common']);
  const nowMs = useNow();
  const [{ status }, updateUrlState] = useUrlState({ status: '' });
  const items = listItems(data, assignments, nowMs);
  const context = { today: data.date, openDialog };
  const sections = groupNames
    .filter(group => !status || group === status)
    .map(group => ({ group, items: items.filter(item => item.group === group) }))
    .filter(section => section.items.length > 0);

  if (items.length === 0) {
    const action = (
      <Button component={Link} to="/plan" variant="light">
        {t('openPlan')}
      </Button>
    );
    return (
      <>
        <AbsentToday schedule={data.schedule} {...context} />
        <EmptyState
          icon={Coffee}
          title={t('emptyTitle')}
          description={t('emptyMessage')}
          action={action}
        />
      </>
    );
  }
  return (
    <Stack gap="lg">
      <StatusTiles
        items={items}
        selectedGroup={status}
        onSelect={group => updateUrlState({ status: group })}
      />
      <AbsentToday schedule={data.schedule} {...context} />
      {sections.map(section => (
        <GroupSection key={section.group} {...section} {...context} nowMs={nowMs} />
      ))}
      {sections.length === 0 && (
        <NoMatches
          title={t('emptyGroup')}
          onResetFilters={() => updateUrlState({ status: null })}
        />
      )}
    </Stack>
  );
}

export function TodayPage() {
  const { t } = useTranslation(['plan', 'common']);
  const { formatDate } = useFormatter();
  const today = useToday();
  const [dialog, setDialog] = useState<PlanDialog | null>(null);
  const query = useQuery({
    queryKey: ['today', 'schedule', today],
    queryFn: () => api.get('/schedule/today'),
    refetchInterval: statusRefetchIntervalMs,
  });
  const schedule = query.data?.schedule;
  const assignments = useMemo(() => (schedule ? resolveAssignments(schedule) : []), [schedule]);

  return (
    <>
      <PageHeader
        title={t('common:navigation.today')}
        subtitle={formatDate(today, 'long')}
        actions={
          schedule?.employees.some(employee => employee.active) && (
            <Button
              variant="default"
              leftSection={<CalendarX />}
              onClick={() => setDialog({ type: 'newAbsence' })}
            >
              {t('absence.record')}
            </Button>
          )
        }
      />
      <SetupGuide />
      <QueryState query={query} namespace="plan">
        {data => <Overview data={data} assignments={assignments} openDialog={setDialog} />}
      </QueryState>
      {dialog && (
        <LazyBoundary>
          <PlanDialogs dialog={dialog} setDialog={setDialog} assignments={assignments} />
        </LazyBoundary>
      )}
    </>
  );
}
