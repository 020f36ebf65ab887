import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card/Card';
import { StatusChip } from '../../components/Chip/StatusChip';
import { IconLine } from '../../components/Icon/IconLine';
import { CalendarDays, MapPin, StickyNote } from '../../components/Icon/icons';
import { SplitRow } from '../../components/Layout/SplitRow';
import { Text } from '../../components/Text/Text';
import { useCompanyTime, type AssignmentView } from '../../hooks';
import { formatAddress } from '../../i18n/address';
import { useFormat } from '../../i18n/useFormat';
import { useStyles } from '../../theme';
import { createStyles } from './TodayScreen.styles';

export function AssignmentCard({ view }: { view: AssignmentView }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { today } = useCompanyTime();
  const { formatSchedule, formatDay } = useFormat();
  const notes = view.assignment?.notes || view.site.notes;
  return (
    <Card
      onPress={() => navigation.navigate('Assignment', { viewId: view.id })}
      style={styles.card}
    >
      <SplitRow>
        <Text variant="strong" content="numeric">
          {formatSchedule(view)}
        </Text>
        <StatusChip status={view.status} workedSeconds={view.workedSeconds} />
      </SplitRow>
      <Text variant="cardTitle" content="user">
        {view.site.name}
      </Text>
      {view.date !== today && <IconLine icon={CalendarDays}>{formatDay(view.date)}</IconLine>}
      <IconLine icon={MapPin} content="user">
        {formatAddress(view.site.address)}
      </IconLine>
      {notes !== '' && (
        <IconLine icon={StickyNote} content="user" numberOfLines={2}>
          {notes}
        </IconLine>
      )}
    </Card>
  );
}
