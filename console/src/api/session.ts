import type { Schemas } from '@klarzeit/common';
import { queryOptions } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { api } from './client';

export const sessionQuery = queryOptions({
  queryKey: ['session'],
  async queryFn({ client, queryKey }) {
    const session = await api.get('/auth/session');
    const previousSession = client.getQueryData<Schemas['Session']>(queryKey);
    // Tabs share the cookie, so another tab can have signed in to another company.
    if (previousSession && previousSession.company.id !== session.company.id) {
      client.removeQueries({ predicate: query => query.queryKey[0] !== 'session' });
    }
    return session;
  },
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
