import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTimerActions, type TimerResult } from '../../hooks';
import { isolateUserText } from '../../i18n/bidi';
import { useTheme } from '../../theme';
import { Timer } from '../Icon/icons';
import { showToast } from '../Toast/Toast';

/** Start, pause and resume, each of which explains a refusal in a toast. */
export function useTimerCommands() {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const navigation = useNavigation();
  const actions = useTimerActions();

  function showRefusal(result: TimerResult) {
    switch (result.status) {
      case 'already_open':
        return showToast({
          tone: 'paused',
          icon: Timer,
          message: t('timer.alreadyOpen', { site: isolateUserText(result.siteName, direction) }),
          action: {
            label: t('timer.showOpen'),
            onPress: () => navigation.navigate('Assignment', { viewId: result.openViewId }),
          },
        });
      case 'not_startable':
        return showToast({ tone: 'paused', message: t('timer.notStartable') });
      case 'access_revoked':
        return showToast({ tone: 'missed', message: t('signIn.errors.revoked') });
      case 'storage_failed':
        return showToast({ tone: 'missed', message: t('error.storage') });
    }
  }

  return {
    start: (assignmentId: string) => actions.start(assignmentId).then(showRefusal),
    pause: (timeEntryId: string) => actions.pause(timeEntryId).then(showRefusal),
    resume: (timeEntryId: string) => actions.resume(timeEntryId).then(showRefusal),
    isBusy: actions.isBusy,
  };
}
