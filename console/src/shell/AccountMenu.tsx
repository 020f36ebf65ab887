import { ActionIcon, Button } from '@mantine/core';
import { ChevronsUpDown } from 'lucide-react';
import { lazy, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../api/session';
import { LazyBoundary } from '../components/LazyBoundary';
import { PersonAvatar } from '../components/PersonAvatar';

// Loaded at the first click: Mantine's Menu would add 25 KB to the first page.
const AccountDropdown = lazy(() => import('./AccountDropdown'));

export function AccountMenu({ compact = false }: { compact?: boolean }) {
  const { t } = useTranslation();
  const { displayName } = useSession().manager;
  const [wasOpened, setWasOpened] = useState(false);
  const avatar = <PersonAvatar name={displayName} />;
  const buttonProps = {
    'aria-label': t('account.menu', { name: displayName }),
    onClick: () => setWasOpened(true),
  };
  const button = compact ? (
    <ActionIcon size={44} {...buttonProps}>
      {avatar}
    </ActionIcon>
  ) : (
    <Button
      variant="subtle"
      color="gray"
      c="var(--kz-text)"
      h={44}
      px={8}
      flex="none"
      leftSection={avatar}
      rightSection={<ChevronsUpDown />}
      styles={{ label: { flex: 1 } }}
      {...buttonProps}
    >
      {displayName}
    </Button>
  );

  if (!wasOpened) return button;
  return (
    <LazyBoundary fallback={button}>
      <AccountDropdown target={button} position={compact ? 'bottom-end' : 'top-start'} />
    </LazyBoundary>
  );
}
