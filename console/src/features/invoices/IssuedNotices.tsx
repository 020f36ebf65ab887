import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { NoticeLink } from '../../components/noticeActions';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { countDaysBetween } from '../../lib/calendar';
import { getInvoicePath } from './links';
import type { Invoice } from './queries';
import { UnbilledNotice } from './UnbilledNotice';

export function IssuedNotices({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation('invoices');
  const { formatDate, isolateLtr } = useFormatter();
  const today = useToday();
  const { overdue, dueDate } = invoice;
  const counterpart = invoice.cancels ?? invoice.cancelledBy;
  return (
    <>
      {overdue && dueDate && (
        <Notice tone="paused">
          {t('warnings.overdue', {
            date: formatDate(dueDate),
            number: countDaysBetween(dueDate, today),
          })}
        </Notice>
      )}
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
      <UnbilledNotice invoice={invoice} />
    </>
  );
}
