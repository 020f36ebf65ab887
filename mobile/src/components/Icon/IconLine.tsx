import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getTextStyle, useTheme } from '../../theme';
import { Text, useTextScript, type TextProps } from '../Text/Text';
import { Icon } from './Icon';

/** A line of secondary text that starts with a small icon. */
export function IconLine({ icon, color, ...textProps }: TextProps & { icon: LucideIcon }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { lineHeight } = getTextStyle('meta', useTextScript(textProps));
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
