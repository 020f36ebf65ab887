import { StyleSheet } from 'react-native';
import { radii, spacing, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    heroSection: { gap: spacing.md, paddingBottom: spacing.md },
    hero: {
      gap: spacing.lg,
      padding: spacing.gutter,
      borderRadius: radii.hero,
      backgroundColor: colors.tones.done.fill,
    },
    heroSummary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    heroTexts: { flex: 1, gap: spacing.xs },
    card: { gap: spacing.xs },
  });
