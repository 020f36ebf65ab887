import type { Language } from '@klarzeit/common';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast/Toast';
import { useLanguage } from '../../hooks';

export function useSaveLanguage() {
  const { t } = useTranslation();
  const { setLanguage } = useLanguage();
  return (language: Language) =>
    setLanguage(language).catch(() => showToast({ tone: 'missed', message: t('error.storage') }));
}
