import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { NoticeLink } from '../../components/noticeActions';
import { sumSummaries, type Summary } from './sumSummaries';

/** Names what should be settled before the month goes to payroll. */
export function UnfinishedNotice({ summaries }: { summaries: Summary[] }) {
  const { t } = useTranslation('timesheets');
  const openCount = sumSummaries(summaries, summary => summary.openEntryCount);
  const unreviewedCount = sumSummaries(summaries, summary => summary.unreviewedEntryCount);
  if (openCount + unreviewedCount === 0) return null;
  return (
    <Notice
      tone="paused"
      action={
        <NoticeLink to={unreviewedCount > 0 ? '/time-entries?view=review' : '/time-entries'}>
          {t('unfinished.action')}
        </NoticeLink>
      }
    >
      {openCount > 0 && t('unfinished.open', { number: openCount })}{' '}
      {unreviewedCount > 0 && t('unfinished.unreviewed', { number: unreviewedCount })}
    </Notice>
  );
}
