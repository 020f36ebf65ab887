import { SimpleGrid, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { AddressFields } from '../../components/AddressFields';
import type { CompanyFieldsProps } from './CompanyForm';
import { LogoUpload } from './LogoUpload';
import { SettingsGroup } from './SettingsGroup';

const twoColumns = { cols: { base: 1, xs: 2 }, spacing: 'sm' };

export function BillingFields({ form }: CompanyFieldsProps) {
  const { t } = useTranslation('company');
  return (
    <>
      <SettingsGroup title={t('contact.title')} description={t('contact.description')}>
        <AddressFields form={form} path="billingAddress" />
        <SimpleGrid {...twoColumns}>
          <TextInput
            type="email"
            label={t('contact.email')}
            maxLength={254}
            {...form.getInputProps('email')}
          />
          <TextInput
            type="tel"
            label={t('contact.phone')}
            maxLength={40}
            {...form.getInputProps('phone')}
          />
        </SimpleGrid>
      </SettingsGroup>
      <SettingsGroup title={t('tax.title')} description={t('tax.description')}>
        <SimpleGrid {...twoColumns}>
          <TextInput
            dir="ltr"
            label={t('tax.taxNumber')}
            maxLength={30}
            {...form.getInputProps('taxNumber')}
          />
          <TextInput
            dir="ltr"
            label={t('tax.vatId')}
            maxLength={30}
            {...form.getInputProps('vatId')}
          />
        </SimpleGrid>
        <TextInput dir="ltr" label={t('tax.iban')} maxLength={50} {...form.getInputProps('iban')} />
      </SettingsGroup>
      <SettingsGroup title={t('logo.title')} description={t('logo.description')}>
        <LogoUpload />
      </SettingsGroup>
    </>
  );
}
