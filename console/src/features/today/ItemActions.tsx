import { ActionIcon, Button } from '@mantine/core';
import { ChevronRight, Ellipsis } from 'lucide-react';
import { lazy } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { LoadOnClick } from '../../components/LoadOnClick';
import { useIsPhone } from '../../hooks/useIsPhone';
import { useReturnState } from '../../hooks/useReturnPath';
import { CallButton } from '../plan/cover/CallButton';
import type { OpenDialog } from '../plan/planDialog';
import { getTimeEntryPath } from '../timeEntries/paths';
import type { TodayItem } from './groups';

const AssignmentMenu = lazy(() => import('./AssignmentMenu'));

export function ItemActions({ item, openDialog }: { item: TodayItem; openDialog: OpenDialog }) {
  const { t } = useTranslation(['plan', 'common']);
  const size = useIsPhone() ? 44 : 36;
  const returnState = useReturnState();
  const { group, employee, assignment, entry } = item;

  if (entry) {
    return (
      <>
        <CallButton employee={employee} />
        <ActionIcon
          component={Link}
          to={getTimeEntryPath(entry.id)}
          state={returnState}
          size={size}
          title={t('openEntry')}
          aria-label={`${t('openEntry')}: ${employee.name}`}
        >
          <ChevronRight />
        </ActionIcon>
      </>
    );
  }
  if (!assignment) return null;

  const { employeeId, date } = assignment;
  if (group === 'cover') {
    const openCover = () => openDialog({ type: 'cover', from: date, to: date, employeeId });
    return (
      <Button variant="light" onClick={openCover}>
        {t('cover.find')}
      </Button>
    );
  }
  return (
    <>
      <CallButton employee={employee} />
      <LoadOnClick
        button={
          <ActionIcon size={size} aria-label={`${t('common:actions.more')}: ${employee.name}`}>
            <Ellipsis />
          </ActionIcon>
        }
      >
        {target => (
          <AssignmentMenu target={target} assignment={assignment} openDialog={openDialog} />
        )}
      </LoadOnClick>
    </>
  );
}
