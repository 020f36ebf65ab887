import { useTranslation } from 'react-i18next';
import { Info } from '../../components/Icon/icons';
import { StackScreen } from '../../components/Layout/StackScreen';
import { Notice } from '../../components/Notice/Notice';
import { LoadError } from '../../components/Placeholder/LoadError';
import { useStartup } from '../../hooks';

/** A keychain can fail once or for good, so the token is discarded only at the user's request. */
export function StartupErrorScreen() {
  const { t } = useTranslation();
  const { status, retry, restartWithoutToken } = useStartup();
  return (
    <StackScreen>
      <LoadError onRetry={retry} />
      {status === 'token_unreadable' && (
        <Notice
          tone="planned"
          icon={Info}
          message={t('error.signInAgainHint')}
          action={{ label: t('error.signInAgain'), onPress: restartWithoutToken }}
        />
      )}
    </StackScreen>
  );
}
