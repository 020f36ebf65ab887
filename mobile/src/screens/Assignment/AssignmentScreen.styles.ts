import { StyleSheet } from 'react-native';
import { radii, spacing, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    timerCard: { alignItems: 'center', paddingVertical: spacing.gutter, borderRadius: radii.hero },
    dial: { alignItems: 'center', gap: spacing.xs },
    plannedTime: { maxWidth: 160 },
    notesCard: { flexDirection: 'row', alignItems: 'center' },
    locationsCard: { gap: spacing.sm },
    map: {
      height: 140,
      overflow: 'hidden',
      borderRadius: radii.tile,
      backgroundColor: colors.tones.planned.fill,
      pointerEvents: 'none',
    },
  });
