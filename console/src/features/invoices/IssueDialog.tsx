import { Button, Checkbox, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useApiMutation } from '../../api/useApiMutation';
import { useErrorText } from '../../api/useErrorText';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Dialog, DialogFooter } from '../../components/Dialog';
import { notifyError, notifySuccess } from '../../components/notifications';
import { AmountCard } from './AmountCard';
import { DraftBlockers, findBlockers } from './DraftBlockers';
import { useClientEmail, type InvoiceDetail } from './queries';
import { useInvoiceText } from './useInvoiceText';

export function IssueDialog({ detail, onClose }: { detail: InvoiceDetail; onClose: () => void }) {
  const { t } = useTranslation(['invoices', 'common']);
  const { getTitle } = useInvoiceText();
  const { getErrorMessage } = useErrorText('invoices');
  const { id, version, clientId } = detail.invoice;
  const clientEmail = useClientEmail(clientId);
  const [shouldSend, setShouldSend] = useState(false);

  const issuing = useApiMutation('invoices_changed', async () => {
    const issued = await api.post('/invoices/{id}/issue', { path: { id }, query: { version } });
    notifySuccess(t('issue.issued', { title: getTitle(issued) }));
    if (!shouldSend) return;
    // The invoice is issued even if its mail is refused.
    await api
      .post('/invoices/{id}/send', { path: { id } })
      .catch(error => notifyError(getErrorMessage(error)));
  });

  if (findBlockers(detail).isBlocked) {
    return (
      <Dialog title={t('issue.blockedTitle')} layout="compact" onClose={onClose}>
        <Stack gap={10}>
          <DraftBlockers detail={detail} />
        </Stack>
        <DialogFooter>
          <Button variant="default" onClick={onClose}>
            {t('common:actions.close')}
          </Button>
        </DialogFooter>
      </Dialog>
    );
  }

  return (
    <ConfirmDialog
      title={t('issue.title')}
      confirmLabel={t('issue.open')}
      namespace="invoices"
      onConfirm={issuing.mutateAsync}
      onClose={onClose}
    >
      <AmountCard invoice={detail.invoice} />
      <Text mt="sm">{t('issue.message')}</Text>
      <Checkbox
        mt="md"
        label={t('issue.sendNow')}
        description={<bdi>{clientEmail}</bdi>}
        checked={shouldSend}
        onChange={event => setShouldSend(event.currentTarget.checked)}
      />
    </ConfirmDialog>
  );
}
