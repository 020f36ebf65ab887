import { ActionIcon, Button, Space } from '@mantine/core';
import { ChevronRight } from 'lucide-react';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useIsPhone } from '../../hooks/useIsPhone';
import { CallButton } from '../plan/cover/CallButton';
import { getEntryPath } from '../plan/entryLinks';
import type { OpenDialog } from '../plan/planDialog';
import type { TodayItem } from './groups';

const AssignmentMenu = lazy(() => import('./AssignmentMenu'));

export function ItemActions({ item, openDialog }: { item: TodayItem; openDialog: OpenDialog }) {
  const { t } = useTranslation('plan');
  const size = useIsPhone() ? 44 : 36;
  const { group, employee, assignment, entry } = item;

  if (entry) {
    return (
      <>
        <CallButton employee={employee} />
        <ActionIcon
          component={Link}
          to={getEntryPath(entry.id)}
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
      <Suspense fallback={<Space w={size} />}>
        <AssignmentMenu assignment={assignment} size={size} openDialog={openDialog} />
      </Suspense>
    </>
  );
}
