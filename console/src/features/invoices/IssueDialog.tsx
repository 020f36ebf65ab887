import { Button, Checkbox, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { useErrorText } from '../../api/useErrorText';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Dialog, DialogFooter } from '../../components/Dialog';
import { notifyError, notifySuccess } from '../../components/notifications';
import { AmountCard } from './AmountCard';
import { DraftBlockers } from './DraftBlockers';
import { findBlockers } from './findBlockers';
import { issueDraft } from './issueDraft';
import { useClientEmail, type InvoiceDetail } from './queries';
import { useInvoiceText } from './useInvoiceText';

export function IssueDialog({ detail, onClose }: { detail: InvoiceDetail; onClose: () => void }) {
  const { t } = useTranslation(['invoices', 'common']);
  const { getTitle } = useInvoiceText();
  const { getErrorMessage } = useErrorText('invoices');
  const clientEmail = useClientEmail(detail.invoice.clientId);
  const [shouldSend, setShouldSend] = useState(false);

  const issuing = useApiMutation('invoices_changed', async () => {
    const { invoice, mailError } = await issueDraft(detail.invoice, shouldSend);
    notifySuccess(t('issue.issued', { title: getTitle(invoice) }));
    if (mailError) notifyError(getErrorMessage(mailError));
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
