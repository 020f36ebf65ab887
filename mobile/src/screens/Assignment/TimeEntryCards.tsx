import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { InfoRow } from '../../components/Card/InfoRow';
import { TimeEntryRemarks } from '../../components/Correction/TimeEntryRemarks';
import { IconLine } from '../../components/Icon/IconLine';
import { Coffee, MessageSquareText, Timer } from '../../components/Icon/icons';
import { Text } from '../../components/Text/Text';
import { useIsLocating, type Pause, type TimeEntry } from '../../hooks';
import { useFormat } from '../../i18n/useFormat';
import { useStyles } from '../../theme';
import { createStyles } from './AssignmentScreen.styles';
import { LocationLine } from './LocationLine';

type Props = {
  timeEntry: TimeEntry;
  /** Shown at the end of the card with the times. */
  action: ReactNode;
};

/** What was recorded: the times with their pauses, and the location of each event. */
export function TimeEntryCards({ timeEntry, action }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatTimeRange } = useFormat();
  const isLocating = useIsLocating(timeEntry);
  const { startedAt, stoppedAt, pauses, gpsFixes, note } = timeEntry;
  return (
    <>
      <Card>
        <InfoRow
          icon={Timer}
          title={t('assignment.recorded')}
          detail={formatTimeRange(startedAt, stoppedAt)}
        />
        {pauses.map(pause => (
          <PauseRow key={pause.id} pause={pause} />
        ))}
        {note !== null && (
          <IconLine icon={MessageSquareText} content="user">
            {note}
          </IconLine>
        )}
        <TimeEntryRemarks timeEntry={timeEntry} />
        {action}
      </Card>
      {gpsFixes.length > 1 && (
        <Card style={styles.locationsCard}>
          <Text role="heading" variant="strong">
            {t('location.title')}
          </Text>
          {gpsFixes.map(gpsFix => (
            <LocationLine
              key={gpsFix.id}
              gpsFix={gpsFix}
              isLocating={isLocating && gpsFix === gpsFixes.at(-1)}
            />
          ))}
        </Card>
      )}
    </>
  );
}

function PauseRow({ pause: { startedAt, endedAt } }: { pause: Pause }) {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormat();
  return (
    <InfoRow
      icon={Coffee}
      tone="paused"
      title={t('assignment.pause')}
      detail={formatTimeRange(startedAt, endedAt)}
      trailing={
        endedAt !== null && (
          <Text variant="strong">
            {t('common.minutes', {
              minutes: Math.max(0, Math.round((endedAt - startedAt) / 60_000)),
            })}
          </Text>
        )
      }
    />
  );
}
