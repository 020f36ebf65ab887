import { formatTimer } from '@klarzeit/common';
import { useWorkedSeconds, type TimeEntry } from '../../hooks';
import { Text, type TextProps } from '../Text/Text';

type Props = Pick<TextProps, 'variant' | 'color'> & { timeEntry: TimeEntry };

/** The live worked time. It is a leaf, so that the 1-second tick re-renders nothing else. */
export function TimerText({ timeEntry, variant = 'timer', color }: Props) {
  const workedSeconds = useWorkedSeconds(timeEntry);
  return (
    <Text
      role="timer"
      variant={variant}
      content="numeric"
      color={color}
      maxFontSizeMultiplier={1.2}
      style={{ flexShrink: 0 }}
    >
      {formatTimer(workedSeconds)}
    </Text>
  );
}
