import type { Tone } from '@klarzeit/common';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';
import { Icon } from './Icon';

type Props = { icon: LucideIcon; tone?: Tone; isLarge?: boolean };

export function IconTile({ icon, tone = 'done', isLarge = false }: Props) {
  const { fill, text } = useTheme().colors.tones[tone];
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor: fill }]}>
      <Icon icon={icon} color={text} size={isLarge ? 'illustration' : 'regular'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 80, height: 80, borderRadius: radii.hero },
});
