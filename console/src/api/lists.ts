import { useQuery } from '@tanstack/react-query';
import { api } from './client';

export type ListOptions = { includeDeleted?: boolean };

/** Inactive employees are included. */
export function useEmployees({ includeDeleted = false }: ListOptions = {}) {
  return useQuery({
    queryKey: ['employees', 'list', includeDeleted],
    queryFn: async () => (await api.get('/employees', { query: { includeDeleted } })).items,
  });
}

export function useSites({ includeDeleted = false }: ListOptions = {}) {
  return useQuery({
    queryKey: ['sites', 'list', includeDeleted],
    queryFn: async () => (await api.get('/sites', { query: { includeDeleted } })).items,
  });
}

export function useClients({ includeDeleted = false }: ListOptions = {}) {
  return useQuery({
    queryKey: ['clients', 'list', includeDeleted],
    queryFn: async () => (await api.get('/clients', { query: { includeDeleted } })).items,
  });
}
