import { ActionIcon, Button, Menu, useMantineColorScheme } from '@mantine/core';
import {
  Check,
  ChevronsUpDown,
  KeyRound,
  Languages,
  LogOut,
  Monitor,
  Moon,
  Sun,
} from 'lucide-react';
import { nativeLanguageNames } from '@klarzeit/common';
import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../api/session';
import { PersonAvatar } from '../components/PersonAvatar';
import { useSignOut } from '../features/auth/useSignOut';
import { useLanguage } from '../i18n/i18n';

const ChangePasswordModal = lazy(() => import('../features/auth/ChangePasswordModal'));
const LanguageDialog = lazy(() => import('./LanguageDialog'));

const colorSchemes = [
  { scheme: 'light', icon: Sun },
  { scheme: 'dark', icon: Moon },
  { scheme: 'auto', icon: Monitor },
] as const;

export function AccountMenu({ compact = false }: { compact?: boolean }) {
  const { t } = useTranslation();
  const { manager } = useSession();
  const language = useLanguage();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const signOut = useSignOut();
  const [openDialog, setOpenDialog] = useState<'language' | 'password' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const label = t('account.menu', { name: manager.displayName });
  const avatar = <PersonAvatar name={manager.displayName} />;

  return (
    <>
      <Menu position={compact ? 'bottom-end' : 'top-start'} width={250}>
        <Menu.Target>
          {compact ? (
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
              aria-label={label}
              leftSection={avatar}
              rightSection={<ChevronsUpDown />}
              styles={{ label: { flex: 1 } }}
            >
              {manager.displayName}
            </Button>
          )}
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Label style={{ overflowWrap: 'anywhere' }}>{manager.email}</Menu.Label>
          <Menu.Item
            leftSection={<Languages />}
            rightSection={nativeLanguageNames[language]}
            onClick={() => setOpenDialog('language')}
          >
            {t('account.language')}
          </Menu.Item>
          <Menu.Item leftSection={<KeyRound />} onClick={() => setOpenDialog('password')}>
            {t('account.changePassword')}
          </Menu.Item>
          <Menu.Divider />
          <Menu.Label>{t('account.appearance')}</Menu.Label>
          {colorSchemes.map(({ scheme, icon: Icon }) => (
            <Menu.Item
              key={scheme}
              aria-current={scheme === colorScheme}
              leftSection={<Icon />}
              rightSection={scheme === colorScheme && <Check />}
              onClick={() => setColorScheme(scheme)}
            >
              {t(`account.${scheme}`)}
            </Menu.Item>
          ))}
          <Menu.Divider />
          <Menu.Item leftSection={<LogOut />} onClick={() => signOut.mutate()}>
            {t('account.signOut')}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      <Suspense>
        {openDialog === 'language' && <LanguageDialog onClose={closeDialog} />}
        {openDialog === 'password' && <ChangePasswordModal onClose={closeDialog} />}
      </Suspense>
    </>
  );
}
