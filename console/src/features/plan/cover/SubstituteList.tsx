import { formatDuration } from '@klarzeit/common';
import { Button, Group, Skeleton, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { Notice } from '../../../components/Notice';
import { PersonLabel } from '../../../components/PersonLabel';
import { QueryState } from '../../../components/QueryState';
import { CallButton } from './CallButton';

const initialCount = 4;

type SubstituteListProps = {
  assignmentId: string;
  /** The employee whose assignment is being saved. */
  pendingEmployeeId?: string;
  onAssign: (employeeId: string) => void;
};

export function SubstituteList({ assignmentId, pendingEmployeeId, onAssign }: SubstituteListProps) {
  const { t } = useTranslation(['plan', 'common']);
  const [showsAll, setShowsAll] = useState(false);
  const query = useQuery({
    queryKey: ['plan', 'substitutes', assignmentId],
    queryFn: () => api.get('/assignments/{id}/substitutes', { path: { id: assignmentId } }),
    // A cached list could offer someone who has just been given the neighbouring assignment.
    gcTime: 0,
  });

  return (
    <QueryState query={query} namespace="plan" skeleton={<Skeleton h={96} />}>
      {({ items }) => (
        <Stack gap="sm">
          {items.length === 0 && <Notice tone="planned">{t('cover.nobodyFree')}</Notice>}
          {items.slice(0, showsAll ? undefined : initialCount).map(substitute => {
            const { employee, siteAssignmentCount, weekPlannedSeconds } = substitute;
            const detail = (
              <>
                {siteAssignmentCount > 0 && (
                  <Text inherit c="var(--kz-primary)" fw={600}>
                    {t('cover.knowsSite')}
                  </Text>
                )}
                {t('cover.weekHours', { duration: formatDuration(weekPlannedSeconds) })}
              </>
            );
            return (
              <Group key={employee.id} justify="space-between" gap={8} wrap="nowrap">
                <PersonLabel name={employee.name} detail={detail} />
                <Group gap={6} wrap="nowrap" flex="none">
                  <CallButton employee={employee} />
                  <Button
                    variant={substitute === items[0] ? 'filled' : 'light'}
                    aria-label={`${t('cover.assign')}: ${employee.name}`}
                    loading={pendingEmployeeId === employee.id}
                    disabled={Boolean(pendingEmployeeId) && pendingEmployeeId !== employee.id}
                    onClick={() => onAssign(employee.id)}
                  >
                    {t('cover.assign')}
                  </Button>
                </Group>
              </Group>
            );
          })}
          {!showsAll && items.length > initialCount && (
            <Button variant="subtle" onClick={() => setShowsAll(true)}>
              {t('common:actions.loadMore')}
            </Button>
          )}
        </Stack>
      )}
    </QueryState>
  );
}
