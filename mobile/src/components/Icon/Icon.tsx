import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { iconSizes, useTheme } from '../../theme';
import { directionalIcons } from './icons';

type Props = { icon: LucideIcon; color: string; size?: keyof typeof iconSizes };

/** A decorative icon. The text or control next to it carries the accessible name. */
export function Icon({ icon: Glyph, color, size = 'regular' }: Props) {
  const { direction } = useTheme();
  const isMirrored = direction === 'rtl' && directionalIcons.has(Glyph);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph color={color} size={iconSizes[size]} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
