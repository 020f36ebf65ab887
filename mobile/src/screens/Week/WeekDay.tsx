import { formatDuration } from '@klarzeit/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { StatusChip } from '../../components/Chip/StatusChip';
import { DaySection } from '../../components/Layout/DaySection';
import { SplitRow } from '../../components/Layout/SplitRow';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import type { AssignmentView, WeekDayView } from '../../hooks';
import { formatAddress } from '../../i18n/address';
import { useStyles } from '../../theme';
import { TimeColumn } from './TimeColumn';
import { createStyles } from './WeekScreen.styles';

export function WeekDay({ day }: { day: WeekDayView }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  if (day.items.length === 0) return <DaySection date={day.date} summary={t('week.emptyDay')} />;
  return (
    <DaySection date={day.date} summary={formatDuration(day.plannedSeconds)}>
      <Card style={styles.dayCard}>
        {day.items.map(view => (
          <AssignmentRow key={view.id} view={view} />
        ))}
      </Card>
    </DaySection>
  );
}

function AssignmentRow({ view }: { view: AssignmentView }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { assignment, timeEntry, site } = view;
  return (
    <Touchable
      onPress={() => navigation.navigate('Assignment', { viewId: view.id })}
      style={styles.row}
    >
      <TimeColumn
        startsAt={assignment?.startsAt ?? timeEntry?.startedAt ?? null}
        endsAt={assignment?.endsAt ?? timeEntry?.stoppedAt ?? null}
      />
      <View style={styles.details}>
        <Text variant="strong" content="user">
          {site.name}
        </Text>
        <SplitRow style={styles.addressRow}>
          <Text variant="meta" content="user" isSecondary style={styles.address}>
            {formatAddress(site.address)}
          </Text>
          <StatusChip status={view.status} />
        </SplitRow>
      </View>
    </Touchable>
  );
}
