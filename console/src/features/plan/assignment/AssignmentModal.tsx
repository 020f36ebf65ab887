import { getApiError, type Schemas } from '@klarzeit/common';
import { SegmentedControl, Switch, Text, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { useErrorText } from '../../../api/useErrorText';
import { DiscardDialog } from '../../../components/DiscardDialog';
import { FormModal } from '../../../components/FormModal';
import { Notice } from '../../../components/Notice';
import { notifyError } from '../../../components/notifications';
import { SiteSelect } from '../../../components/RecordSelect';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { useValidators } from '../../../hooks/useValidators';
import { CrewField, EmployeeField } from '../employeeFields';
import type { OpenDialog, PlanDialog } from '../planDialog';
import type { Assignment } from '../schedule';
import {
  getInitialValues,
  getRepeatChanges,
  getSeriesValues,
  getSharedFields,
  rebaseSharedFields,
} from './assignmentForm';
import type { AssignmentDefaults, AssignmentValues } from './assignmentForm';
import { AssignmentSummary } from './AssignmentSummary';
import { AssignmentConflict, SeriesConflict } from './conflicts';
import { DeleteAssignmentButton } from './DeleteAssignmentButton';
import { RepeatFields, ScheduleFields } from './fields';
import { useSaveAssignment } from './useSaveAssignment';

const maxNotesLength = 1000;

type AssignmentModalProps = {
  defaults: AssignmentDefaults;
  /** The assignment as it was when the dialog opened. Without it, the dialog creates one. */
  assignment?: Assignment;
  latest?: Assignment;
  openDialog: OpenDialog;
  onClose: () => void;
};

export function AssignmentModal(props: AssignmentModalProps) {
  const { defaults, latest, openDialog, onClose } = props;
  const { t } = useTranslation(['plan', 'common']);
  const { formatDate } = useFormatter();
  const { getErrorMessage } = useErrorText('plan');
  const { validateRequired } = useValidators();
  const today = useToday();
  const [assignment, setAssignment] = useState(props.assignment);
  const [series, setSeries] = useState<Schemas['AssignmentSeries']>();
  const [pendingDialog, setPendingDialog] = useState<PlanDialog>();
  const form = useForm<AssignmentValues>({
    initialValues: getInitialValues(defaults),
    validate: {
      employeeId: (value, { repeats }) => (repeats ? null : validateRequired(value)),
      employeeIds: (value, { repeats }) => (repeats ? validateRequired(value) : null),
      weekdays: (value, { repeats }) => (repeats ? validateRequired(value) : null),
      siteId: validateRequired,
      date: validateRequired,
      plannedStart: validateRequired,
      plannedEnd: validateRequired,
    },
  });
  const { repeats, date } = form.values;

  const seriesRequest = useMutation({
    mutationFn: ({ seriesId = '' }: Assignment) =>
      api.get('/assignment-series/{id}', { path: { id: seriesId } }),
    onSuccess: (loadedSeries, occurrence) => {
      setSeries(loadedSeries);
      form.setValues({
        ...getSeriesValues(loadedSeries),
        ...rebaseSharedFields(form.getValues(), occurrence, loadedSeries),
        date: occurrence.seriesDate ?? occurrence.date,
      });
    },
    onError: error => notifyError(getErrorMessage(error)),
  });
  const saving = useSaveAssignment(assignment, series);
  const isStale = getApiError(saving.error)?.code === 'stale_version';

  function changeScope(scope: string, occurrence: Assignment) {
    if (scope === 'following') return seriesRequest.mutate(occurrence);
    if (!repeats || !series) return;
    const sharedFields = rebaseSharedFields(form.getValues(), series, occurrence);
    form.setValues({ ...sharedFields, repeats: false, date: occurrence.date });
  }

  function rebaseOnAssignment(latestAssignment: Assignment) {
    setAssignment(latestAssignment);
    saving.reset();
  }

  function rebaseOnSeries(latestSeries: Schemas['AssignmentSeries']) {
    setSeries(latestSeries);
    saving.reset();
  }

  function requestDialog(dialog: PlanDialog) {
    if (form.isDirty()) setPendingDialog(dialog);
    else openDialog(dialog);
  }

  return (
    <FormModal
      title={t(assignment ? 'form.editTitle' : 'form.newTitle')}
      form={form}
      namespace="plan"
      hasLinks
      mapFieldPath={path => (path === 'firstDate' ? 'date' : path)}
      submitDisabled={seriesRequest.isPending}
      isFailureResolved={saving.isIdle}
      onSubmit={saving.mutateAsync}
      onClose={onClose}
      secondaryAction={
        assignment && (
          <DeleteAssignmentButton
            assignment={assignment}
            includesFollowing={repeats}
            onDeleted={onClose}
          />
        )
      }
    >
      {assignment && (
        <AssignmentSummary assignment={latest ?? assignment} openDialog={requestDialog} />
      )}
      {pendingDialog && (
        <DiscardDialog
          onDiscard={() => openDialog(pendingDialog)}
          onClose={() => setPendingDialog(undefined)}
        />
      )}
      {isStale && !repeats && latest && latest.version !== assignment?.version && (
        <AssignmentConflict
          latest={latest}
          onKeep={() => rebaseOnAssignment(latest)}
          onLoad={() => {
            rebaseOnAssignment(latest);
            form.setValues(getInitialValues(latest));
            form.resetDirty(getInitialValues(latest));
          }}
        />
      )}
      {isStale && repeats && series && (
        <SeriesConflict
          series={series}
          onKeep={rebaseOnSeries}
          onLoad={latestSeries => {
            rebaseOnSeries(latestSeries);
            form.setValues({ ...getSeriesValues(latestSeries), ...getSharedFields(latestSeries) });
            form.resetDirty();
          }}
        />
      )}
      {assignment?.seriesId && (
        <SegmentedControl
          aria-label={t('series.scope')}
          value={repeats || seriesRequest.isPending ? 'following' : 'single'}
          onChange={scope => changeScope(scope, assignment)}
          data={[
            { value: 'single', label: t('series.thisOne') },
            { value: 'following', label: t('series.thisAndFollowing') },
          ]}
        />
      )}
      {repeats && series && series.firstDate > date && series.firstDate > today && (
        <Notice tone="paused">
          {t('series.laterEdit', { date: formatDate(series.firstDate) })}
        </Notice>
      )}
      {repeats ? (
        <CrewField {...form.getInputProps('employeeIds')} />
      ) : (
        <EmployeeField
          data-autofocus={!defaults.employeeId || undefined}
          {...form.getInputProps('employeeId')}
        />
      )}
      <SiteSelect
        label={t('common:inputs.site')}
        extraRecord={assignment?.site}
        data-autofocus={!assignment || undefined}
        {...form.getInputProps('siteId')}
      />
      <ScheduleFields form={form} />
      {!assignment && (
        <Switch
          label={t('form.repeats')}
          checked={repeats}
          onChange={event =>
            form.setValues(getRepeatChanges(form.values, event.currentTarget.checked))
          }
        />
      )}
      {repeats && <RepeatFields form={form} />}
      <Textarea
        label={t('form.notes')}
        placeholder={t('common:inputs.optional')}
        dir="auto"
        autosize
        minRows={2}
        maxLength={maxNotesLength}
        {...form.getInputProps('notes')}
      />
      {assignment && (repeats || assignment.timeEntry) && (
        <Text size="xs" c="dimmed">
          {t(repeats ? 'series.editHint' : 'form.startedHint')}
        </Text>
      )}
    </FormModal>
  );
}
