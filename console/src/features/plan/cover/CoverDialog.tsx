import { Button, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { UserRoundCheck } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, DialogFooter } from '../../../components/Dialog';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { getScheduleOptions } from '../queries';
import { resolveAssignments, type Assignment } from '../schedule';
import { CoverCard } from './CoverCard';

type CoverDialogProps = {
  from: string;
  to: string;
  /** Limits the list to this employee's assignments. */
  employeeId?: string;
  onClose: () => void;
};

function CoverList({ assignments }: { assignments: Assignment[] }) {
  const { t } = useTranslation('plan');
  const [chosenId, setChosenId] = useState<string>();
  const uncovered = assignments.filter(assignment => assignment.needsCover);
  const expanded = uncovered.find(({ id }) => id === chosenId) ?? uncovered[0];
  const hasLeaverSeries = uncovered.some(({ seriesId, employee }) => seriesId && !employee.active);
  if (assignments.length === 0) {
    const texts = { title: t('cover.emptyTitle'), description: t('cover.emptyMessage') };
    return <EmptyState icon={UserRoundCheck} {...texts} />;
  }
  return (
    <Stack gap="sm">
      {expanded ? (
        <Notice tone="paused">
          {uncovered.length > 1 ? t('cover.several', { number: uncovered.length }) : t('cover.one')}
        </Notice>
      ) : (
        <Notice tone="done">{t('cover.complete')}</Notice>
      )}
      {hasLeaverSeries && <Notice tone="planned">{t('cover.leaverHint')}</Notice>}
      {assignments.map(assignment => (
        <CoverCard
          key={assignment.id}
          assignment={assignment}
          isExpanded={assignment === expanded}
          onExpand={() => setChosenId(assignment.id)}
        />
      ))}
    </Stack>
  );
}

export function CoverDialog({ from, to, employeeId, onClose }: CoverDialogProps) {
  const { t } = useTranslation(['plan', 'common']);
  const query = useQuery({ ...getScheduleOptions(from, to), gcTime: 0 });

  function concernsCover(assignment: Assignment): boolean {
    const { needsCover, substitutedEmployeeId, status } = assignment;
    const isOpen = needsCover || (substitutedEmployeeId && !['done', 'missed'].includes(status));
    const employeeIds = [assignment.employeeId, substitutedEmployeeId];
    return Boolean(isOpen) && (!employeeId || employeeIds.includes(employeeId));
  }

  return (
    <Dialog title={t('cover.find')} layout="panel" size={480} onClose={onClose}>
      <QueryState query={query} namespace="plan">
        {schedule => <CoverList assignments={resolveAssignments(schedule).filter(concernsCover)} />}
      </QueryState>
      <DialogFooter>
        <Button variant="default" onClick={onClose}>
          {t('cover.done')}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
