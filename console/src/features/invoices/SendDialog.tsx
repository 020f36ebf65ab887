import { Anchor, Card, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../api/client';
import { useApiMutation } from '../../api/useApiMutation';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { getDetailPath } from './links';
import { useClientEmail, type Invoice } from './queries';

export function SendDialog({ invoice, onClose }: { invoice: Invoice; onClose: () => void }) {
  const { t } = useTranslation(['invoices', 'common']);
  const clientEmail = useClientEmail(invoice.clientId);
  const sending = useApiMutation('invoices_changed', () =>
    api.post('/invoices/{id}/send', { path: { id: invoice.id } }),
  );
  return (
    <ConfirmDialog
      title={t('mail.send')}
      confirmLabel={t('mail.confirm')}
      namespace="invoices"
      onConfirm={sending.mutateAsync}
      onClose={onClose}
    >
      {t('mail.description.unsent')}
      <Card mt="sm" py="sm" bg="var(--kz-background)">
        <Group justify="space-between" align="baseline" wrap="nowrap">
          <Text fw={600} miw={0}>
            <bdi>{invoice.clientName}</bdi>
          </Text>
          <Anchor component={Link} flex="none" to={getDetailPath('client.email', invoice.clientId)}>
            {t('common:actions.edit')}
          </Anchor>
        </Group>
        <Text c="dimmed" mih="1lh">
          <bdi>{clientEmail}</bdi>
        </Text>
      </Card>
    </ConfirmDialog>
  );
}
