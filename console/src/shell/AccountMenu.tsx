import { ActionIcon, Button } from '@mantine/core';
import { ChevronsUpDown } from 'lucide-react';
import { lazy } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../api/session';
import { LoadOnClick } from '../components/LoadOnClick';
import { PersonAvatar } from '../components/PersonAvatar';

const AccountDropdown = lazy(() => import('./AccountDropdown'));

export function AccountMenu({ compact = false }: { compact?: boolean }) {
  const { t } = useTranslation();
  const { displayName } = useSession().manager;
  const avatar = <PersonAvatar name={displayName} />;
  const label = t('account.menu', { name: displayName });
  const button = compact ? (
    <ActionIcon size={44} aria-label={label}>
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
      aria-label={label}
    >
      {displayName}
    </Button>
  );

  return (
    <LoadOnClick button={button}>
      {target => (
        <AccountDropdown target={target} position={compact ? 'bottom-end' : 'top-start'} />
      )}
    </LoadOnClick>
  );
}
