import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { isolateUserText } from '../../i18n/bidi';
import { detectScript, getTextStyle, useTheme, type Script, type TextVariant } from '../../theme';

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

/** Only translated text is known to be in the script of the app's language. */
export function useTextScript({ children, content = 'translated' }: TextProps): Script {
  const { script } = useTheme();
  return content === 'translated' ? script : detectScript(children);
}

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
  const { colors, direction } = useTheme();
  const script = useTextScript({ children, content });
  return (
    <NativeText
      {...textProps}
      style={[
        styles.text,
        getTextStyle(variant, script),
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
