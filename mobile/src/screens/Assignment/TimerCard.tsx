import { formatDuration, formatTimer } from '@klarzeit/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { StatusChip } from '../../components/Chip/StatusChip';
import { ProgressRing } from '../../components/ProgressRing/ProgressRing';
import { Text } from '../../components/Text/Text';
import { getOpenTimeEntry } from '../../components/Timer/openTimeEntry';
import { useIsLocating, useWorkedSeconds, type AssignmentView, type TimeEntry } from '../../hooks';
import { useStyles, useTheme } from '../../theme';
import { createStyles } from './AssignmentScreen.styles';
import { LocationLine } from './LocationLine';

/** The ring's size is fixed, so the text inside it can grow only this much. */
const maxFontSizeMultiplier = 1.1;

export function TimerCard({ view }: { view: AssignmentView }) {
  const styles = useStyles(createStyles);
  const openTimeEntry = getOpenTimeEntry(view);
  const isLocating = useIsLocating(view.timeEntry);
  // After a correction, the time of the last fix would contradict the dial.
  const latestFix = view.timeEntry?.corrections.length
    ? undefined
    : view.timeEntry?.gpsFixes.at(-1);
  return (
    <Card style={styles.timerCard}>
      {openTimeEntry ? (
        <LiveDial view={view} timeEntry={openTimeEntry} />
      ) : (
        <Dial view={view} workedSeconds={view.workedSeconds} />
      )}
      {latestFix && <LocationLine gpsFix={latestFix} isLocating={isLocating} />}
    </Card>
  );
}

/** Owns the 1-second tick, so that it re-renders the dial and nothing else. */
function LiveDial({ view, timeEntry }: { view: AssignmentView; timeEntry: TimeEntry }) {
  return <Dial view={view} workedSeconds={useWorkedSeconds(timeEntry)} />;
}

function Dial({ view, workedSeconds }: { view: AssignmentView; workedSeconds: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { status, plannedSeconds } = view;
  const isOver = status === 'done' || status === 'missed';
  return (
    <ProgressRing
      size={236}
      strokeWidth={12}
      progress={plannedSeconds > 0 ? workedSeconds / plannedSeconds : 1}
      color={status === 'paused' ? colors.tones.paused.text : colors.accent}
      trackColor={colors.border}
    >
      <View testID="dial" style={styles.dial}>
        <StatusChip status={status} maxFontSizeMultiplier={maxFontSizeMultiplier} />
        <Text role="timer" variant="timer" content="numeric" allowFontScaling={false}>
          {isOver ? formatDuration(workedSeconds) : formatTimer(workedSeconds)}
        </Text>
        {plannedSeconds > 0 && (
          <Text
            variant="meta"
            isSecondary
            isCentered
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={styles.plannedTime}
          >
            {t('timer.ofPlanned', { duration: formatDuration(plannedSeconds) })}
          </Text>
        )}
      </View>
    </ProgressRing>
  );
}
