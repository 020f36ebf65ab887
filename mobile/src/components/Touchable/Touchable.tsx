import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { disabledOpacity, pressedOpacity, targetSizes } from '../../theme';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** Disables it without the disabled look. */
  isLocked?: boolean;
};

/** A button-role pressable with the minimum target size and the pressed and disabled looks. */
export function Touchable({ style, disabled, isLocked, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled || isLocked}
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: targetSizes.regular, minWidth: targetSizes.regular },
  pressed: { opacity: pressedOpacity },
  disabled: { opacity: disabledOpacity },
});
