import { useQuery } from '@tanstack/react-query';
import { api } from './client';

/** Every employee that is not deleted, inactive ones included. */
export function useEmployees() {
  return useQuery({
    queryKey: ['employees', 'list'],
    queryFn: async () => (await api.get('/employees')).items,
  });
}

export function useSites() {
  return useQuery({
    queryKey: ['sites', 'list'],
    queryFn: async () => (await api.get('/sites')).items,
  });
}

export function useClients() {
  return useQuery({
    queryKey: ['clients', 'list'],
    queryFn: async () => (await api.get('/clients')).items,
  });
}
