import { TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { MoneyInput } from '../../components/MoneyInput';
import { TimeZoneSelect } from '../../components/TimeZoneSelect';
import type { CompanyFieldsProps } from './CompanyForm';
import { SettingsGroup } from './SettingsGroup';

export function GeneralFields({ form }: CompanyFieldsProps) {
  const { t } = useTranslation('company');
  return (
    <>
      <SettingsGroup title={t('profile.title')} description={t('profile.description')}>
        <TextInput label={t('profile.name')} maxLength={120} {...form.getInputProps('name')} />
        <TimeZoneSelect
          description={t('profile.timeZoneHint')}
          {...form.getInputProps('timeZone')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('rate.title')} description={t('rate.description')}>
        <MoneyInput
          label={t('rate.label')}
          maw={280}
          {...form.getInputProps('defaultHourlyRateCents')}
        />
      </SettingsGroup>
    </>
  );
}
