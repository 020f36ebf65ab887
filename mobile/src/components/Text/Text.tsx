import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { isolateUserText } from '../../i18n/bidi';
import { getTextStyle, useTheme, type TextVariant } from '../../theme';

export type TextProps = Omit<NativeTextProps, 'children'> & {
  children: string;
  variant?: TextVariant;
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
  /**
   * `user` is text that someone typed, which keeps its own direction in any layout.
   * `numeric` is a time or a count, set left-to-right in tabular digits.
   */
  content?: 'translated' | 'user' | 'numeric';
};

export function Text({
  children,
  variant = 'body',
  color,
  isSecondary = false,
  isCentered = false,
  content = 'translated',
  style,
  ...textProps
}: TextProps) {
  const { colors, direction, script } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[
        styles.text,
        getTextStyle(variant, content === 'translated' ? script : 'latin'),
        {
          color: color ?? (isSecondary ? colors.secondaryText : colors.text),
          writingDirection: direction,
        },
        content === 'numeric' && styles.numeric,
        isCentered && styles.centered,
        style,
      ]}
    >
      {content === 'user' ? isolateUserText(children, direction) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  numeric: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
