import type { Tone } from '@klarzeit/common';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';

type Props = { icon: LucideIcon; label: string; tone: Tone; maxFontSizeMultiplier?: number };

export function Chip({ icon, label, tone, maxFontSizeMultiplier }: Props) {
  const { fill, text } = useTheme().colors.tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      <Icon icon={icon} color={text} size="small" />
      <Text variant="label" color={text} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
});
