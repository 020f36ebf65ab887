import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { CameraOff, Keyboard } from '../../components/Icon/icons';
import { BackHeader } from '../../components/Layout/BackHeader';
import { StackScreen } from '../../components/Layout/StackScreen';
import { EmptyState } from '../../components/Placeholder/EmptyState';

/** Replaces the scanner when the phone has no camera, or the camera fails. */
export function CameraUnavailable({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreen
      header={<BackHeader title={t('signIn.scan')} />}
      footer={
        <Button label={t('scanner.typeCode')} icon={Keyboard} onPress={() => navigation.goBack()} />
      }
    >
      <EmptyState
        icon={CameraOff}
        tone="paused"
        title={t('scanner.unavailable')}
        message={t('scanner.unavailableHint')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </StackScreen>
  );
}
