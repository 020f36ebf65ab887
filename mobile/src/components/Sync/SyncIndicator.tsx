import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from '../Chip/Chip';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useManualSync } from './useManualSync';
import { useSyncSummary } from './useSyncSummary';

export function SyncIndicator() {
  const { t } = useTranslation();
  const { lastSyncLabel, ...syncState } = useSyncSummary();
  const { sync, isPending } = useManualSync();
  return (
    <Touchable
      testID="sync-indicator"
      accessibilityHint={t('sync.now')}
      disabled={isPending}
      onPress={sync}
      style={styles.indicator}
    >
      <Chip {...syncState} maxFontSizeMultiplier={1.3} />
      <Text variant="caption" isSecondary maxFontSizeMultiplier={1.3}>
        {lastSyncLabel}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    marginStart: 'auto',
  },
});
