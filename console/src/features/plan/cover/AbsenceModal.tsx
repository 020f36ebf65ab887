import { getApiError, type Schemas } from '@klarzeit/common';
import { Group, SegmentedControl, SimpleGrid, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { useApiMutation } from '../../../api/useApiMutation';
import { useErrorText } from '../../../api/useErrorText';
import { DateInput } from '../../../components/DateInput';
import { FormModal } from '../../../components/FormModal';
import { notifyError, notifySuccess, notifyWithUndo } from '../../../components/notifications';
import { useToday } from '../../../hooks/useNow';
import { useValidators } from '../../../hooks/useValidators';
import { addDays } from '../../../lib/calendar';
import { absenceIcons } from '../appearance';
import { DeleteButton } from '../DeleteButton';
import { EmployeeField } from '../employeeFields';
import type { OpenDialog } from '../planDialog';
import { maxScheduleDays } from '../queries';
import type { Absence, CellPosition } from '../schedule';
import { AbsenceConflict } from './AbsenceConflict';

type AbsenceInput = Schemas['AbsenceInput'];

type AbsenceModalProps = {
  absence?: Absence;
  defaults?: Partial<CellPosition>;
  openDialog: OpenDialog;
  onClose: () => void;
};

export function AbsenceModal({ absence, defaults, openDialog, onClose }: AbsenceModalProps) {
  const { t } = useTranslation('plan');
  const { getErrorMessage } = useErrorText('plan');
  const { validateRequired } = useValidators();
  const today = useToday();
  const form = useForm<AbsenceInput>({
    initialValues: {
      employeeId: absence?.employeeId ?? defaults?.employeeId ?? '',
      kind: absence?.kind ?? 'sick',
      firstDate: absence?.firstDate ?? defaults?.date ?? today,
      lastDate: absence?.lastDate ?? defaults?.date ?? today,
      version: absence?.version,
    },
    validate: {
      employeeId: validateRequired,
      firstDate: validateRequired,
      lastDate: validateRequired,
    },
  });
  const [enteredLastDate, setEnteredLastDate] = useState(form.values.lastDate);
  const creation = useApiMutation('plan_changed', (body: AbsenceInput) =>
    api.post('/absences', { body }),
  );
  const update = useApiMutation('plan_changed', (body: AbsenceInput) =>
    api.put('/absences/{id}', { path: { id: absence?.id ?? '' }, body }),
  );
  const deletion = useApiMutation('plan_changed', (id: string) =>
    api.delete('/absences/{id}', { path: { id } }),
  );

  // Typing passes through other valid dates, so `lastDate` must not keep an intermediate value.
  function changeFirstDate(firstDate: string) {
    form.setFieldValue('firstDate', firstDate);
    form.setFieldValue('lastDate', firstDate > enteredLastDate ? firstDate : enteredLastDate);
  }

  function changeLastDate(lastDate: string) {
    setEnteredLastDate(lastDate);
    form.setFieldValue('lastDate', lastDate);
  }

  function keepInput(latest: Absence) {
    form.setFieldValue('version', latest.version);
    update.reset();
  }

  function loadLatest({ employeeId, kind, firstDate, lastDate, version }: Absence) {
    const values = { employeeId, kind, firstDate, lastDate, version };
    form.setValues(values);
    form.resetDirty(values);
    setEnteredLastDate(lastDate);
    update.reset();
  }

  async function saveAbsence(values: AbsenceInput) {
    const saved = await (absence ? update : creation).mutateAsync(values);
    if (saved.lastDate < today) return notifySuccess(t('absence.saved'));
    const from = saved.firstDate > today ? saved.firstDate : today;
    const rangeLimit = addDays(from, maxScheduleDays - 1);
    const to = saved.lastDate < rangeLimit ? saved.lastDate : rangeLimit;
    openDialog({ type: 'cover', from, to, employeeId: saved.employeeId });
  }

  async function deleteAbsence({ id, ...deleted }: Absence) {
    onClose();
    try {
      await deletion.mutateAsync(id);
      const onUndo = () => creation.mutateAsync(deleted);
      notifyWithUndo({ message: t('absence.deleted'), onUndo, getErrorMessage });
    } catch (error) {
      notifyError(getErrorMessage(error));
    }
  }

  const kindOptions = (['sick', 'holiday'] as const).map(value => {
    const Icon = absenceIcons[value];
    const label = (
      <Group justify="center" gap={6} mih={28}>
        <Icon />
        {t(`absence.${value}`)}
      </Group>
    );
    return { value, label };
  });

  return (
    <FormModal
      title={t(absence ? 'absence.edit' : 'absence.record')}
      size={460}
      form={form}
      namespace="plan"
      isFailureResolved={absence && update.isIdle}
      onSubmit={saveAbsence}
      onClose={onClose}
      secondaryAction={absence && <DeleteButton onClick={() => void deleteAbsence(absence)} />}
    >
      {absence && getApiError(update.error)?.code === 'stale_version' && (
        <AbsenceConflict absence={absence} onLoad={loadLatest} onKeep={keepInput} />
      )}
      <EmployeeField
        data-autofocus={!form.values.employeeId || undefined}
        {...form.getInputProps('employeeId')}
      />
      <SegmentedControl
        aria-label={t('absence.kind')}
        data={kindOptions}
        {...form.getInputProps('kind')}
      />
      <SimpleGrid cols={2} spacing="sm">
        <DateInput
          expectedDirection="future"
          label={t('firstDay')}
          {...form.getInputProps('firstDate')}
          onChange={changeFirstDate}
        />
        <DateInput
          expectedDirection="future"
          label={t('lastDay')}
          {...form.getInputProps('lastDate')}
          onChange={changeLastDate}
        />
      </SimpleGrid>
      <Text size="xs" c="dimmed">
        {t('absence.hint')}
      </Text>
    </FormModal>
  );
}
