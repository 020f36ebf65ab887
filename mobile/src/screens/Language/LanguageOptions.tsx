import { languages, nativeLanguageNames, type Language } from '@klarzeit/common';
import { useTranslation } from 'react-i18next';
import { RadioGroup } from '../../components/Field/RadioGroup';

const options = languages.map(value => ({ value, label: nativeLanguageNames[value] }));

export function LanguageOptions(props: { value: Language; onChange: (value: Language) => void }) {
  const { t } = useTranslation();
  return (
    <RadioGroup label={t('language.title')} options={options} optionContent="user" {...props} />
  );
}
