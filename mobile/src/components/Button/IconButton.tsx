import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { radii, shadows, useTheme } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';

type Props = Pick<TouchableProps, 'disabled' | 'onPress'> & {
  icon: LucideIcon;
  label: string;
  /** Set on a card or a sheet, where the raised look would be invisible. */
  isOnSurface?: boolean;
};

export function IconButton({ icon, label, isOnSurface = false, ...touchableProps }: Props) {
  const { colors } = useTheme();
  const surfaceStyle = isOnSurface
    ? { backgroundColor: colors.background }
    : { backgroundColor: colors.surface, boxShadow: shadows.card };
  return (
    <Touchable aria-label={label} style={[styles.button, surfaceStyle]} {...touchableProps}>
      <Icon icon={icon} color={colors.text} size="large" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
});
