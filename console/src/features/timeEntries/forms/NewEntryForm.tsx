import type { Schemas } from '@klarzeit/common';
import { Button, Group, SimpleGrid, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { CalendarDays, Check } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { useEmployees } from '../../../api/lists';
import { useApiMutation } from '../../../api/useApiMutation';
import { FormModal } from '../../../components/FormModal';
import { notifySuccess } from '../../../components/notifications';
import { EmployeeSelect, SiteSelect } from '../../../components/RecordSelect';
import { useFormatter } from '../../../hooks/useFormatter';
import { getScheduleOptions } from '../../plan/queries';
import { TimesFields } from './TimesFields';
import { useEntryForm } from './useEntryForm';
import { createMoment } from './wallClock';

type Assignment = Schemas['Assignment'];

/** The assignment, or none, that an entry of this employee, site and date fulfils. */
type AssignmentLink = Pick<Assignment, 'employeeId' | 'siteId' | 'date'> & {
  assignmentId?: string;
};

function createLink({ id, employeeId, siteId, date }: Assignment): AssignmentLink {
  return { employeeId, siteId, date, assignmentId: id };
}

function getPlannedValues({ employeeId, siteId, date, plannedStart, plannedEnd }: Assignment) {
  return {
    employeeId,
    siteId,
    date,
    start: createMoment(plannedStart),
    end: createMoment(plannedEnd),
  };
}

type NewEntryFormProps = {
  initialAssignment: Assignment | undefined;
  initialEmployeeId: string;
  initialDate: string;
  onClose: () => void;
};

/** A forgotten entry. It is linked to the day's unrecorded assignment at the same site, if any. */
export function NewEntryForm(props: NewEntryFormProps) {
  const { initialAssignment, initialEmployeeId, initialDate, onClose } = props;
  const { t } = useTranslation(['timeEntries', 'common']);
  const { formatWallTimeRange } = useFormatter();
  const [fixedLink, setFixedLink] = useState(initialAssignment && createLink(initialAssignment));
  const entryForm = useEntryForm({
    employeeId: initialEmployeeId,
    siteId: '',
    date: initialDate,
    start: createMoment(),
    end: createMoment(),
    pauses: [],
    reason: '',
    ...(initialAssignment && getPlannedValues(initialAssignment)),
  });
  const { form } = entryForm;
  const { employeeId, siteId, date } = form.values;
  const { data: schedule } = useQuery({ ...getScheduleOptions(date, date), enabled: date !== '' });
  const { data: allEmployees } = useEmployees({ includeDeleted: true });
  const findSite = (id: string) => schedule?.sites.find(site => site.id === id);

  const unrecordedAssignments = (schedule?.assignments ?? []).filter(
    assignment => assignment.employeeId === employeeId && !assignment.timeEntry,
  );
  const isLinkFixed =
    fixedLink?.employeeId === employeeId && fixedLink.siteId === siteId && fixedLink.date === date;
  const assignmentId = isLinkFixed
    ? fixedLink.assignmentId
    : unrecordedAssignments.find(
        assignment => assignment.siteId === siteId && assignment.date === date,
      )?.id;

  const creation = useApiMutation('time_entries_changed', async () => {
    // If the reply is lost, the schedule changes, but a retry must send the same body.
    setFixedLink({ employeeId, siteId, date, assignmentId });
    const body = { ...entryForm.getCorrection(), employeeId, siteId, assignmentId };
    await api.post('/time-entries', { body });
    notifySuccess(t('create.done'));
  });

  function chooseAssignment(assignment: Assignment) {
    setFixedLink(createLink(assignment));
    form.setValues(getPlannedValues(assignment));
  }

  return (
    <FormModal
      {...entryForm.modalProps}
      title={t('create.title')}
      onSubmit={() => creation.mutateAsync()}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <EmployeeSelect
          label={t('common:inputs.employee')}
          extraRecord={allEmployees?.find(employee => employee.id === employeeId)}
          data-autofocus={!employeeId || undefined}
          {...form.getInputProps('employeeId')}
        />
        <SiteSelect
          label={t('common:inputs.site')}
          extraRecord={findSite(siteId)}
          data-autofocus={!siteId || undefined}
          {...form.getInputProps('siteId')}
        />
      </SimpleGrid>
      {unrecordedAssignments.length > 0 && (
        <Group gap={6}>
          <Text size="xs" c="dimmed" w="100%">
            {t('create.plannedThatDay')}
          </Text>
          {unrecordedAssignments.map(assignment => {
            const isLinked = assignment.id === assignmentId;
            return (
              <Button
                key={assignment.id}
                size="xs"
                variant={isLinked ? 'light' : 'default'}
                aria-pressed={isLinked}
                leftSection={isLinked ? <Check /> : <CalendarDays />}
                onClick={() => chooseAssignment(assignment)}
              >
                {formatWallTimeRange(assignment.plannedStart, assignment.plannedEnd)}{' '}
                {findSite(assignment.siteId)?.name}
              </Button>
            );
          })}
        </Group>
      )}
      <TimesFields entryForm={entryForm} autoFocus={initialAssignment && 'start'} />
    </FormModal>
  );
}
