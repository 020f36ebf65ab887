import { useTranslation } from 'react-i18next';
import { useCompany } from '../../api/session';
import { IntegerInput } from '../../components/IntegerInput';
import { Notice } from '../../components/Notice';
import type { CompanyFieldsProps } from './CompanyForm';
import { SettingsGroup } from './SettingsGroup';

export function PrivacyFields({ form }: CompanyFieldsProps) {
  const { t } = useTranslation('company');
  const savedDays = useCompany().coordinateRetentionDays;
  const isShortened = (form.values.coordinateRetentionDays ?? savedDays) < savedDays;
  return (
    <SettingsGroup title={t('retention.title')} description={t('retention.description')}>
      <IntegerInput
        label={t('retention.label')}
        description={t('retention.hint')}
        styles={{ wrapper: { maxWidth: 280 } }}
        min={1}
        max={730}
        {...form.getInputProps('coordinateRetentionDays')}
      />
      {isShortened && <Notice tone="paused">{t('retention.shortened')}</Notice>}
    </SettingsGroup>
  );
}
