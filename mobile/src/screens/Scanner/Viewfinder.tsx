import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { overlayColors } from '../../theme';

const size = 220;
const corners = [
  'M2 22V12Q2 2 12 2H22',
  'M78 2H88Q98 2 98 12V22',
  'M98 78V88Q98 98 88 98H78',
  'M22 98H12Q2 98 2 88V78',
].join('');

export function Viewfinder() {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={corners}
          fill="none"
          stroke={overlayColors.text}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
