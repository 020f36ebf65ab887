import type { Schemas } from '@klarzeit/common';
import { Group } from '@mantine/core';
import { Clock, Mail, MailCheck, MailWarning, MailX } from 'lucide-react';
import { useTranslation } from 'react-i18next';

const stylesByState = {
  unsent: { icon: Mail, color: 'dimmed' },
  pending: { icon: Clock, color: 'blue' },
  retrying: { icon: MailWarning, color: 'yellow' },
  sent: { icon: MailCheck, color: 'green' },
  failed: { icon: MailX, color: 'red' },
};

export function getMailState(mail?: Schemas['InvoiceMail']): keyof typeof stylesByState {
  if (!mail) return 'unsent';
  return mail.status === 'pending' && mail.attemptCount > 0 ? 'retrying' : mail.status;
}

export function MailStatus({ mail }: { mail?: Schemas['InvoiceMail'] }) {
  const { t } = useTranslation('invoices');
  const state = getMailState(mail);
  const { icon: Icon, color } = stylesByState[state];
  return (
    <Group gap={6} wrap="nowrap" c={color} style={{ whiteSpace: 'nowrap' }}>
      <Icon />
      {t(`mail.state.${state}`)}
    </Group>
  );
}
