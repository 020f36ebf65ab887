import { StyleSheet } from 'react-native';
import { overlayColors, radii, spacing } from '../../theme';

export const createStyles = () =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: overlayColors.camera },
    target: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
    hint: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.card,
      backgroundColor: overlayColors.scrim,
    },
  });
