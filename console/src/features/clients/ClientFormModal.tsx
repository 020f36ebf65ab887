import type { Schemas } from '@klarzeit/common';
import { Checkbox, Fieldset, SimpleGrid, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useApiMutation } from '../../api/useApiMutation';
import { AddressFields, emptyAddress } from '../../components/AddressFields';
import { FormModal } from '../../components/FormModal';
import { notifySuccess } from '../../components/notifications';
import { useValidators } from '../../hooks/useValidators';
import { pickChangedFields } from '../../lib/changedFields';

type ClientValues = Required<Schemas['NewClient']>;

const emptyClient: ClientValues = {
  name: '',
  billingAddress: emptyAddress,
  email: '',
  vatId: '',
  buyerReference: '',
  reverseCharge: false,
};

type ClientFormModalProps = {
  client?: Schemas['Client'];
  /** An API field name, such as `vatId` or `billingAddress.city`, or '' for the first field. */
  focusedField: string;
  onClose: () => void;
};

export function ClientFormModal({ client, focusedField, onClose }: ClientFormModalProps) {
  const { t } = useTranslation(['clients', 'common']);
  const { validateRequired } = useValidators();
  const form = useForm<ClientValues>({
    initialValues: client ?? emptyClient,
    validate: { name: validateRequired },
    // The dialog focuses the first marked field, which for `billingAddress` is the street.
    enhanceGetInputProps: ({ field }) => ({
      'data-autofocus': field.startsWith(focusedField) || undefined,
      autoComplete: 'off',
    }),
  });
  const save = useApiMutation('sites_changed', async (values: ClientValues) => {
    if (client) {
      const body = pickChangedFields(form.getInitialValues(), values);
      await api.patch('/clients/{id}', { path: { id: client.id }, body });
    } else {
      await api.post('/clients', { body: values });
    }
    notifySuccess(t('common:states.saved'));
  });
  const placeholder = t('common:inputs.optional');

  return (
    <FormModal
      title={t(client ? 'editTitle' : 'new')}
      form={form}
      namespace="clients"
      size={600}
      onSubmit={save.mutateAsync}
      onClose={onClose}
    >
      <TextInput
        label={t('fields.name')}
        description={t('hints.name')}
        maxLength={120}
        {...form.getInputProps('name')}
      />
      <Fieldset variant="unstyled" m={0} aria-label={t('fields.billingAddress')}>
        <AddressFields form={form} path="billingAddress" />
      </Fieldset>
      <TextInput
        label={t('fields.email')}
        description={t('hints.email')}
        type="email"
        maxLength={254}
        {...form.getInputProps('email')}
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput
          label={t('fields.vatId')}
          placeholder={placeholder}
          maxLength={30}
          {...form.getInputProps('vatId')}
        />
        <TextInput
          label={t('fields.buyerReference')}
          description={t('hints.buyerReference')}
          placeholder={placeholder}
          maxLength={100}
          {...form.getInputProps('buyerReference')}
        />
      </SimpleGrid>
      <Checkbox
        label={t('fields.reverseCharge')}
        description={t('hints.reverseCharge')}
        {...form.getInputProps('reverseCharge', { type: 'checkbox' })}
      />
    </FormModal>
  );
}
