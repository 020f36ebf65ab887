import { Menu, type MenuProps, useMantineColorScheme } from '@mantine/core';
import { Check, KeyRound, Languages, LogOut, Monitor, Moon, Sun } from 'lucide-react';
import { nativeLanguageNames } from '@klarzeit/common';
import { lazy, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../api/session';
import { LazyBoundary } from '../components/LazyBoundary';
import { useSignOut } from '../features/auth/useSignOut';
import { useLanguage } from '../i18n/i18n';

const ChangePasswordModal = lazy(() => import('../features/auth/ChangePasswordModal'));
const LanguageDialog = lazy(() => import('./LanguageDialog'));

const colorSchemes = [
  { scheme: 'light', icon: Sun },
  { scheme: 'dark', icon: Moon },
  { scheme: 'auto', icon: Monitor },
] as const;

type AccountDropdownProps = { target: ReactElement; position: MenuProps['position'] };

export default function AccountDropdown({ target, position }: AccountDropdownProps) {
  const { t } = useTranslation();
  const { manager } = useSession();
  const language = useLanguage();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const signOut = useSignOut();
  const [openDialog, setOpenDialog] = useState<'language' | 'password' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      <Menu position={position} defaultOpened width={250}>
        <Menu.Target>{target}</Menu.Target>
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
      <LazyBoundary>
        {openDialog === 'language' && <LanguageDialog onClose={closeDialog} />}
        {openDialog === 'password' && <ChangePasswordModal onClose={closeDialog} />}
      </LazyBoundary>
    </>
  );
}
