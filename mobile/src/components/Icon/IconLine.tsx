import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { Text, type TextProps } from '../Text/Text';
import { Icon } from './Icon';

/** A line of secondary text that starts with a small icon. */
export function IconLine({ icon, color, ...textProps }: TextProps & { icon: LucideIcon }) {
  const { colors } = useTheme();
  const lineColor = color ?? colors.secondaryText;
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon icon={icon} color={lineColor} size="small" />
      </View>
      <Text variant="meta" color={lineColor} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6, maxWidth: '100%' },
  icon: { paddingTop: spacing.xxs },
});
