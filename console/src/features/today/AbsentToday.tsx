import { Button, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { absenceIcons } from '../plan/appearance';
import type { OpenDialog } from '../plan/planDialog';
import { findAbsence, type Schedule } from '../plan/schedule';

type AbsentTodayProps = { schedule: Schedule; today: string; openDialog: OpenDialog };

export function AbsentToday({ schedule, today, openDialog }: AbsentTodayProps) {
  const { t } = useTranslation(['today', 'plan']);
  const buttons = schedule.employees.flatMap(({ id, name }) => {
    const absence = findAbsence(schedule.absences, { employeeId: id, date: today });
    if (!absence) return [];
    const Icon = absenceIcons[absence.kind];
    return (
      <Button
        key={id}
        variant="default"
        size="xs"
        radius="xl"
        leftSection={<Icon size={14} />}
        onClick={() => openDialog({ type: 'absence', absence })}
      >
        <bdi>{name}</bdi>&nbsp;· {t(`plan:absence.${absence.kind}`)}
      </Button>
    );
  });
  if (buttons.length === 0) return null;
  return (
    <Group gap={8}>
      <Text c="dimmed" fw={600}>
        {t('absentToday')}
      </Text>
      {buttons}
    </Group>
  );
}
