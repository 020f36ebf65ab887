import { languages, nativeLanguageNames, type Language } from '@klarzeit/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioGroup } from '../../components/Field/RadioGroup';

export function LanguageOptions(props: { value: Language; onChange: (value: Language) => void }) {
  const { t } = useTranslation();
  // The initial selection comes first, so that a small screen shows it without scrolling.
  const [orderedLanguages] = useState([...new Set([props.value, ...languages])]);
  const options = orderedLanguages.map(value => ({ value, label: nativeLanguageNames[value] }));
  return (
    <RadioGroup label={t('language.title')} options={options} optionContent="user" {...props} />
  );
}
