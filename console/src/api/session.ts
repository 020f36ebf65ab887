import type { Schemas } from '@klarzeit/common';
import { queryOptions } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { api } from './client';

export const sessionQuery = queryOptions({
  queryKey: ['session'],
  queryFn: () => api.get('/auth/session'),
});

export const SessionContext = createContext<Schemas['Session'] | null>(null);

export function useSession(): Schemas['Session'] {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}

export function useCompany(): Schemas['Company'] {
  return useSession().company;
}
