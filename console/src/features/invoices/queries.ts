import type { Schemas } from '@klarzeit/common';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '../../api/client';
import { useClients } from '../../api/lists';

export type Invoice = Schemas['Invoice'];
export type InvoiceEntry = Schemas['InvoiceEntry'];
export type InvoiceDetail = Schemas['InvoiceReview'] & { invoice: Invoice };

/** The server sends no live event when a mail goes out. */
const pendingMailPollIntervalMs = 3_000;

function hasPendingMail(invoice?: Invoice): boolean {
  return invoice?.mail?.status === 'pending';
}

export function useInvoiceList(filter: Schemas['InvoiceFilter'] | undefined, search: string) {
  return useInfiniteQuery({
    queryKey: ['invoices', 'list', filter, search],
    queryFn: ({ pageParam }) =>
      api.get('/invoices', { query: { filter, search: search || undefined, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      state.data?.pages.some(page => page.items.some(hasPendingMail)) && pendingMailPollIntervalMs,
  });
}

export function useInvoiceDetail(id: string) {
  return useQuery({
    queryKey: ['invoices', 'detail', id],
    async queryFn(): Promise<InvoiceDetail> {
      const [invoice, review] = await Promise.all([
        api.get('/invoices/{id}', { path: { id } }),
        api.get('/invoices/{id}/review', { path: { id } }),
      ]);
      return { invoice, ...review };
    },
    refetchInterval: ({ state }) =>
      hasPendingMail(state.data?.invoice) && pendingMailPollIntervalMs,
  });
}

export function useFirstDraft() {
  return useQuery({
    queryKey: ['invoices', 'firstDraft'],
    queryFn: () => api.get('/invoices', { query: { filter: 'draft', limit: 1 } }),
  });
}

export function useUnbilledTime(from: string, to: string, enabled = true) {
  return useQuery({
    queryKey: ['invoices', 'unbilled', from, to],
    queryFn: async () => (await api.get('/unbilled-time', { query: { from, to } })).items,
    enabled,
  });
}

export function useClientEmail(clientId: string): string | undefined {
  return useClients({ includeDeleted: true }).data?.find(client => client.id === clientId)?.email;
}
