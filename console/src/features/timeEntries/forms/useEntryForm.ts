import { useForm } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { useCompany } from '../../../api/session';
import { useValidators } from '../../../hooks/useValidators';
import { resolveTimes, type TimesValues } from './timesForm';

export type EntryValues = TimesValues & { employeeId: string; siteId: string; reason: string };

export type EntryForm = ReturnType<typeof useEntryForm>;

/** Maps `stoppedAt` to `end.time`, and `pauses.0.startedAt` to `pauses.0.start.time`. */
function mapFieldPath(apiPath: string): string {
  return apiPath.replace('startedAt', 'start.time').replace(/stoppedAt|endedAt/, 'end.time');
}

/** The form of a correction and of a new entry. */
export function useEntryForm(initialValues: EntryValues) {
  const { t } = useTranslation('timeEntries');
  const { timeZone } = useCompany();
  const { validateRequired } = useValidators();

  function validateValues(values: EntryValues) {
    const { problems } = resolveTimes(values, timeZone);
    const timeErrors = Object.entries(problems).map(([path, problem]) => [
      path,
      problem === 'required' ? validateRequired('') : t(`causes.${problem}`),
    ]);
    return {
      employeeId: validateRequired(values.employeeId),
      siteId: validateRequired(values.siteId),
      reason: validateRequired(values.reason),
      ...Object.fromEntries(timeErrors),
    };
  }

  const form = useForm<EntryValues>({ initialValues, validate: validateValues });
  const resolved = resolveTimes(form.values, timeZone);

  function getCorrection() {
    if (!resolved.times) throw new Error('getCorrection requires values that passed validation');
    return { ...resolved.times, reason: form.values.reason.trim() };
  }

  return {
    form,
    resolved,
    getCorrection,
    modalProps: { form, mapFieldPath, namespace: 'timeEntries' as const },
  };
}
