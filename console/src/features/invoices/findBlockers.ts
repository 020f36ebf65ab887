import type { InvoiceDetail } from './queries';

/** Returns what the server would refuse to issue the draft for. */
export function findBlockers({ invoice, entries, draftCheck }: InvoiceDetail) {
  const missingDetails = draftCheck?.missingDetails ?? [];
  const overlaps = entries.filter(entry => entry.hasUnreviewedOverlap);
  const isEmpty = invoice.lines.length === 0 && draftCheck?.currentGrossCents === undefined;
  const isBlocked = missingDetails.length > 0 || overlaps.length > 0 || isEmpty;
  return { missingDetails, overlaps, isEmpty, isBlocked };
}
