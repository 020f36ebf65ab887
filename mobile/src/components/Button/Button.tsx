import type { Palette } from '@klarzeit/common';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, spacing, targetSizes, useTheme } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'plain';

type Props = Pick<TouchableProps, 'disabled' | 'style'> & {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: Variant;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Ignores presses without changing its look, for the moment after a timer action. */
  isLocked?: boolean;
};

function getVariantColors(variant: Variant, colors: Palette) {
  return {
    primary: { fill: colors.primary, border: colors.primary, text: colors.onPrimary },
    secondary: { fill: colors.surface, border: colors.border, text: colors.text },
    danger: { fill: colors.surface, border: colors.border, text: colors.tones.missed.text },
    plain: { fill: 'transparent', border: 'transparent', text: colors.primary },
  }[variant];
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  isLocked = false,
  disabled,
  style,
}: Props) {
  const { fill, border, text } = getVariantColors(variant, useTheme().colors);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      isLocked={isBusy || isLocked}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isCompact && styles.large,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={text} />}
      {icon && !isBusy && <Icon icon={icon} color={text} size={isCompact ? 'regular' : 'large'} />}
      <Text variant={isCompact ? 'strong' : 'cardTitle'} color={text} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  large: { minHeight: targetSizes.large },
});
