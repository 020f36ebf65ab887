import { StyleSheet } from 'react-native';
import { radii, spacing, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    content: { gap: spacing.md },
    profile: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
      padding: spacing.gutter,
      borderRadius: radii.hero,
      backgroundColor: colors.tones.done.fill,
    },
    avatar: {
      width: 56,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.primary,
    },
    profileTexts: { flex: 1 },
    links: { gap: spacing.lg },
  });
