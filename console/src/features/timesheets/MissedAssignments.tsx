import { Button, Group, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../api/client';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { NoticeButton } from '../../components/noticeActions';
import { PersonLabel } from '../../components/PersonLabel';
import { useFormatter } from '../../hooks/useFormatter';
import { useReturnState } from '../../hooks/useReturnPath';
import { useUrlState } from '../../hooks/useUrlState';
import { getMonthRange } from '../../lib/calendar';
import { findAbsence, resolveAssignments, type Assignment } from '../plan/schedule';
import { getNewEntryPath } from '../timeEntries/paths';

async function fetchMissedAssignments(month: string): Promise<Assignment[]> {
  const schedule = await api.get('/schedule', { query: getMonthRange(month) });
  return resolveAssignments(schedule).filter(
    assignment => assignment.status === 'missed' && !findAbsence(schedule.absences, assignment),
  );
}

function MissedRow({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation('timesheets');
  const { formatDate, formatWallTimeRange } = useFormatter();
  const returnState = useReturnState();
  const { id, date, employee, site, plannedStart, plannedEnd } = assignment;
  const detail = (
    <>
      {formatDate(date, 'short')} · {formatWallTimeRange(plannedStart, plannedEnd)} ·{' '}
      <bdi>{site.name}</bdi>
    </>
  );
  return (
    <Group justify="space-between" gap="xs" wrap="nowrap">
      <PersonLabel name={employee.name} detail={detail} />
      <Button
        component={Link}
        to={getNewEntryPath({ assignmentId: id, date })}
        state={returnState}
        variant="light"
        flex="none"
      >
        {t('emptyMonth.action')}
      </Button>
    </Group>
  );
}

/** The month's planned work that has no entry and no absence, optionally of one employee. */
export function MissedAssignments({ month, employeeId }: { month: string; employeeId?: string }) {
  const { t } = useTranslation(['timesheets', 'common']);
  // In the URL, so that the list is open again after a time has been added.
  const [params, updateParams] = useUrlState({ missed: '' });
  const query = useQuery({
    queryKey: ['timesheets', 'missedAssignments', month],
    queryFn: () => fetchMissedAssignments(month),
    // A month's schedule is too large to refetch on each live event, unless its list is open.
    staleTime: params.missed ? 0 : 'static',
    gcTime: 0,
  });

  if (query.isLoadingError) {
    const retryButton = (
      <NoticeButton onClick={() => query.refetch()}>{t('common:actions.retry')}</NoticeButton>
    );
    return (
      <Notice tone="missed" action={retryButton}>
        {t('missed.loadFailed')}
      </Notice>
    );
  }

  const missed = (query.data ?? []).filter(
    ({ employee }) => !employeeId || employee.id === employeeId,
  );
  if (missed.length === 0) return null;

  function openList() {
    updateParams({ missed: '1' });
    void query.refetch();
  }

  const showButton = <NoticeButton onClick={openList}>{t('missed.action')}</NoticeButton>;
  return (
    <>
      <Notice tone="paused" action={showButton}>
        {t('missed.count', { number: missed.length })}
      </Notice>
      {params.missed && (
        <Dialog
          title={t('missed.title')}
          layout="panel"
          onClose={() => updateParams({ missed: null })}
        >
          <Stack>
            <Text c="dimmed">{t('missed.message')}</Text>
            {missed.map(assignment => (
              <MissedRow key={assignment.id} assignment={assignment} />
            ))}
          </Stack>
        </Dialog>
      )}
    </>
  );
}
