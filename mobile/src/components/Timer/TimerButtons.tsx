import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AssignmentView, TimeEntry } from '../../hooks';
import { useFormat } from '../../i18n/useFormat';
import { radii, spacing, targetSizes, useStyles, type Theme } from '../../theme';
import { Button } from '../Button/Button';
import { IconLine } from '../Icon/IconLine';
import { Clock, Pause, Play, Square } from '../Icon/icons';
import { getOpenTimeEntry } from './openTimeEntry';
import { StopSheet } from './StopSheet';
import { useTimerCommands } from './useTimerCommands';

export function hasTimerButtons(view: AssignmentView): boolean {
  return getOpenTimeEntry(view) !== null || view.canStart || view.startOpensAt !== null;
}

/** Start, or Pause/Resume and Stop, or the time at which Start opens. */
export function TimerButtons({ view }: { view: AssignmentView }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const styles = useStyles(createStyles);
  const { start, isBusy } = useTimerCommands();
  const openTimeEntry = getOpenTimeEntry(view);

  if (openTimeEntry) {
    const isPaused = view.status === 'paused';
    return (
      <OpenTimerButtons key={openTimeEntry.id} timeEntry={openTimeEntry} isPaused={isPaused} />
    );
  }
  if (view.canStart) {
    return (
      <Button
        label={t('timer.start')}
        icon={Play}
        isLocked={isBusy}
        onPress={() => start(view.id)}
      />
    );
  }
  if (view.startOpensAt === null) return null;
  return (
    <View style={styles.opensAt}>
      <IconLine icon={Clock} variant="label">
        {t('timer.opensAt', { time: formatDateTime(view.startOpensAt) })}
      </IconLine>
    </View>
  );
}

function OpenTimerButtons({ timeEntry, isPaused }: { timeEntry: TimeEntry; isPaused: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { pause, resume, isBusy } = useTimerCommands();
  const [isStopSheetOpen, setIsStopSheetOpen] = useState(false);
  return (
    <View style={styles.row}>
      <Button
        label={t(isPaused ? 'timer.resume' : 'timer.pause')}
        icon={isPaused ? Play : Pause}
        isLocked={isBusy}
        onPress={() => (isPaused ? resume : pause)(timeEntry.id)}
        style={styles.button}
      />
      <Button
        label={t('timer.stop')}
        icon={Square}
        variant="danger"
        isLocked={isBusy}
        onPress={() => setIsStopSheetOpen(true)}
        style={styles.button}
      />
      <StopSheet
        timeEntry={timeEntry}
        isOpen={isStopSheetOpen}
        onClose={() => setIsStopSheetOpen(false)}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%', paddingHorizontal: spacing.sm },
    opensAt: {
      minHeight: targetSizes.large,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.sm,
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
  });
