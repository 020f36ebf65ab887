import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { NoticeButton } from '../../components/noticeActions';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { addMonths, getMonth, getMonthRange } from '../../lib/calendar';
import { useUnbilledTime } from './queries';

/** Reminds of last month's time that is on no invoice, such as a late upload from a phone. */
export function LastMonthNotice({ onCreateDrafts }: { onCreateDrafts: (month: string) => void }) {
  const { t } = useTranslation('invoices');
  const { formatMoney, formatMonth } = useFormatter();
  const month = addMonths(getMonth(useToday()), -1);
  const { from, to } = getMonthRange(month);
  const { data: clients = [] } = useUnbilledTime(from, to);
  if (clients.length === 0) return null;

  const totalCents = clients.reduce((sum, client) => sum + client.totalCents, 0);
  const createButton = (
    <NoticeButton onClick={() => onCreateDrafts(month)}>{t('create.submitAll')}</NoticeButton>
  );
  return (
    <Notice tone="paused" mb="md" action={createButton}>
      {t('list.unbilled', { month: formatMonth(month), total: formatMoney(totalCents) })}
    </Notice>
  );
}
