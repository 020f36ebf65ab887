import { formatDuration } from '@klarzeit/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StatusChip } from '../../components/Chip/StatusChip';
import { ReportMistakeButton } from '../../components/Correction/ReportMistakeButton';
import { IconLine } from '../../components/Icon/IconLine';
import { MapPin } from '../../components/Icon/icons';
import { SplitRow } from '../../components/Layout/SplitRow';
import { ProgressRing } from '../../components/ProgressRing/ProgressRing';
import { Text } from '../../components/Text/Text';
import { getOpenTimeEntry } from '../../components/Timer/openTimeEntry';
import { TimerButtons } from '../../components/Timer/TimerButtons';
import { TimerNotices } from '../../components/Timer/TimerNotices';
import { TimerText } from '../../components/Timer/TimerText';
import { Touchable } from '../../components/Touchable/Touchable';
import { findCorrectionTarget, type AssignmentView, type TodayView } from '../../hooks';
import { formatAddress } from '../../i18n/address';
import { useFormat } from '../../i18n/useFormat';
import { getHeadingVariant, useStyles, useTheme } from '../../theme';
import { createStyles } from './TodayScreen.styles';

/** Below this window width, divided by the font scale, the ring is hidden to fit the site's name. */
const minWidthForRing = 350;

/** The open entry or the next assignment with its timer buttons, or else the day's total. */
export function Hero({ todayView }: { todayView: TodayView }) {
  const styles = useStyles(createStyles);
  const textColor = useTheme().colors.tones.done.text;
  const { width, fontScale } = useWindowDimensions();
  const view = todayView.hero;
  const openTimeEntry = getOpenTimeEntry(view);
  return (
    <View style={styles.heroSection}>
      <View testID="hero" style={styles.hero}>
        <View style={styles.heroSummary}>
          {view ? <SiteSummary view={view} /> : <DaySummary todayView={todayView} />}
          {!todayView.absence && width / fontScale >= minWidthForRing && (
            <DayProgress doneCount={todayView.doneCount} totalCount={todayView.items.length} />
          )}
        </View>
        {view && openTimeEntry && (
          <SplitRow>
            <TimerText timeEntry={openTimeEntry} color={textColor} />
            <StatusChip status={view.status} />
          </SplitRow>
        )}
        {view && <TimerButtons view={view} />}
      </View>
      {view && <TimerNotices view={view} />}
      {view?.isOverdue && <ForgottenEventButton view={view} />}
    </View>
  );
}

function ForgottenEventButton({ view }: { view: AssignmentView }) {
  const { t } = useTranslation();
  const target = findCorrectionTarget(view.correctionTargets, view.timeEntry?.id ?? null);
  const reason = view.timeEntry ? 'forgot_stop' : 'forgot_start';
  return (
    target && <ReportMistakeButton target={target} label={t(`correction.reasons.${reason}`)} />
  );
}

function SiteSummary({ view }: { view: AssignmentView }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const textColor = useTheme().colors.tones.done.text;
  const navigation = useNavigation();
  const { formatSchedule } = useFormat();
  const schedule = formatSchedule(view);
  return (
    <Touchable
      onPress={() => navigation.navigate('Assignment', { viewId: view.id })}
      style={styles.heroTexts}
    >
      <Text variant="label" color={textColor}>
        {view.status === 'planned' && !view.isOverdue
          ? `${t('today.next')} · ${schedule}`
          : schedule}
      </Text>
      <Text
        variant={getHeadingVariant(view.site.name)}
        content="user"
        color={textColor}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
      >
        {view.site.name}
      </Text>
      <IconLine icon={MapPin} content="user" color={textColor} numberOfLines={2}>
        {formatAddress(view.site.address)}
      </IconLine>
    </Touchable>
  );
}

function DaySummary({ todayView }: { todayView: TodayView }) {
  const { absence, workedSeconds } = todayView;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const textColor = useTheme().colors.tones.done.text;
  return (
    <View style={styles.heroTexts}>
      <Text variant="section" color={textColor} maxFontSizeMultiplier={1.3}>
        {absence ? t(`status.${absence}`) : t('today.finishedTitle')}
      </Text>
      <Text color={textColor}>
        {absence
          ? t('today.absent')
          : t('today.worked', { duration: formatDuration(workedSeconds) })}
      </Text>
    </View>
  );
}

function DayProgress({ doneCount, totalCount }: { doneCount: number; totalCount: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('today.progress', { doneCount, totalCount })}>
      <ProgressRing
        size={64}
        strokeWidth={6}
        progress={doneCount / totalCount}
        color={colors.accent}
        trackColor={colors.surface}
      >
        <Text
          variant="strong"
          content="numeric"
          color={colors.tones.done.text}
          allowFontScaling={false}
        >
          {`${doneCount}/${totalCount}`}
        </Text>
      </ProgressRing>
    </View>
  );
}
