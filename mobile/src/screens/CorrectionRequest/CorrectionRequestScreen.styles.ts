import { StyleSheet } from 'react-native';
import { getTextStyle, spacing, targetSizes, type Theme } from '../../theme';

export const createStyles = ({ colors, direction }: Theme) =>
  StyleSheet.create({
    question: { marginTop: spacing.sm },
    steppers: { flexDirection: 'row', gap: spacing.md },
    stepper: { flex: 1, gap: spacing.xs, padding: spacing.md },
    // A time reads left-to-right in every language, so its hour buttons stay on the left.
    stepButtons: {
      flexDirection: direction === 'rtl' ? 'row-reverse' : 'row',
      justifyContent: 'center',
      gap: spacing.sm,
    },
    timeInput: {
      ...getTextStyle('title', 'latin'),
      fontWeight: '700',
      fontVariant: ['tabular-nums'],
      minHeight: targetSizes.regular,
      padding: 0,
      color: colors.text,
      textAlign: 'center',
      writingDirection: 'ltr',
    },
  });
