import { Button, Card, Group, Text, Title } from '@mantine/core';
import { Send } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { getMailState, MailStatus } from './MailStatus';
import type { Invoice } from './queries';
import { SendDialog } from './SendDialog';

export function InvoiceMail({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation('invoices');
  const { formatDateTime, isolateLtr } = useFormatter();
  const [isSending, setIsSending] = useState(false);
  const { mail } = invoice;
  const state = getMailState(mail);
  const isCancelled = invoice.status === 'cancelled';
  if (isCancelled && !mail) return null;

  return (
    <Card>
      <Group justify="space-between" gap="xs">
        <Title order={2} size="h3">
          {t('mail.title')}
        </Title>
        <div role="status">
          <MailStatus mail={mail} />
        </div>
      </Group>
      <Text c="dimmed" mt={4}>
        {t(`mail.description.${state}`, {
          recipient: mail && isolateLtr(mail.recipient),
          date: mail?.sentAt && formatDateTime(mail.sentAt),
        })}
      </Text>
      {!isCancelled && (
        <Button
          variant="default"
          mt="sm"
          leftSection={<Send />}
          disabled={state === 'pending'}
          onClick={() => setIsSending(true)}
        >
          {t(mail ? 'mail.sendAgain' : 'mail.send')}
        </Button>
      )}
      {isSending && <SendDialog invoice={invoice} onClose={() => setIsSending(false)} />}
    </Card>
  );
}
