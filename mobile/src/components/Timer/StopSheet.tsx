import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimerActions, type TimeEntry } from '../../hooks';
import { Button } from '../Button/Button';
import { NoteField } from '../Field/NoteField';
import { CircleCheck, Square } from '../Icon/icons';
import { SplitRow } from '../Layout/SplitRow';
import { Notice } from '../Notice/Notice';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { showToast } from '../Toast/Toast';
import { TimerText } from './TimerText';

type Props = { timeEntry: TimeEntry; isOpen: boolean; onClose: () => void; warning?: string };

/** Confirms Stop. It stays mounted while closed, so that a typed note survives. */
export function StopSheet({ timeEntry, isOpen, onClose, warning }: Props) {
  const { t } = useTranslation();
  const { stop, isBusy } = useTimerActions();
  const [note, setNote] = useState('');
  const [hasFailed, setHasFailed] = useState(false);

  async function confirmStop() {
    const { status } = await stop(timeEntry.id, note);
    setHasFailed(status === 'storage_failed');
    if (status !== 'ok') return;
    onClose();
    showToast({ tone: 'done', icon: CircleCheck, message: t('timer.saved') });
  }

  if (!isOpen) return null;
  return (
    <Sheet title={t('timer.stopTitle')} onClose={onClose}>
      {warning !== undefined && <Notice tone="paused" message={warning} />}
      <SplitRow>
        <Text variant="strong" content="user" isSecondary numberOfLines={2}>
          {timeEntry.site.name}
        </Text>
        <TimerText timeEntry={timeEntry} variant="section" />
      </SplitRow>
      <NoteField value={note} onChangeText={setNote} />
      {hasFailed && <Notice tone="missed" message={t('error.storage')} />}
      <Button
        label={t('timer.confirmStop')}
        icon={Square}
        isLocked={isBusy}
        onPress={confirmStop}
      />
      <Button label={t('timer.keepWorking')} variant="plain" isCompact onPress={onClose} />
    </Sheet>
  );
}
