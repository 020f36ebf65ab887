import { nativeLanguageNames } from '@klarzeit/common';
import { Button, Group, Stack, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Languages } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo } from '../../components/Logo';
import { useLanguage } from '../../i18n/i18n';
import LanguageDialog from '../../shell/LanguageDialog';
import classes from './AuthLayout.module.css';
import { HeroIllustration } from './HeroIllustration';

type AuthLayoutProps = { title: string; subtitle: string; footer: ReactNode; children: ReactNode };

export function AuthLayout({ title, subtitle, footer, children }: AuthLayoutProps) {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const [isChoosingLanguage, languageDialog] = useDisclosure();
  return (
    <div className={classes.layout}>
      <title>{`${title} · Klarzeit`}</title>
      <div className={classes.formColumn}>
        <Group component="header" justify="space-between">
          <Group gap={10}>
            <Logo />
            <Text size="lg" fw={800}>
              Klarzeit
            </Text>
          </Group>
          <Button
            variant="subtle"
            color="gray"
            leftSection={<Languages />}
            onClick={languageDialog.open}
          >
            {nativeLanguageNames[language]}
          </Button>
        </Group>
        <Stack component="main" className={classes.main} gap="lg">
          <div>
            <Title order={1} fz={28}>
              {title}
            </Title>
            <Text size="md" c="dimmed" mt={6}>
              {subtitle}
            </Text>
          </div>
          {children}
          <Text ta="center" c="dimmed">
            {footer}
          </Text>
        </Stack>
      </div>
      <aside className={classes.hero}>
        <HeroIllustration />
        <div>
          <Text fz={26} fw={800} lh={1.25}>
            {t('hero.title')}
          </Text>
          <Text size="md" mt="xs">
            {t('hero.message')}
          </Text>
        </div>
      </aside>
      {isChoosingLanguage && <LanguageDialog onClose={languageDialog.close} />}
    </div>
  );
}
