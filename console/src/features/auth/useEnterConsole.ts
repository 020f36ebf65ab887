import type { Schemas } from '@klarzeit/common';
import { useQueryClient } from '@tanstack/react-query';
import { useLocation, useNavigate } from 'react-router';
import { sessionQuery } from '../../api/session';

/** Returns a function that stores a new session and opens the page that asked for it. */
export function useEnterConsole() {
  const queryClient = useQueryClient();
  const navigate = useNavigate();
  const locationState = useLocation().state as { returnPath?: string } | null;
  return async (session: Schemas['Session']) => {
    queryClient.removeQueries();
    queryClient.setQueryData(sessionQuery.queryKey, session);
    await navigate(locationState?.returnPath ?? '/', { replace: true });
  };
}
