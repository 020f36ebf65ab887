import type { Tone } from '@klarzeit/common';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../theme';
import { IconLine } from '../Icon/IconLine';

/** A persistent strip above every screen. It extends under the status bar. */
export function Banner({ icon, tone, text }: { icon: LucideIcon; tone: Tone; text: string }) {
  const toneColors = useTheme().colors.tones[tone];
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: toneColors.fill, paddingTop: insets.top + spacing.sm },
      ]}
    >
      <IconLine icon={icon} variant="label" color={toneColors.text} maxFontSizeMultiplier={1.3}>
        {text}
      </IconLine>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
