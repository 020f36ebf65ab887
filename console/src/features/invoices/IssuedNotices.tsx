import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormatter } from '../../hooks/useFormatter';
import { getInvoicePath } from './links';
import { NoticeLink } from './NoticeLink';
import type { Invoice } from './queries';

export function IssuedNotices({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation('invoices');
  const { isolateLtr } = useFormatter();
  const counterpart = invoice.cancels ?? invoice.cancelledBy;
  return (
    <>
      {counterpart && (
        <Notice
          tone="planned"
          action={<NoticeLink to={getInvoicePath(counterpart.id)}>{t('cancel.view')}</NoticeLink>}
        >
          {t(invoice.cancels ? 'cancel.cancels' : 'cancel.cancelledBy', {
            number: isolateLtr(counterpart.number),
          })}
        </Notice>
      )}
      {invoice.hasChangedEntries && <Notice tone="paused">{t('warnings.changed')}</Notice>}
    </>
  );
}
