import type { Schemas } from '@klarzeit/common';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useApiMutation } from '../../api/useApiMutation';
import { useErrorText } from '../../api/useErrorText';
import { Notice } from '../../components/Notice';
import { NoticeButton, NoticeLink } from '../../components/noticeActions';
import { notifyError, notifySuccess } from '../../components/notifications';
import { MissingIbanNotice } from './MissingIbanNotice';
import type { InvoiceDetail } from './queries';
import { useDraftWarnings, type DraftWarning } from './useDraftWarnings';

export function DraftWarnings({ detail }: { detail: InvoiceDetail }) {
  const { t } = useTranslation('invoices');
  const { getErrorMessage, getFieldErrors } = useErrorText('invoices');
  const listWarnings = useDraftWarnings();
  const refresh = useApiMutation('invoices_changed', (body: Schemas['InvoiceDraftUpdate']) =>
    api.patch('/invoices/{id}', { path: { id: detail.invoice.id }, body }),
  );

  function refreshDraft(update: Schemas['InvoiceDraftUpdate']) {
    refresh.mutate(update, {
      onSuccess: () => notifySuccess(t('draft.updated')),
      onError: error => notifyError(getFieldErrors(error).periodTo ?? getErrorMessage(error)),
    });
  }

  function renderAction(warning: DraftWarning) {
    if ('path' in warning) return <NoticeLink to={warning.path}>{warning.actionLabel}</NoticeLink>;
    return (
      <NoticeButton disabled={refresh.isPending} onClick={() => refreshDraft(warning.update)}>
        {warning.actionLabel}
      </NoticeButton>
    );
  }

  return (
    <>
      {listWarnings(detail).map((warning, index) => (
        <Notice key={index} tone="paused" action={renderAction(warning)}>
          {warning.text}
        </Notice>
      ))}
      {detail.draftCheck?.hasIban === false && <MissingIbanNotice />}
    </>
  );
}
