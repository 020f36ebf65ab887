import { Anchor } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Notice } from '../../components/Notice';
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
        <Anchor
          component={Link}
          to={unreviewedCount > 0 ? '/time-entries?view=review' : '/time-entries'}
          c="inherit"
          fw={700}
        >
          {t('unfinished.action')}
        </Anchor>
      }
    >
      {openCount > 0 && t('unfinished.open', { number: openCount })}{' '}
      {unreviewedCount > 0 && t('unfinished.unreviewed', { number: unreviewedCount })}
    </Notice>
  );
}
