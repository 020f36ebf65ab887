import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/Layout/BackHeader';
import { StackScreen } from '../../components/Layout/StackScreen';
import { useLanguage } from '../../hooks';
import { LanguageOptions } from './LanguageOptions';

export function LanguageScreen() {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguage();
  return (
    <StackScreen header={<BackHeader title={t('language.title')} />}>
      <LanguageOptions value={language} onChange={setLanguage} />
    </StackScreen>
  );
}
