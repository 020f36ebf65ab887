import { ActionIcon, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Menu as MenuIcon } from 'lucide-react';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, useNavigation } from 'react-router';
import { useCompany } from '../api/session';
import { LazyBoundary } from '../components/LazyBoundary';
import { LoadingSkeleton } from '../components/LoadingSkeleton';
import { Logo } from '../components/Logo';
import { AccountMenu } from './AccountMenu';
import { ConnectionNotice } from './ConnectionNotice';
import { Navigation } from './Navigation';
import classes from './Shell.module.css';

const NavigationDrawer = lazy(() => import('./NavigationDrawer'));

function Brand() {
  return (
    <div className={classes.brand}>
      <Logo />
      <div className={classes.brandText}>
        <Text size="md" fw={700} lh={1.2}>
          Klarzeit
        </Text>
        <Text size="xs" c="dimmed" truncate dir="auto" w="fit-content" maw="100%">
          {useCompany().name}
        </Text>
      </div>
    </div>
  );
}

export function Shell() {
  const { t } = useTranslation();
  const [isDrawerOpen, drawer] = useDisclosure();
  const isNavigating = useNavigation().state === 'loading';
  return (
    <div className={classes.shell}>
      <a href="#main" className={classes.skipLink}>
        {t('navigation.skip')}
      </a>
      {isNavigating && <div className={classes.progressBar} />}
      <aside className={classes.sidebar}>
        <Brand />
        <Navigation />
        <AccountMenu />
      </aside>
      <header className={classes.topBar}>
        <ActionIcon size={44} aria-label={t('navigation.open')} onClick={drawer.open}>
          <MenuIcon size={22} />
        </ActionIcon>
        <Brand />
        <AccountMenu compact />
      </header>
      <LazyBoundary>{isDrawerOpen && <NavigationDrawer onClose={drawer.close} />}</LazyBoundary>
      <main id="main" className={classes.main}>
        <ConnectionNotice />
        <Suspense fallback={<LoadingSkeleton />}>
          <Outlet />
        </Suspense>
      </main>
    </div>
  );
}
