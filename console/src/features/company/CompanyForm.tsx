import type { Schemas } from '@klarzeit/common';
import { Button, Text } from '@mantine/core';
import { useForm, type UseFormReturnType } from '@mantine/form';
import { useDidUpdate } from '@mantine/hooks';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useCompany } from '../../api/session';
import { useApiMutation } from '../../api/useApiMutation';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Notice } from '../../components/Notice';
import { notifySuccess } from '../../components/notifications';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useValidators } from '../../hooks/useValidators';
import { pickChangedFields } from '../../lib/changedFields';
import classes from './CompanyPage.module.css';

type Company = Schemas['Company'];

export type CompanyFieldsProps = { form: UseFormReturnType<Company> };

export function CompanyForm({ Fields }: { Fields: ComponentType<CompanyFieldsProps> }) {
  const { t } = useTranslation(['company', 'common']);
  const company = useCompany();
  const { validateRequired } = useValidators();
  const form: CompanyFieldsProps['form'] = useForm<Company>({
    initialValues: company,
    validate: {
      name: validateRequired,
      defaultHourlyRateCents: validateRequired,
      paymentTermDays: validateRequired,
      invoiceNumberPrefix: prefix => (/^[\w/.-]*$/.test(prefix) ? null : t('numbers.invalid')),
      invoiceNumberStart: validateRequired,
      nightStart: validateRequired,
      nightEnd: validateRequired,
      customHolidays: { date: validateRequired, name: validateRequired },
      coordinateRetentionDays: validateRequired,
    },
  });
  const getChanges = () => pickChangedFields(form.getInitialValues(), form.getValues());
  const hasChanges = Object.keys(getChanges()).length > 0;

  function resetForm(values: Company) {
    form.setInitialValues(values);
    form.reset();
  }

  const update = useApiMutation('company_changed', () =>
    api.patch('/company', { body: getChanges() }),
  );
  const { formProps, isSubmitting, errorMessage } = useFormSubmit({
    form,
    namespace: 'company',
    async onSubmit(submittedValues) {
      const savedCompany = await update.mutateAsync();
      const editsDuringSave = pickChangedFields(submittedValues, form.getValues());
      resetForm(savedCompany);
      form.setValues(editsDuringSave);
      notifySuccess(t('common:states.saved'));
    },
  });

  useDidUpdate(() => {
    if (!hasChanges) resetForm(company);
  }, [company]);

  return (
    <form {...formProps}>
      <Fields form={form} />
      <div className={classes.saveBar}>
        {errorMessage && (
          <Notice tone="missed" w="100%">
            {errorMessage}
          </Notice>
        )}
        {hasChanges && <Text c="dimmed">{t('unsavedChanges')}</Text>}
        <Button type="submit" loading={isSubmitting}>
          {t('common:actions.save')}
        </Button>
      </div>
      {hasChanges && <LeaveGuard />}
    </form>
  );
}
