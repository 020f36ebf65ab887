import { Button, Tabs } from '@mantine/core';
import { Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { CountBadge } from '../../components/CountBadge';
import { PageHeader } from '../../components/PageHeader';
import { WeekPicker } from '../../components/PeriodPicker';
import { useReturnPath } from '../../hooks/useReturnPath';
import { useUrlState, useWeekParam } from '../../hooks/useUrlState';
import { EntryPanel } from './detail/EntryPanel';
import { EntryList } from './EntryList';
import { NewEntryModal } from './forms/NewEntryModal';
import { RejectedOpList } from './RejectedOpList';
import { RequestList } from './RequestList';
import { useReviewCounts } from './useReviewCounts';

const views = ['week', 'review', 'requests', 'rejected'] as const;

export function TimeEntriesPage() {
  const { t } = useTranslation(['timeEntries', 'common']);
  const [weekStart, setWeekStart] = useWeekParam();
  const [params, updateParams] = useUrlState({
    view: 'week',
    entry: '',
    new: '',
    assignmentId: '',
    employeeId: '',
    date: '',
  });
  const view = views.find(name => name === params.view) ?? 'week';
  const navigate = useNavigate();
  const returnPath = useReturnPath();
  const reviewCounts = useReviewCounts();
  const counts = {
    week: 0,
    review: reviewCounts.timeEntries,
    requests: reviewCounts.correctionRequests,
    rejected: reviewCounts.rejectedOps,
  };
  const visibleViews = views.filter(
    name => name !== 'rejected' || counts.rejected > 0 || view === name,
  );
  const openEntry = (id: string) => updateParams({ entry: id });

  function closeEntry() {
    // Going back, unlike opening `returnPath`, restores that page's scroll position.
    if (returnPath) void navigate(-1);
    else openEntry('');
  }

  function closeNewEntry() {
    if (returnPath) void navigate(returnPath, { replace: true });
    else updateParams({ new: null, assignmentId: null, date: null });
  }

  return (
    <>
      <PageHeader
        title={t('common:navigation.timeEntries')}
        controls={view === 'week' && <WeekPicker value={weekStart} onChange={setWeekStart} />}
        actions={
          <Button leftSection={<Plus />} onClick={() => updateParams({ new: '1' })}>
            {t('create.title')}
          </Button>
        }
      />
      <Tabs variant="pills" value={view} onChange={nextView => updateParams({ view: nextView })}>
        <Tabs.List mb="sm">
          {visibleViews.map(name => (
            <Tabs.Tab
              key={name}
              value={name}
              rightSection={counts[name] > 0 && <CountBadge count={counts[name]} />}
              styles={{ tabSection: { width: 'auto' } }}
            >
              {t(`views.${name}`)}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value={view}>
          {view === 'week' && <EntryList weekStart={weekStart} onOpenEntry={openEntry} />}
          {view === 'review' && <EntryList weekStart={null} onOpenEntry={openEntry} />}
          {view === 'requests' && <RequestList onOpenEntry={openEntry} />}
          {view === 'rejected' && <RejectedOpList />}
        </Tabs.Panel>
      </Tabs>
      {params.entry && <EntryPanel id={params.entry} onClose={closeEntry} />}
      {params.new && (
        <NewEntryModal
          assignmentId={params.assignmentId}
          employeeId={params.employeeId}
          date={params.date}
          onClose={closeNewEntry}
        />
      )}
    </>
  );
}
