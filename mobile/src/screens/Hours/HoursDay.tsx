import { formatDuration } from '@klarzeit/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { StatusChip } from '../../components/Chip/StatusChip';
import { CorrectionRequestCard } from '../../components/Correction/CorrectionRequestCard';
import { TimeEntryRemarks } from '../../components/Correction/TimeEntryRemarks';
import { IconLine } from '../../components/Icon/IconLine';
import { Coffee } from '../../components/Icon/icons';
import { DaySection } from '../../components/Layout/DaySection';
import { SplitRow } from '../../components/Layout/SplitRow';
import { Text } from '../../components/Text/Text';
import type { HoursDayView, HoursEntryView } from '../../hooks';
import { useFormat } from '../../i18n/useFormat';
import { useStyles } from '../../theme';
import { createStyles } from './HoursScreen.styles';

export function HoursDay({ day }: { day: HoursDayView }) {
  return (
    <DaySection date={day.date} summary={formatDuration(day.workedSeconds)}>
      {day.timeEntries.map(timeEntry => (
        <TimeEntryCard key={timeEntry.id} timeEntry={timeEntry} />
      ))}
      {day.correctionRequests.map(request => (
        <CorrectionRequestCard key={request.id} request={request} />
      ))}
    </DaySection>
  );
}

function TimeEntryCard({ timeEntry }: { timeEntry: HoursEntryView }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { formatTimeRange } = useFormat();
  const { viewId, site, startedAt, stoppedAt, status, workedSeconds, pauseSeconds } = timeEntry;
  const pauseMinutes = Math.round(pauseSeconds / 60);
  return (
    <Card onPress={() => navigation.navigate('Assignment', { viewId })}>
      <View style={styles.entry}>
        <SplitRow>
          <Text variant="strong" content="numeric">
            {formatTimeRange(startedAt, stoppedAt)}
          </Text>
          {workedSeconds === null ? (
            <StatusChip status={status} />
          ) : (
            <Text variant="cardTitle" content="numeric" style={timeEntry.isVoided && styles.voided}>
              {formatDuration(workedSeconds)}
            </Text>
          )}
        </SplitRow>
        <SplitRow>
          <Text content="user" numberOfLines={3}>
            {site.name}
          </Text>
          {pauseMinutes > 0 && (
            <IconLine icon={Coffee}>
              {`${t('assignment.pause')} · ${t('common.minutes', { minutes: pauseMinutes })}`}
            </IconLine>
          )}
        </SplitRow>
      </View>
      <TimeEntryRemarks timeEntry={timeEntry} />
    </Card>
  );
}
