import { formatDuration } from '@klarzeit/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { StatusChip } from '../../components/Chip/StatusChip';
import { DaySection } from '../../components/Layout/DaySection';
import { SplitRow } from '../../components/Layout/SplitRow';
import { TimeColumn } from '../../components/Layout/TimeColumn';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import type { AssignmentView, WeekDayView } from '../../hooks';
import { useStyles } from '../../theme';
import { createStyles } from './WeekScreen.styles';

function keepPostalCodeWithCity(address: string): string {
  return address.replace(/(\d{5}) /, '$1\u00A0');
}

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
      <SplitRow style={styles.details}>
        <View style={styles.site}>
          <Text variant="strong" content="user">
            {site.name}
          </Text>
          <Text variant="meta" content="user" isSecondary>
            {keepPostalCodeWithCity(site.address)}
          </Text>
        </View>
        <StatusChip status={view.status} />
      </SplitRow>
    </Touchable>
  );
}
