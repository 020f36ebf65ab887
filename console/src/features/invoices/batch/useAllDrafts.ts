import { useQuery } from '@tanstack/react-query';
import { api } from '../../../api/client';
import type { InvoiceDetail } from '../queries';

/** Also the number of concurrent review requests. */
const pageSize = 10;

async function fetchAllDrafts(signal: AbortSignal): Promise<InvoiceDetail[]> {
  const drafts: InvoiceDetail[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.get('/invoices', {
      query: { filter: 'draft', limit: pageSize, cursor },
    });
    const details = page.items.map(async invoice => ({
      invoice,
      ...(await api.get('/invoices/{id}/review', { path: { id: invoice.id } })),
    }));
    drafts.push(...(await Promise.all(details)));
    cursor = page.nextCursor;
  } while (cursor && !signal.aborted);
  return drafts;
}

/** A snapshot per mount: live events must not change the amounts that the manager is confirming. */
export function useAllDrafts() {
  return useQuery({
    queryKey: ['invoices', 'allDrafts'],
    queryFn: ({ signal }) => fetchAllDrafts(signal),
    staleTime: 'static',
    gcTime: 0,
  });
}
