import { useTranslation } from 'react-i18next';
import { findBlockers } from '../findBlockers';
import type { Invoice, InvoiceDetail } from '../queries';
import { useDraftWarnings } from '../useDraftWarnings';

export type AssessedDraft = {
  invoice: Invoice;
  readiness: 'ready' | 'warning' | 'blocked';
  /** Why the draft is not `ready`. */
  remarks: string[];
};

/** Returns a function that decides whether a draft can be issued without being opened. */
export function useDraftAssessment() {
  const { t } = useTranslation('invoices');
  const listWarnings = useDraftWarnings();

  return function assessDraft(detail: InvoiceDetail): AssessedDraft {
    const { invoice, draftCheck } = detail;
    const { missingDetails, overlaps, isEmpty, isBlocked } = findBlockers(detail);
    const remarks = listWarnings(detail).map(warning => warning.text);
    if (isEmpty) remarks.unshift(t('errors.nothing_to_bill'));
    if (overlaps.length > 0) remarks.unshift(t('blockers.overlap', { number: overlaps.length }));
    if (missingDetails.length > 0) remarks.unshift(t('errors.missing_details'));

    const isOutdated = draftCheck?.currentGrossCents !== undefined;
    if (isBlocked || isOutdated) return { invoice, remarks, readiness: 'blocked' };
    return { invoice, remarks, readiness: remarks.length > 0 ? 'warning' : 'ready' };
  };
}
