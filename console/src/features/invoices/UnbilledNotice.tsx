import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { api } from '../../api/client';
import { useApiMutation } from '../../api/useApiMutation';
import { useErrorText } from '../../api/useErrorText';
import { Notice } from '../../components/Notice';
import { NoticeButton } from '../../components/noticeActions';
import { notifyError } from '../../components/notifications';
import { useFormatter } from '../../hooks/useFormatter';
import { getInvoicePath } from './links';
import { useUnbilledTime, type Invoice } from './queries';
import { useInvoiceText } from './useInvoiceText';

/** The client's time in the invoice's period that arrived late or that a cancellation released. */
export function UnbilledNotice({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation('invoices');
  const { formatMoney } = useFormatter();
  const { formatHours } = useInvoiceText();
  const { getErrorMessage } = useErrorText('invoices');
  const navigate = useNavigate();
  const { clientId, periodFrom, periodTo } = invoice;
  const { data: clients } = useUnbilledTime(periodFrom, periodTo);
  const creation = useApiMutation('invoices_changed', async () => {
    const draft = await api.post('/invoices', { body: { clientId, periodFrom, periodTo } });
    await navigate(getInvoicePath(draft.id));
  });
  const unbilled = clients?.find(client => client.clientId === clientId);
  if (!unbilled) return null;

  const createButton = (
    <NoticeButton
      disabled={creation.isPending}
      onClick={() =>
        creation.mutate(undefined, { onError: error => notifyError(getErrorMessage(error)) })
      }
    >
      {t('create.submit')}
    </NoticeButton>
  );
  return (
    <Notice tone="paused" action={createButton}>
      {t('warnings.unbilled', {
        hours: formatHours(unbilled.hours),
        total: formatMoney(unbilled.totalCents),
      })}
    </Notice>
  );
}
