import { formatDuration, type Schemas } from '@klarzeit/common';
import { Button, Card, Group, SimpleGrid, Text } from '@mantine/core';
import { MessageCircleWarning } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useApiMutation } from '../../api/useApiMutation';
import { notifySuccess } from '../../components/notifications';
import { PersonLabel } from '../../components/PersonLabel';
import { StatusChip } from '../../components/StatusChip';
import { useFormatter } from '../../hooks/useFormatter';
import { Figure } from './Figure';
import { ReasonModal } from './forms/ReasonModal';
import { formatWorkedTime } from './workedTime';

type CorrectionRequest = Schemas['CorrectionRequest'];

function TimesComparison({ request }: { request: CorrectionRequest }) {
  const { t } = useTranslation('timeEntries');
  const { formatTimeRange } = useFormatter();
  const { timeEntry } = request;
  return (
    <SimpleGrid cols={2} spacing={8}>
      <Figure
        label={t('fields.recorded')}
        value={timeEntry ? formatWorkedTime(timeEntry) : '–'}
        detail={
          timeEntry
            ? formatTimeRange(timeEntry.startedAt, timeEntry.stoppedAt)
            : t('requests.nothingRecorded')
        }
      />
      <Figure
        label={t('requests.proposed')}
        value={formatDuration(request.proposedWorkedSeconds)}
        detail={formatTimeRange(request.startedAt, request.stoppedAt)}
        highlighted
      />
    </SimpleGrid>
  );
}

type RequestCardProps = { request: CorrectionRequest; onOpenEntry: (id: string) => void };

export function RequestCard({ request, onOpenEntry }: RequestCardProps) {
  const { t } = useTranslation('timeEntries');
  const { formatDate, getDate } = useFormatter();
  const [decision, setDecision] = useState<'accept' | 'decline' | null>(null);
  const { id, employeeName, timeEntry } = request;
  const presetReason = t(`reasons.${request.reason}`);

  const decide = useApiMutation('time_entries_changed', async (reason: string) => {
    if (decision === 'accept') {
      const body = { reason, version: timeEntry?.version };
      await api.post('/correction-requests/{id}/accept', { path: { id }, body });
      notifySuccess(t('requests.accepted'));
    } else {
      await api.post('/correction-requests/{id}/decline', { path: { id }, body: { reason } });
      notifySuccess(t('requests.declined'));
    }
  });

  return (
    <Card component="article" aria-label={employeeName} style={{ gap: 12 }}>
      <PersonLabel
        name={employeeName}
        detail={
          <>
            {formatDate(getDate(request.startedAt), 'short')} · <bdi>{request.siteName}</bdi>
          </>
        }
      />
      <div>
        <StatusChip tone="paused" icon={MessageCircleWarning}>
          {presetReason}
        </StatusChip>
      </div>
      <TimesComparison request={request} />
      {request.note && (
        <Text>
          <q>
            <bdi>{request.note}</bdi>
          </q>
        </Text>
      )}
      <Group gap={8} mt="auto" justify="flex-end">
        {timeEntry && (
          <Button variant="subtle" px={8} me="auto" onClick={() => onOpenEntry(timeEntry.id)}>
            {t('requests.openEntry')}
          </Button>
        )}
        <Button variant="default" onClick={() => setDecision('decline')}>
          {t('requests.decline')}
        </Button>
        <Button variant="light" onClick={() => setDecision('accept')}>
          {t('requests.accept')}
        </Button>
      </Group>
      {decision && (
        <ReasonModal
          title={t(`requests.${decision}Title`, { name: employeeName })}
          submitLabel={t(`requests.${decision}`)}
          initialReason={decision === 'accept' ? presetReason : ''}
          onSubmit={decide.mutateAsync}
          onClose={() => setDecision(null)}
        >
          <TimesComparison request={request} />
        </ReasonModal>
      )}
    </Card>
  );
}
