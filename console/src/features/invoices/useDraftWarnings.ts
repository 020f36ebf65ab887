import type { Schemas } from '@klarzeit/common';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { getTimeEntryPath } from '../timeEntries/paths';
import type { InvoiceDetail } from './queries';

/** A warning is settled on the page at `path`, or by rebuilding the draft with `update`. */
export type DraftWarning = { text: string; actionLabel: string } & (
  { path: string } | { update: Schemas['InvoiceDraftUpdate'] }
);

/** Returns a function that lists what the manager should know before issuing a draft. */
export function useDraftWarnings() {
  const { t } = useTranslation(['invoices', 'common']);
  const { formatDate, formatMoney } = useFormatter();

  return function listWarnings({ invoice, entries, draftCheck }: InvoiceDetail): DraftWarning[] {
    if (!draftCheck) return [];
    const { currentGrossCents, openEntryIds, pendingRequestCount, oldestEntryDate } = draftCheck;
    const flagged = entries.filter(entry => entry.needsReview && !entry.hasUnreviewedOverlap);
    const warnings: DraftWarning[] = [];

    if (currentGrossCents !== undefined) {
      const text = t('warnings.outdated', { total: formatMoney(currentGrossCents) });
      warnings.push({ text, actionLabel: t('draft.update'), update: {} });
    }
    if (openEntryIds[0]) {
      warnings.push({
        text: t('warnings.open', { number: openEntryIds.length }),
        actionLabel: t('warnings.review'),
        path: getTimeEntryPath(openEntryIds[0]),
      });
    }
    if (flagged[0]) {
      warnings.push({
        text: t('warnings.flagged', { number: flagged.length }),
        actionLabel: t('warnings.review'),
        path: getTimeEntryPath(flagged[0].id),
      });
    }
    if (pendingRequestCount > 0) {
      warnings.push({
        text: t('warnings.requests', { number: pendingRequestCount }),
        actionLabel: t('warnings.review'),
        path: '/time-entries?view=requests',
      });
    }
    if (oldestEntryDate) {
      const number = draftCheck.olderEntryCount;
      warnings.push({
        text: t('warnings.older', { number, date: formatDate(oldestEntryDate) }),
        actionLabel: t('warnings.include'),
        update: { periodFrom: oldestEntryDate },
      });
    }
    for (const line of invoice.lines.filter(({ rateCents }) => rateCents === 0)) {
      warnings.push({
        text: t('warnings.noRate', { site: line.siteName }),
        actionLabel: t('common:actions.edit'),
        path: `/sites?edit=${line.siteId}`,
      });
    }
    return warnings;
  };
}
