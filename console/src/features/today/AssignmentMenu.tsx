import { ActionIcon, Menu } from '@mantine/core';
import { CalendarX, Ellipsis, Pencil, Timer } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { getNewEntryPath } from '../plan/entryLinks';
import type { OpenDialog } from '../plan/planDialog';
import type { Assignment } from '../plan/schedule';

type AssignmentMenuProps = { assignment: Assignment; size: number; openDialog: OpenDialog };

export default function AssignmentMenu({ assignment, size, openDialog }: AssignmentMenuProps) {
  const { t } = useTranslation(['plan', 'common']);
  const { employee, employeeId, date } = assignment;
  return (
    <Menu>
      <Menu.Target>
        <ActionIcon size={size} aria-label={`${t('common:actions.more')}: ${employee.name}`}>
          <Ellipsis />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item
          leftSection={<CalendarX />}
          onClick={() => openDialog({ type: 'newAbsence', employeeId, date })}
        >
          {t('absence.record')}
        </Menu.Item>
        {assignment.status !== 'planned' && (
          <Menu.Item component={Link} to={getNewEntryPath(assignment)} leftSection={<Timer />}>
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
