import { formatDuration } from '@klarzeit/common';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip/Chip';
import { CloudUpload } from '../../components/Icon/icons';
import { SplitRow } from '../../components/Layout/SplitRow';
import { Text } from '../../components/Text/Text';
import type { HoursView } from '../../hooks';
import { useStyles, useTheme } from '../../theme';
import { createStyles } from './HoursScreen.styles';

export function MonthSummary({ hours }: { hours: HoursView }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const textColor = useTheme().colors.tones.done.text;
  const dayCount = hours.days.filter(day => day.workedSeconds > 0).length;
  return (
    <View testID="month-summary" style={styles.summary}>
      <View accessible>
        <Text variant="label" color={textColor}>
          {t('hours.total')}
        </Text>
        <Text variant="timer" content="numeric" color={textColor} maxFontSizeMultiplier={1.3}>
          {formatDuration(hours.workedSeconds)}
        </Text>
      </View>
      <DayChart hours={hours} />
      <SplitRow>
        <Text variant="meta" color={textColor}>
          {t('hours.dayCount', { dayCount })}
        </Text>
        {hours.hasUnsentRecords && (
          <Chip icon={CloudUpload} tone="running" label={t('hours.unsent')} />
        )}
      </SplitRow>
    </View>
  );
}

/** One bar for each day of the month. It is hidden from screen readers: the list has the values. */
function DayChart({ hours }: { hours: HoursView }) {
  const styles = useStyles(createStyles);
  const firstDay = dayjs.utc(`${hours.month}-01`);
  const secondsByDate = new Map(hours.days.map(day => [day.date, day.workedSeconds]));
  const maxSeconds = Math.max(1, ...secondsByDate.values());
  return (
    <View aria-hidden style={styles.chart}>
      {Array.from({ length: firstDay.daysInMonth() }, (_, index) => {
        const seconds = secondsByDate.get(firstDay.add(index, 'day').format('YYYY-MM-DD')) ?? 0;
        return (
          <View
            key={index}
            style={[
              styles.bar,
              seconds > 0 && styles.workedBar,
              { height: `${(seconds / maxSeconds) * 100}%` },
            ]}
          />
        );
      })}
    </View>
  );
}
