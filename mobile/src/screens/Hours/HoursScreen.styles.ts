import { StyleSheet } from 'react-native';
import { radii, spacing, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    summary: {
      gap: spacing.md,
      marginBottom: spacing.md,
      padding: spacing.gutter,
      borderRadius: radii.hero,
      backgroundColor: colors.tones.done.fill,
    },
    chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: 48 },
    bar: { flex: 1, minHeight: 6, borderRadius: radii.full, backgroundColor: colors.surface },
    workedBar: { backgroundColor: colors.accent },
    entry: { gap: spacing.xxs },
    voided: { color: colors.secondaryText, textDecorationLine: 'line-through' },
    hint: { padding: spacing.gutter },
  });
