import { Menu } from '@mantine/core';
import { CalendarX, Pencil, Timer } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useReturnState } from '../../hooks/useReturnPath';
import type { OpenDialog } from '../plan/planDialog';
import type { Assignment } from '../plan/schedule';
import { getNewEntryPath } from '../timeEntries/paths';

type AssignmentMenuProps = { assignment: Assignment; target: ReactNode; openDialog: OpenDialog };

export default function AssignmentMenu({ assignment, target, openDialog }: AssignmentMenuProps) {
  const { t } = useTranslation('plan');
  const returnState = useReturnState();
  const { employeeId, date } = assignment;
  return (
    <Menu defaultOpened>
      <Menu.Target>{target}</Menu.Target>
      <Menu.Dropdown>
        <Menu.Item
          leftSection={<CalendarX />}
          onClick={() => openDialog({ type: 'newAbsence', employeeId, date })}
        >
          {t('absence.record')}
        </Menu.Item>
        {assignment.status !== 'planned' && (
          <Menu.Item
            component={Link}
            to={getNewEntryPath({ assignmentId: assignment.id, date })}
            state={returnState}
            leftSection={<Timer />}
          >
            {t('addEntry')}
          </Menu.Item>
        )}
        <Menu.Item
          leftSection={<Pencil />}
          onClick={() => openDialog({ type: 'assignment', assignment })}
        >
          {t('form.editTitle')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
