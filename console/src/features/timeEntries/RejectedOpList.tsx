import type { Schemas } from '@klarzeit/common';
import { Button, Card, Code, Group, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { CheckCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useApiMutation } from '../../api/useApiMutation';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PersonLabel } from '../../components/PersonLabel';
import { useFormatter } from '../../hooks/useFormatter';
import { DeviceRecordText } from './DeviceRecordText';
import { PagedList } from './PagedList';

function RejectedOpCard({ op }: { op: Schemas['RejectedOp'] }) {
  const { t } = useTranslation('timeEntries');
  const { formatDateTime } = useFormatter();
  const [isConfirming, confirmDialog] = useDisclosure();
  const dismissal = useApiMutation('time_entries_changed', () =>
    api.post('/rejected-ops/{id}/dismiss', { path: { id: op.id } }),
  );
  return (
    <Card component="article" aria-label={op.employeeName} style={{ gap: 8 }}>
      <Group justify="space-between">
        <PersonLabel
          name={op.employeeName}
          detail={t('rejected.receivedAt', { time: formatDateTime(op.receivedAt) })}
        />
        <Button variant="default" onClick={confirmDialog.open}>
          {t('rejected.dismiss')}
        </Button>
      </Group>
      <Text fw={600}>
        <DeviceRecordText record={op} />
      </Text>
      <Text>{t(`rejected.codes.${op.code}`)}</Text>
      <details>
        <Text component="summary" c="dimmed" style={{ cursor: 'pointer' }}>
          {t('rejected.payload')}
        </Text>
        <Code block dir="ltr" mt={6} style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
          {op.payload}
        </Code>
      </details>
      {isConfirming && (
        <ConfirmDialog
          title={t('rejected.dismissTitle')}
          confirmLabel={t('rejected.dismiss')}
          onConfirm={dismissal.mutateAsync}
          onClose={confirmDialog.close}
        >
          {t('rejected.dismissMessage')}
        </ConfirmDialog>
      )}
    </Card>
  );
}

export function RejectedOpList() {
  const { t } = useTranslation('timeEntries');
  return (
    <PagedList
      queryKey={['timeEntries', 'rejectedOps']}
      fetchPage={cursor => api.get('/rejected-ops', { query: { cursor } })}
      emptyState={<EmptyState icon={CheckCheck} title={t('empty.rejected')} />}
    >
      {ops => (
        <Stack gap="sm" maw={760}>
          <Notice tone="planned">{t('rejected.explanation')}</Notice>
          {ops.map(op => (
            <RejectedOpCard key={op.id} op={op} />
          ))}
        </Stack>
      )}
    </PagedList>
  );
}
