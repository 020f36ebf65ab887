import { languages, nativeLanguageNames, type Language } from '@klarzeit/common';
import { Button, SimpleGrid } from '@mantine/core';
import { Check } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../components/Dialog';
import { notifyError } from '../components/notifications';
import { changeLanguage, useLanguage } from '../i18n/i18n';

export default function LanguageDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();

  function selectLanguage(language: Language) {
    changeLanguage(language).then(onClose, () => notifyError(t('errors.network')));
  }

  return (
    <Dialog title={t('account.language')} onClose={onClose} size={480} layout="compact">
      <SimpleGrid cols={{ base: 2, xs: 3 }} spacing={8}>
        {languages.map(language => (
          <Button
            key={language}
            lang={language}
            h={48}
            variant={language === currentLanguage ? 'light' : 'default'}
            aria-pressed={language === currentLanguage}
            leftSection={language === currentLanguage && <Check />}
            onClick={() => selectLanguage(language)}
          >
            {nativeLanguageNames[language]}
          </Button>
        ))}
      </SimpleGrid>
    </Dialog>
  );
}
