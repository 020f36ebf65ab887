import { SimpleGrid, Switch, Textarea, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useCompany } from '../../api/session';
import { IntegerInput } from '../../components/IntegerInput';
import type { CompanyFieldsProps } from './CompanyForm';
import { SettingsGroup } from './SettingsGroup';

export function InvoiceFields({ form }: CompanyFieldsProps) {
  const { t } = useTranslation('company');
  const { numberingStarted } = useCompany();
  return (
    <>
      <SettingsGroup title={t('numbers.title')} description={t('numbers.description')}>
        <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
          <TextInput
            dir="ltr"
            label={t('numbers.prefix')}
            description={t('numbers.prefixHint')}
            maxLength={12}
            {...form.getInputProps('invoiceNumberPrefix')}
          />
          <IntegerInput
            label={t('numbers.start')}
            description={numberingStarted ? t('causes.numbering_started') : t('numbers.startHint')}
            min={1}
            max={999_999_999}
            disabled={numberingStarted}
            {...form.getInputProps('invoiceNumberStart')}
          />
        </SimpleGrid>
      </SettingsGroup>
      <SettingsGroup title={t('terms.title')} description={t('terms.description')}>
        <IntegerInput
          label={t('terms.paymentTerm')}
          maw={280}
          min={0}
          max={120}
          {...form.getInputProps('paymentTermDays')}
        />
        <Switch
          label={t('terms.smallBusiness')}
          description={t('terms.smallBusinessHint')}
          {...form.getInputProps('smallBusiness', { type: 'checkbox' })}
        />
      </SettingsGroup>
      <SettingsGroup title={t('footer.title')} description={t('footer.description')}>
        <Textarea
          label={t('footer.label')}
          dir="auto"
          rows={3}
          maxLength={200}
          {...form.getInputProps('invoiceFooter')}
        />
      </SettingsGroup>
    </>
  );
}
