import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

type Props = {
  size: number;
  strokeWidth: number;
  /** The filled share of the ring. Values above 1 fill it completely. */
  progress: number;
  color: string;
  trackColor: string;
  children: ReactNode;
};

export function ProgressRing({ size, strokeWidth, progress, color, trackColor, children }: Props) {
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.ring, { width: size, height: size, padding: strokeWidth }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={trackColor} />
          {progress > 0 && (
            <Circle
              {...circleProps}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[circumference * Math.min(progress, 1), circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', top: 0, start: 0, transform: [{ rotate: '-90deg' }] },
});
