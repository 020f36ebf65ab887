import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { useManualSync } from '../Sync/useManualSync';

/** Returns the padding that keeps a tab's scrolling content clear of the floating tab bar. */
export function useTabContentPadding() {
  return {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: useBottomTabBarHeight() + spacing.lg,
  };
}

/** A tab's list of cards. Pulling it down syncs. */
export function TabList<Item>(listProps: FlashListProps<Item>) {
  const { colors } = useTheme();
  const contentPadding = useTabContentPadding();
  const { sync, isPending } = useManualSync();
  return (
    <FlashList
      contentContainerStyle={contentPadding}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Separator}
      refreshControl={
        <RefreshControl
          refreshing={isPending}
          onRefresh={sync}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      {...listProps}
    />
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({ separator: { height: spacing.md } });
