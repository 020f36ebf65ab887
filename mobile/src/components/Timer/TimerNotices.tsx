import { useTranslation } from 'react-i18next';
import {
  useDevice,
  useIsLocating,
  useIsRevoked,
  usePermission,
  type AssignmentView,
} from '../../hooks';
import { isolateUserText } from '../../i18n/bidi';
import { useTheme } from '../../theme';
import { Bell, Lock, MapPinOff } from '../Icon/icons';
import { Notice } from '../Notice/Notice';
import { getOpenTimeEntry } from './openTimeEntry';

/** The notices of an open entry: revoked access, a due reminder, a denied location permission. */
export function TimerNotices({ view }: { view: AssignmentView }) {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const isRevoked = useIsRevoked();
  const timeEntry = getOpenTimeEntry(view);
  const isLocating = useIsLocating(timeEntry);
  const hasNoLocation = !isLocating && timeEntry?.gpsFixes.at(-1)?.flag === 'no_location';
  return (
    <>
      {timeEntry && isRevoked && <Notice tone="paused" icon={Lock} message={t('timer.revoked')} />}
      {view.dueReminder && (
        <Notice
          tone="paused"
          icon={Bell}
          message={t(`reminder.${view.dueReminder}Body`, {
            site: isolateUserText(view.site.name, direction),
          })}
        />
      )}
      {hasNoLocation && <LocationPermissionHint />}
    </>
  );
}

function LocationPermissionHint() {
  const { t } = useTranslation();
  const device = useDevice();
  const { status } = usePermission('location');
  if (status === null || status === 'granted') return null;
  return (
    <Notice
      tone="planned"
      icon={MapPinOff}
      message={t('location.denied')}
      action={{ label: t('common.openSettings'), onPress: () => device.openSettings() }}
    />
  );
}
