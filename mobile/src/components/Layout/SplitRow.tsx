import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

/** Puts two children at opposite ends of a line, or on two lines when they don't fit on one. */
export function SplitRow({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
});
