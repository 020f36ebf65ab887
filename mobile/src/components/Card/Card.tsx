import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, shadows, spacing, useStyles, type Theme } from '../../theme';
import { Touchable } from '../Touchable/Touchable';

type Props = Pick<ViewProps, 'children' | 'style'> & { onPress?: () => void };

export function Card({ children, style, onPress }: Props) {
  const styles = useStyles(createStyles);
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderRadius: radii.card,
      boxShadow: shadows.card,
      padding: spacing.lg,
      gap: spacing.md,
    },
  });
