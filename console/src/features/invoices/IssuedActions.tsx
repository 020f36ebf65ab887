import { Button } from '@mantine/core';
import { ArrowRight, Ban, Check, Undo2 } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';
import { api } from '../../api/client';
import { useApiMutation } from '../../api/useApiMutation';
import { useErrorText } from '../../api/useErrorText';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { notifyError, notifySuccess } from '../../components/notifications';
import { getInvoicePath } from './links';
import { PaymentModal } from './PaymentModal';
import { useFirstDraft, type Invoice } from './queries';

function NextDraftButton({ currentId }: { currentId: string }) {
  const { t } = useTranslation('invoices');
  const draft = useFirstDraft().data?.items[0];
  if (!draft || draft.id === currentId) return null;
  return (
    <Button
      component={Link}
      to={getInvoicePath(draft.id)}
      variant="subtle"
      visibleFrom="sm"
      rightSection={<ArrowRight />}
    >
      {t('draft.next')}
    </Button>
  );
}

export function IssuedActions({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation('invoices');
  const { getErrorMessage } = useErrorText('invoices');
  const navigate = useNavigate();
  const [openDialog, setOpenDialog] = useState<'payment' | 'cancel' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const path = { id: invoice.id };
  const paymentRemoval = useApiMutation('invoices_changed', () =>
    api.delete('/invoices/{id}/payment', { path }),
  );
  const cancellation = useApiMutation('invoices_changed', async () => {
    const { id } = await api.post('/invoices/{id}/cancel', { path });
    notifySuccess(t('cancel.cancelled'));
    await navigate(getInvoicePath(id));
  });
  const isReceivable = invoice.kind === 'invoice' && invoice.status !== 'cancelled';

  function markUnpaid() {
    paymentRemoval.mutate(undefined, { onError: error => notifyError(getErrorMessage(error)) });
  }

  return (
    <>
      <NextDraftButton currentId={invoice.id} />
      {isReceivable && (
        <Button variant="default" leftSection={<Ban />} onClick={() => setOpenDialog('cancel')}>
          {t('cancel.open')}
        </Button>
      )}
      {isReceivable && invoice.status === 'issued' && (
        <Button leftSection={<Check />} onClick={() => setOpenDialog('payment')}>
          {t('payment.markPaid')}
        </Button>
      )}
      {invoice.status === 'paid' && (
        <Button
          variant="default"
          leftSection={<Undo2 />}
          loading={paymentRemoval.isPending}
          onClick={markUnpaid}
        >
          {t('payment.markUnpaid')}
        </Button>
      )}
      {openDialog === 'payment' && <PaymentModal invoice={invoice} onClose={closeDialog} />}
      {openDialog === 'cancel' && (
        <ConfirmDialog
          destructive
          title={t('cancel.title')}
          confirmLabel={t('cancel.open')}
          cancelLabel={t('cancel.keep')}
          namespace="invoices"
          onConfirm={cancellation.mutateAsync}
          onClose={closeDialog}
        >
          {t('cancel.message')} {invoice.status === 'paid' && t('cancel.refund')}
        </ConfirmDialog>
      )}
    </>
  );
}
