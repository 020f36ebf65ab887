import { formatDuration } from '@klarzeit/common';
import { ActionIcon, Button, Group, Paper, Text } from '@mantine/core';
import { Plus, X } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { DateInput } from '../../../components/DateInput';
import { Notice } from '../../../components/Notice';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { maxUsualDurationMs } from '../workedTime';
import { MomentInput } from './MomentInput';
import { ReasonField } from './ReasonField';
import type { ResolvedTimes } from './timesForm';
import type { EntryForm } from './useEntryForm';
import { createMoment, minuteMs } from './wallClock';

function TimesPreview({ resolved: { times, workedSeconds } }: { resolved: ResolvedTimes }) {
  const { t } = useTranslation('timeEntries');
  const { formatDateTime, getDate } = useFormatter();
  const nowMs = useNow();
  const endMs = times ? Date.parse(times.stoppedAt) : 0;
  return (
    <>
      <Paper role="status" px="sm" py={10} bg="var(--kz-background)">
        <Group justify="space-between" gap="xs">
          <Text>
            {t('fields.worked')}:{' '}
            <b className="kz-numeric">{times ? formatDuration(workedSeconds) : '–'}</b>
          </Text>
          {times && getDate(times.stoppedAt) !== getDate(times.startedAt) && (
            <Text>{t('preview.endsOn', { time: formatDateTime(times.stoppedAt, 'short') })}</Text>
          )}
        </Group>
      </Paper>
      {times && endMs - Date.parse(times.startedAt) > maxUsualDurationMs && (
        <Notice tone="paused">{t('preview.veryLong')}</Notice>
      )}
      {endMs > nowMs + minuteMs && <Notice tone="paused">{t('preview.inFuture')}</Notice>}
    </>
  );
}

type TimesFieldsProps = { entryForm: EntryForm; autoFocus?: 'start' | 'end' };

/** Date, start, end, pauses and reason. */
export function TimesFields({ entryForm, autoFocus }: TimesFieldsProps) {
  const { t } = useTranslation('timeEntries');
  const { form, resolved } = entryForm;
  const addPause = () =>
    form.insertListItem('pauses', { start: createMoment(), end: createMoment() });
  return (
    <>
      <Group gap="sm" align="flex-start">
        <DateInput
          expectedDirection="past"
          label={t('fields.date')}
          flex={{ base: '1 1 100%', sm: '1 1 160px' }}
          {...form.getInputProps('date')}
        />
        {(['start', 'end'] as const).map(name => (
          <MomentInput
            key={name}
            entryForm={entryForm}
            path={name}
            moment={form.values[name]}
            label={t(`fields.${name}`)}
            autoFocus={autoFocus === name}
          />
        ))}
      </Group>
      {form.values.pauses.map((pause, index) => (
        <Group key={index} gap="sm" align="flex-start" wrap="nowrap">
          {(['start', 'end'] as const).map(name => (
            <MomentInput
              key={name}
              entryForm={entryForm}
              path={`pauses.${index}.${name}`}
              moment={pause[name]}
              label={t(`fields.pause.${name}`, { number: index + 1 })}
            />
          ))}
          <ActionIcon
            mt={26}
            aria-label={t('fields.pause.remove', { number: index + 1 })}
            onClick={() => form.removeListItem('pauses', index)}
          >
            <X />
          </ActionIcon>
        </Group>
      ))}
      <Button variant="subtle" px={8} my={-8} me="auto" leftSection={<Plus />} onClick={addPause}>
        {t('fields.pause.add')}
      </Button>
      <TimesPreview resolved={resolved} />
      <ReasonField
        onPresetSelect={reason => form.setFieldValue('reason', reason)}
        {...form.getInputProps('reason')}
      />
    </>
  );
}
