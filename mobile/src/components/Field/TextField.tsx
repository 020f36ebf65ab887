import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  getTextStyle,
  radii,
  spacing,
  targetSizes,
  useStyles,
  useTheme,
  type Theme,
} from '../../theme';
import { Notice } from '../Notice/Notice';
import { Text } from '../Text/Text';

type Props = TextInputProps & { label: string; error?: string };

export function TextField({ label, error, style, ...inputProps }: Props) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.secondaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, !!error && styles.invalid, style]}
        {...inputProps}
      />
      {!!error && <Notice tone="missed" message={error} />}
    </View>
  );
}

const createStyles = ({ colors, direction, script }: Theme) =>
  StyleSheet.create({
    field: { gap: spacing.sm },
    input: {
      ...getTextStyle('body', script),
      minHeight: targetSizes.large,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      color: colors.text,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.field,
      borderWidth: 2,
      writingDirection: direction,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.tones.missed.text },
  });
