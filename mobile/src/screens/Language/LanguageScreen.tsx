import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/Layout/BackHeader';
import { StackScreen } from '../../components/Layout/StackScreen';
import { useLanguage } from '../../hooks';
import { LanguageOptions } from './LanguageOptions';
import { useSaveLanguage } from './useSaveLanguage';

export function LanguageScreen() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const saveLanguage = useSaveLanguage();
  return (
    <StackScreen header={<BackHeader title={t('language.title')} />}>
      <LanguageOptions value={language} onChange={saveLanguage} />
    </StackScreen>
  );
}
