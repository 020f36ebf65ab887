import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getTextStyle, useTheme } from '../../theme';
import { Text, type TextProps } from '../Text/Text';
import { Icon } from './Icon';

/** A line of secondary text that starts with a small icon. */
export function IconLine({ icon, color, ...textProps }: TextProps & { icon: LucideIcon }) {
  const { colors, script } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { lineHeight } = getTextStyle('meta', textProps.content === 'user' ? 'latin' : script);
  const lineColor = color ?? colors.secondaryText;
  return (
    <View style={styles.line}>
      <View
        style={[
          styles.icon,
          {
            height: lineHeight * Math.min(fontScale, textProps.maxFontSizeMultiplier ?? fontScale),
          },
        ]}
      >
        <Icon icon={icon} color={lineColor} size="small" />
      </View>
      <Text variant="meta" color={lineColor} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6, maxWidth: '100%' },
  icon: { justifyContent: 'center' },
});
