import { NativeSelect, SimpleGrid } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { TimeInput } from '../../components/TimeInput';
import type { CompanyFieldsProps } from './CompanyForm';
import { CustomHolidayFields } from './CustomHolidayFields';
import { federalStateNames } from './federalStates';
import { SettingsGroup } from './SettingsGroup';

export function WorkingTimeFields({ form }: CompanyFieldsProps) {
  const { t } = useTranslation('company');
  const federalStates = Object.entries({ DE: t('holidays.nationwide'), ...federalStateNames });
  return (
    <>
      <SettingsGroup title={t('night.title')} description={t('night.description')}>
        <SimpleGrid cols={2} spacing="sm" maw={360}>
          <TimeInput label={t('night.start')} {...form.getInputProps('nightStart')} />
          <TimeInput label={t('night.end')} {...form.getInputProps('nightEnd')} />
        </SimpleGrid>
      </SettingsGroup>
      <SettingsGroup title={t('holidays.title')} description={t('holidays.description')}>
        <NativeSelect
          label={t('holidays.federalState')}
          data={federalStates.map(([value, label]) => ({ value, label }))}
          {...form.getInputProps('federalState')}
        />
      </SettingsGroup>
      <SettingsGroup
        title={t('customHolidays.title')}
        description={t('customHolidays.description')}
      >
        <CustomHolidayFields form={form} />
      </SettingsGroup>
    </>
  );
}
