import { Input, SegmentedControl, SimpleGrid } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { api } from '../../api/client';
import { useApiMutation } from '../../api/useApiMutation';
import { DateInput } from '../../components/DateInput';
import { FormModal } from '../../components/FormModal';
import { notifySuccess } from '../../components/notifications';
import { MonthPicker } from '../../components/PeriodPicker';
import { QueryState } from '../../components/QueryState';
import { useToday } from '../../hooks/useNow';
import { useValidators } from '../../hooks/useValidators';
import { addDays, countDaysBetween, getMonth, getMonthRange } from '../../lib/calendar';
import { getInvoicePath } from './links';
import { useUnbilledTime } from './queries';
import { allClients, UnbilledClients } from './UnbilledClients';

/** Up to this day of a month, the month to bill is the previous one. */
const lastDayOfPreviousBillingMonth = 24;
const maxPeriodDays = 731;

function getMonthPeriod(month: string) {
  const { from, to } = getMonthRange(month);
  return { periodFrom: from, periodTo: to };
}

type NewDraftsModalProps = { initialMonth?: string; onClose: () => void };

export function NewDraftsModal({ initialMonth, onClose }: NewDraftsModalProps) {
  const { t } = useTranslation('invoices');
  const { validateRequired } = useValidators();
  const navigate = useNavigate();
  const today = useToday();
  const [month, setMonth] = useState(
    initialMonth ?? getMonth(addDays(today, -lastDayOfPreviousBillingMonth)),
  );
  const [periodType, setPeriodType] = useState('month');
  const form = useForm({
    initialValues: { ...getMonthPeriod(month), clientId: allClients },
    validate: { periodFrom: validateRequired, periodTo: validatePeriodEnd },
  });
  const { periodFrom, periodTo } = form.values;
  const hasPeriod = periodFrom !== '' && !validatePeriodEnd(periodTo, form.values);
  const unbilled = useUnbilledTime(periodFrom, periodTo, hasPeriod);

  function validatePeriodEnd(end: string, { periodFrom: start }: { periodFrom: string }) {
    if (end === '' || start === '') return validateRequired(end);
    if (end < start) return t('causes.before_start');
    return countDaysBetween(start, end) < maxPeriodDays ? null : t('causes.range_too_long');
  }

  const creation = useApiMutation(
    'invoices_changed',
    async ({ clientId, ...period }: typeof form.values) =>
      clientId === allClients
        ? (await api.post('/invoice-drafts', { body: period })).items
        : [await api.post('/invoices', { body: { clientId, ...period } })],
  );

  async function createDrafts(values: typeof form.values) {
    const drafts = await creation.mutateAsync(values);
    notifySuccess(t('create.created', { number: drafts.length }));
    const onlyDraft = drafts.length === 1 && drafts[0];
    navigate(onlyDraft ? getInvoicePath(onlyDraft.id) : '/invoices?filter=draft');
  }

  function selectMonth(nextMonth: string) {
    setMonth(nextMonth);
    form.setValues({ ...getMonthPeriod(nextMonth), clientId: allClients });
  }

  function selectPeriodType(nextType: string) {
    setPeriodType(nextType);
    selectMonth(month);
  }

  return (
    <FormModal
      title={t('create.open')}
      // A choice is no typed text, so closing asks no question.
      form={{ ...form, isDirty: () => false }}
      namespace="invoices"
      submitLabel={t(form.values.clientId === allClients ? 'create.submitAll' : 'create.submit')}
      submitDisabled={hasPeriod && !unbilled.data?.length}
      onSubmit={createDrafts}
      onClose={onClose}
    >
      <Input.Wrapper label={t('fields.period')} labelElement="div">
        <SegmentedControl
          fullWidth
          aria-label={t('fields.period')}
          value={periodType}
          onChange={selectPeriodType}
          data={[
            { value: 'month', label: t('create.month') },
            { value: 'custom', label: t('create.customPeriod') },
          ]}
        />
      </Input.Wrapper>
      {periodType === 'month' ? (
        <MonthPicker value={month} onChange={selectMonth} />
      ) : (
        <SimpleGrid cols={2} spacing="sm">
          <DateInput
            expectedDirection="past"
            label={t('create.from')}
            {...form.getInputProps('periodFrom')}
          />
          <DateInput
            expectedDirection="past"
            label={t('create.to')}
            {...form.getInputProps('periodTo')}
          />
        </SimpleGrid>
      )}
      {hasPeriod && (
        <QueryState query={unbilled} namespace="invoices">
          {clients => <UnbilledClients clients={clients} {...form.getInputProps('clientId')} />}
        </QueryState>
      )}
    </FormModal>
  );
}
