import { Anchor, Group } from '@mantine/core';
import { ArrowLeftRight, TriangleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { StatusChip } from '../../../components/StatusChip';
import { useReturnState } from '../../../hooks/useReturnPath';
import { getNewEntryPath, getTimeEntryPath } from '../../timeEntries/paths';
import { getAppearance } from '../appearance';
import type { OpenDialog } from '../planDialog';
import type { Assignment } from '../schedule';

type AssignmentSummaryProps = { assignment: Assignment; openDialog: OpenDialog };

/** The state of an assignment, with the action that this state calls for. */
export function AssignmentSummary({ assignment, openDialog }: AssignmentSummaryProps) {
  const { t } = useTranslation(['plan', 'common']);
  const returnState = useReturnState();
  const { tone, icon, labelKey } = getAppearance(assignment);
  const { timeEntry, substitutedEmployee, status, date, employeeId } = assignment;

  function renderAction() {
    if (assignment.needsCover) {
      const openCover = () => openDialog({ type: 'cover', from: date, to: date, employeeId });
      return (
        <Anchor component="button" type="button" onClick={openCover}>
          {t('cover.find')}
        </Anchor>
      );
    }
    if (status === 'planned') return null;
    return (
      <Anchor
        component={Link}
        state={returnState}
        to={
          timeEntry
            ? getTimeEntryPath(timeEntry.id)
            : getNewEntryPath({ assignmentId: assignment.id, date })
        }
      >
        {t(timeEntry ? 'openEntry' : 'addEntry')}
      </Anchor>
    );
  }

  return (
    <Group justify="space-between" gap="xs">
      <Group gap={6}>
        <StatusChip tone={tone} icon={icon}>
          {t(labelKey)}
        </StatusChip>
        {assignment.overlapping && (
          <StatusChip tone="paused" icon={TriangleAlert}>
            {t('overlap')}
          </StatusChip>
        )}
        {substitutedEmployee && (
          <StatusChip tone="planned" icon={ArrowLeftRight}>
            {t('cover.substituteFor', { name: substitutedEmployee.name })}
          </StatusChip>
        )}
      </Group>
      {renderAction()}
    </Group>
  );
}
