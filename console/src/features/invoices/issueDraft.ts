import { api } from '../../api/client';
import type { Invoice } from './queries';

/** The invoice is issued even if its mail was refused with `mailError`. */
export type IssueResult = { invoice: Invoice; mailError?: unknown };

/** Issues the version of the draft that the manager has seen, and optionally queues its mail. */
export async function issueDraft(
  { id, version }: Invoice,
  shouldSend: boolean,
): Promise<IssueResult> {
  const invoice = await api.post('/invoices/{id}/issue', { path: { id }, query: { version } });
  if (!shouldSend) return { invoice };
  try {
    return { invoice: await api.post('/invoices/{id}/send', { path: { id } }) };
  } catch (mailError) {
    return { invoice, mailError };
  }
}
