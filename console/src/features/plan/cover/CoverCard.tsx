import { Button, Card, Divider, Group, Text } from '@mantine/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { invalidateChanges } from '../../../api/queryKeys';
import { useErrorText } from '../../../api/useErrorText';
import { Notice } from '../../../components/Notice';
import { PersonLabel } from '../../../components/PersonLabel';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Assignment } from '../schedule';
import { CallButton } from './CallButton';
import { DeliveryChip } from './DeliveryChip';
import { SubstituteList } from './SubstituteList';

type CoverCardProps = { assignment: Assignment; isExpanded: boolean; onExpand: () => void };

/** An assignment that needs cover, with who is free for it, or one that has a substitute. */
export function CoverCard({ assignment, isExpanded, onExpand }: CoverCardProps) {
  const { t } = useTranslation(['plan', 'common']);
  const { formatDate, formatWallTimeRange } = useFormatter();
  const { getErrorMessage } = useErrorText('plan');
  const queryClient = useQueryClient();
  const { id, version, site, employee, needsCover } = assignment;
  const absentEmployee = needsCover ? employee : assignment.substitutedEmployee;
  const reassignment = useMutation({
    mutationFn: (employeeId: string) =>
      api.patch('/assignments/{id}', { path: { id }, body: { employeeId, version } }),
    // It stays pending until the refetch, so that no second tap is based on the old version.
    onSettled: () => invalidateChanges(queryClient, ['plan_changed']),
  });

  return (
    <Card component="section" aria-label={site.name} p="md">
      <Group justify="space-between" gap="xs">
        <div style={{ flex: '1 1 190px', minWidth: 0 }}>
          <Text fw={700} size="md">
            <bdi>{site.name}</bdi>
          </Text>
          <Text>
            {formatDate(assignment.date, 'short')} ·{' '}
            {formatWallTimeRange(assignment.plannedStart, assignment.plannedEnd)}
          </Text>
          <Text size="xs" c="dimmed">
            {t('cover.substituteFor', { name: absentEmployee?.name })}
          </Text>
        </div>
        {needsCover && !isExpanded && (
          <Button variant="light" color="yellow" flex="none" onClick={onExpand}>
            {t('cover.find')}
          </Button>
        )}
        {!needsCover && absentEmployee && !assignment.timeEntry && (
          <Button
            variant="subtle"
            color="gray"
            flex="none"
            loading={reassignment.isPending}
            onClick={() => reassignment.mutate(absentEmployee.id)}
          >
            {t('common:actions.undo')}
          </Button>
        )}
      </Group>
      {reassignment.isError && (
        <Notice tone="missed" mt="sm">
          {getErrorMessage(reassignment.error)}
        </Notice>
      )}
      {(isExpanded || !needsCover) && <Divider my="sm" />}
      {isExpanded && (
        <SubstituteList
          assignmentId={id}
          pendingEmployeeId={reassignment.isPending ? reassignment.variables : undefined}
          onAssign={reassignment.mutate}
        />
      )}
      {!needsCover && (
        <Group justify="space-between" gap={8} wrap="nowrap" role="status">
          <PersonLabel
            name={employee.name}
            detail={<DeliveryChip delivered={assignment.delivered} />}
          />
          <CallButton employee={employee} />
        </Group>
      )}
    </Card>
  );
}
