import { formatDuration } from '@klarzeit/common';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { NoteField } from '../../components/Field/NoteField';
import { RadioGroup } from '../../components/Field/RadioGroup';
import { CircleCheck, Info, Send, Timer } from '../../components/Icon/icons';
import { BackHeader } from '../../components/Layout/BackHeader';
import { StackScreen } from '../../components/Layout/StackScreen';
import { Notice } from '../../components/Notice/Notice';
import { Text } from '../../components/Text/Text';
import { showToast } from '../../components/Toast/Toast';
import {
  useCorrectionRequest,
  type CorrectionReason,
  type CorrectionRequestResult,
  type CorrectionTarget,
  type LocalDate,
  type Proposal,
  type ProposalInput,
} from '../../hooks';
import { isolateUserText } from '../../i18n/bidi';
import { useFormat } from '../../i18n/useFormat';
import { useStyles, useTheme } from '../../theme';
import { createStyles } from './CorrectionRequestScreen.styles';
import { DiscardGuard } from './DiscardGuard';
import { TimeStepper } from './TimeStepper';

type Props = {
  date: LocalDate;
  target: CorrectionTarget;
  reasons: CorrectionReason[];
  initialReason: CorrectionReason;
};

export function CorrectionRequestForm({ date, target, reasons, initialReason }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { direction } = useTheme();
  const navigation = useNavigation();
  const { formatShortDay } = useFormat();
  const { getDefaults, preview, submit, isPending, stopsTimer, isBeforePlannedEnd } =
    useCorrectionRequest(target);
  const [reason, setReason] = useState(initialReason);
  const [editedTimes, setEditedTimes] = useState<ProposalInput | null>(null);
  const [note, setNote] = useState('');
  const [outcome, setOutcome] = useState<CorrectionRequestResult | null>(null);
  const times = editedTimes ?? getDefaults(reason);
  const isSent = outcome === 'ok';

  // Leaving waits for this render, in which DiscardGuard stops blocking it.
  useEffect(() => {
    if (!isSent) return;
    showToast({ tone: 'done', icon: CircleCheck, message: t('correction.submitted') });
    navigation.goBack();
  }, [isSent, navigation, t]);

  const footer = (
    <>
      {outcome === 'storage_failed' && <Notice tone="missed" message={t('error.storage')} />}
      <Button
        label={t('correction.submit')}
        icon={Send}
        isBusy={isPending || isSent}
        onPress={() => submit({ reason, ...times, note }).then(setOutcome)}
      />
    </>
  );

  return (
    <StackScreen
      header={
        <BackHeader
          title={t('correction.title')}
          subtitle={`${formatShortDay(date)} · ${isolateUserText(target.site.name, direction)}`}
        />
      }
      footer={footer}
    >
      <Text role="heading" variant="strong">
        {t('correction.reason')}
      </Text>
      <RadioGroup
        label={t('correction.reason')}
        options={reasons.map(value => ({ value, label: t(`correction.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      {isBeforePlannedEnd && (stopsTimer || reason === 'stopped_by_mistake') && (
        <Notice tone="planned" icon={Info} message={t('correction.finishFirst')} />
      )}
      <Text role="heading" variant="strong" style={styles.question}>
        {t('correction.times')}
      </Text>
      <View style={styles.steppers}>
        <TimeStepper
          label={t('correction.start')}
          value={times.start}
          onChange={start => setEditedTimes({ ...times, start })}
        />
        <TimeStepper
          label={t('correction.stop')}
          value={times.stop}
          onChange={stop => setEditedTimes({ ...times, stop })}
        />
      </View>
      {!isSent && <PreviewNotice preview={preview(times)} wasRefused={outcome === 'invalid'} />}
      {stopsTimer && <Notice tone="planned" icon={Info} message={t('correction.stopsTimer')} />}
      <NoteField value={note} onChangeText={setNote} />
      <DiscardGuard isActive={!isSent && (editedTimes !== null || note !== '')} />
    </StackScreen>
  );
}

/** The resulting worked time, or what is wrong with the times: a hint until Send was refused. */
function PreviewNotice({ preview, wasRefused }: { preview: Proposal; wasRefused: boolean }) {
  const { t } = useTranslation();
  if (preview.error !== null) {
    const { error } = preview;
    const key = error === 'invalid_start' || error === 'invalid_stop' ? 'invalid' : error;
    return (
      <Notice tone={wasRefused ? 'missed' : 'paused'} message={t(`correction.errors.${key}`)} />
    );
  }
  const worked = t('today.worked', { duration: formatDuration(preview.workedSeconds) });
  const message = preview.endsNextDay ? `${worked} · ${t('correction.endsNextDay')}` : worked;
  return <Notice tone="done" icon={Timer} message={message} />;
}
