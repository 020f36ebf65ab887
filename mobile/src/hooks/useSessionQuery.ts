import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Session } from '../services/session';
import { useServices } from './useServices';

/** `data` is undefined while loading. */
export type QueryResult<T> = { data: T | undefined; isError: boolean; refetch(): void };

/** Reads the session's database. `select` runs again when its identity changes. */
export function useSessionQuery<Stored, View = Stored>(
  queryKey: unknown[],
  load: (session: Session) => Promise<Stored>,
  select?: (stored: Stored) => View,
  { keepsPreviousData = false } = {},
): QueryResult<View> {
  const services = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey,
    queryFn() {
      const session = services.getSession();
      if (!session) throw new Error(`query ${queryKey[0]} requires a session`);
      return load(session);
    },
    select,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  return { data, isError, refetch: () => void refetch() };
}
