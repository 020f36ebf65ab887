import { Button, Center } from '@mantine/core';
import { CircleAlert, Compass, RotateCw } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState } from '../components/EmptyState';
import { Logo } from '../components/Logo';

export function SplashScreen() {
  const { t } = useTranslation();
  return (
    <Center h="100dvh" role="status" aria-label={t('states.loading')}>
      <Logo size={56} />
    </Center>
  );
}

export function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Compass}
      title={t('states.notFoundTitle')}
      description={t('states.notFoundMessage')}
      action={
        <Button component={Link} to="/">
          {t('states.goToToday')}
        </Button>
      }
    />
  );
}

export function CrashPage() {
  const { t } = useTranslation();
  return (
    <div role="alert">
      <EmptyState
        icon={CircleAlert}
        tone="missed"
        title={t('states.crashTitle')}
        description={t('states.crashMessage')}
        action={
          <Button leftSection={<RotateCw />} onClick={() => location.reload()}>
            {t('actions.reload')}
          </Button>
        }
      />
    </div>
  );
}
