import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { CloudUpload, LogOut, Timer } from '../../components/Icon/icons';
import { Notice } from '../../components/Notice/Notice';
import { Sheet } from '../../components/Sheet/Sheet';
import { Text } from '../../components/Text/Text';
import { useSignOut, type SignOutResult } from '../../hooks';
import { isolateUserText } from '../../i18n/bidi';
import { useTheme } from '../../theme';

type Props = { onClose: () => void };

/** Tries to send the queue first, and offers to sign out without that only after it has failed. */
export function SignOutSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const { pendingCount, openSiteName, isPending, signOut, forceSignOut } = useSignOut();
  const [outcome, setOutcome] = useState<SignOutResult | null>(null);
  const hasUnsent = pendingCount > 0;
  return (
    <Sheet title={t('settings.signOutTitle')} onClose={onClose}>
      <Text isSecondary>{t('settings.signOutMessage')}</Text>
      {openSiteName !== null && (
        <Notice
          tone="paused"
          icon={Timer}
          message={t('settings.openTimerWarning', {
            site: isolateUserText(openSiteName, direction),
          })}
        />
      )}
      {hasUnsent && (
        <Notice
          tone={outcome === 'unsent' ? 'missed' : 'paused'}
          icon={CloudUpload}
          message={t('settings.unsentWarning', { pendingCount })}
        />
      )}
      {outcome === 'failed' && <Notice tone="missed" message={t('settings.signOutFailed')} />}
      <Button
        label={t(hasUnsent ? 'settings.syncAndSignOut' : 'settings.signOut')}
        icon={LogOut}
        isBusy={isPending}
        onPress={() => signOut().then(setOutcome)}
      />
      {outcome === 'unsent' && hasUnsent && (
        <Button
          label={t('settings.forceSignOut')}
          variant="danger"
          isCompact
          disabled={isPending}
          onPress={() => forceSignOut().then(setOutcome)}
        />
      )}
      <Button label={t('settings.stay')} variant="plain" isCompact onPress={onClose} />
    </Sheet>
  );
}
