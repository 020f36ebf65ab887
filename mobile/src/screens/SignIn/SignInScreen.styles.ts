import { StyleSheet } from 'react-native';
import { getTextStyle, spacing, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    top: {
      alignItems: 'flex-start',
      rowGap: spacing.md,
      paddingTop: spacing.xxl,
      paddingBottom: spacing.md,
    },
    intro: { marginBottom: spacing.md },
    divider: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginTop: spacing.sm,
    },
    dividerLine: { flex: 1, height: 1, backgroundColor: colors.border },
    code: {
      ...getTextStyle('title', 'latin'),
      fontWeight: '700',
      letterSpacing: 4,
      textAlign: 'center',
      writingDirection: 'ltr',
    },
    demoHint: { marginTop: spacing.sm },
    footer: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
  });
