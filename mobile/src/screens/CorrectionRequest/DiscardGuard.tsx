import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { Sheet } from '../../components/Sheet/Sheet';

/** Asks before the back button or gesture leaves the screen, while `isActive`. */
export function DiscardGuard({ isActive }: { isActive: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const close = () => setBlockedAction(null);
  const discard = () => {
    close();
    navigation.dispatch(blockedAction);
  };
  return (
    <Sheet title={t('correction.discardTitle')} onClose={close}>
      <Button label={t('correction.keepEditing')} onPress={close} />
      <Button label={t('correction.discard')} variant="danger" isCompact onPress={discard} />
    </Sheet>
  );
}
