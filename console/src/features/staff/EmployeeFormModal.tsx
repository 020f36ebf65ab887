import { languages, type Schemas } from '@klarzeit/common';
import { NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useApiMutation } from '../../api/useApiMutation';
import { FormModal } from '../../components/FormModal';
import { notifySuccess } from '../../components/notifications';
import { useFormatter } from '../../hooks/useFormatter';
import { useValidators } from '../../hooks/useValidators';
import { pickChangedFields } from '../../lib/changedFields';
import type { Employee } from './employee';

type EmployeeValues = Required<Schemas['NewEmployee']>;

type EmployeeFormModalProps = { employee?: Employee; onClose: () => void };

export function EmployeeFormModal({ employee, onClose }: EmployeeFormModalProps) {
  const { t } = useTranslation(['staff', 'common']);
  const { formatLanguage } = useFormatter();
  const { validateRequired } = useValidators();
  const form = useForm<EmployeeValues>({
    initialValues: {
      name: employee?.name ?? '',
      language: employee?.language ?? 'de',
      personnelNumber: employee?.personnelNumber ?? '',
      phone: employee?.phone ?? '',
    },
    validate: { name: validateRequired },
  });
  const save = useApiMutation('employees_changed', async (values: EmployeeValues) => {
    if (employee) {
      const body = pickChangedFields(form.getInitialValues(), values);
      await api.patch('/employees/{id}', { path: { id: employee.id }, body });
    } else {
      await api.post('/employees', { body: values });
    }
    notifySuccess(t('common:states.saved'));
  });

  return (
    <FormModal
      title={t(employee ? 'editTitle' : 'new')}
      form={form}
      namespace="staff"
      onSubmit={save.mutateAsync}
      onClose={onClose}
    >
      <TextInput
        label={t('fields.name')}
        maxLength={120}
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('name')}
      />
      <NativeSelect
        label={t('fields.language')}
        description={t('languageHint')}
        data={languages.map(value => ({ value, label: formatLanguage(value) }))}
        {...form.getInputProps('language')}
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput
          label={t('fields.personnelNumber')}
          placeholder={t('common:inputs.optional')}
          maxLength={30}
          autoComplete="off"
          {...form.getInputProps('personnelNumber')}
        />
        <TextInput
          label={t('fields.phone')}
          placeholder={t('common:inputs.optional')}
          type="tel"
          maxLength={40}
          autoComplete="off"
          {...form.getInputProps('phone')}
        />
      </SimpleGrid>
    </FormModal>
  );
}
