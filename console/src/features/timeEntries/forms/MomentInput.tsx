import { Checkbox } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useCompany } from '../../../api/session';
import { TimeInput } from '../../../components/TimeInput';
import type { EntryForm } from './useEntryForm';
import { findOccurrences, type Moment } from './wallClock';

type MomentInputProps = {
  entryForm: EntryForm;
  path: string;
  moment: Moment;
  label: string;
  autoFocus?: boolean;
};

export function MomentInput({ entryForm, path, moment, label, autoFocus }: MomentInputProps) {
  const { t } = useTranslation('timeEntries');
  const { timeZone } = useCompany();
  const { form, resolved } = entryForm;
  const instantMs = resolved.instants[path];
  const secondOccurrenceMs = instantMs && findOccurrences(instantMs, timeZone)[1];

  function editMoment(changes: Partial<Moment>) {
    form.setFieldValue(path, { ...moment, ...changes, recordedAt: null });
    form.clearFieldError(`${path}.time`);
  }

  return (
    <div style={{ flex: '1 1 100px' }}>
      <TimeInput
        label={label}
        data-autofocus={autoFocus || undefined}
        {...form.getInputProps(`${path}.time`)}
        onChange={time => editMoment({ time })}
      />
      {secondOccurrenceMs && (
        <Checkbox
          size="xs"
          mt={6}
          label={t('fields.secondOccurrence')}
          checked={instantMs >= secondOccurrenceMs}
          onChange={event => editMoment({ isSecondOccurrence: event.currentTarget.checked })}
        />
      )}
    </div>
  );
}
