import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

const size = 72;

/** The app icon of assets/icon.svg, in the theme's colours. */
export function Logo() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-8 -8 40 40">
        <Rect x={-8} y={-8} width={40} height={40} rx={11} fill={colors.primary} />
        <Path
          d="M12 6v6l4 2 M22 12a10 10 0 1 0-11 9.95 M22 16l-5.5 5.5L14 19"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
