import { addDays, getMonthStart } from '../api-clients/companyTime';
import type { SeedContext } from './context';

/** What happens to the previous month's drafts, in the order of their clients' names. */
const outcomes = ['paid', 'cancelled', 'sent', 'paid', 'issued', 'sent', 'paid'] as const;

export async function seedInvoices({ api, historyStart, today }: SeedContext): Promise<void> {
  if ((await api.get('/invoices')).items.length > 0) return;
  const body = { periodFrom: historyStart, periodTo: addDays(getMonthStart(today), -1) };
  const drafts = (await api.post('/invoice-drafts', { body })).items;

  for (const [index, { id }] of drafts.slice(0, outcomes.length).entries()) {
    const path = { id };
    const outcome = outcomes[index];
    await api.post('/invoices/{id}/issue', { path });
    if (outcome === 'sent') await api.post('/invoices/{id}/send', { path });
    if (outcome === 'paid')
      await api.put('/invoices/{id}/payment', { path, body: { paidOn: today } });
    if (outcome === 'cancelled') await api.post('/invoices/{id}/cancel', { path });
  }
}
