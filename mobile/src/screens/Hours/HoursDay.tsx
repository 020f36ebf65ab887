import { formatDuration } from '@klarzeit/common';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { StatusChip } from '../../components/Chip/StatusChip';
import { CorrectionRequestCard } from '../../components/Correction/CorrectionRequestCard';
import { TimeEntryRemarks } from '../../components/Correction/TimeEntryRemarks';
import { DaySection } from '../../components/Layout/DaySection';
import { SplitRow } from '../../components/Layout/SplitRow';
import { TimeColumn } from '../../components/Layout/TimeColumn';
import { Text } from '../../components/Text/Text';
import type { HoursDayView, HoursEntryView } from '../../hooks';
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
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { viewId, site, startedAt, stoppedAt, status, workedSeconds, isVoided } = timeEntry;
  return (
    <Card onPress={() => navigation.navigate('Assignment', { viewId })}>
      <View style={styles.entryRow}>
        <TimeColumn startsAt={startedAt} endsAt={stoppedAt} />
        <SplitRow style={styles.entryDetails}>
          <Text variant="strong" content="user" numberOfLines={3} style={styles.siteName}>
            {site.name}
          </Text>
          {workedSeconds === null ? (
            <StatusChip status={status} />
          ) : (
            <Text variant="cardTitle" content="numeric" style={isVoided && styles.voided}>
              {formatDuration(workedSeconds)}
            </Text>
          )}
        </SplitRow>
      </View>
      <TimeEntryRemarks timeEntry={timeEntry} />
    </Card>
  );
}
