import { getApiError } from '@klarzeit/common';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { lazy, useEffect, useState } from 'react';
import { Navigate, Outlet, ScrollRestoration, useLocation } from 'react-router';
import { http } from '../api/client';
import { SessionContext, sessionQuery } from '../api/session';
import { useLiveUpdates } from '../api/useLiveUpdates';
import { ErrorState } from '../components/ErrorState';
import { LazyBoundary } from '../components/LazyBoundary';
import { SplashScreen } from './fallbackPages';

const SessionExpiredDialog = lazy(() => import('../features/auth/SessionExpiredDialog'));

function isUnauthorized(error: unknown): boolean {
  return getApiError(error)?.status === 401;
}

/** When the session ends, the page stays mounted under a sign-in dialog, so no input is lost. */
export function RequireSession() {
  const queryClient = useQueryClient();
  const { data: session, error, refetch } = useQuery(sessionQuery);
  const { pathname, search } = useLocation();
  const [isExpired, setIsExpired] = useState(false);
  useLiveUpdates(isExpired ? undefined : session?.company.id);

  useEffect(() => {
    const interceptorId = http.interceptors.response.use(null, responseError => {
      if (isUnauthorized(responseError)) setIsExpired(true);
      throw responseError;
    });
    return () => http.interceptors.response.eject(interceptorId);
  }, []);

  function resumeSession() {
    setIsExpired(false);
    void queryClient.invalidateQueries();
  }

  if (!session) {
    if (isUnauthorized(error)) {
      return <Navigate to="/sign-in" replace state={{ returnPath: pathname + search }} />;
    }
    return error ? <ErrorState error={error} onRetry={() => refetch()} /> : <SplashScreen />;
  }
  return (
    <SessionContext value={session}>
      <ScrollRestoration />
      {/* Another tab can sign in to another company: its pages start from fresh state. */}
      <Outlet key={session.company.id} />
      <LazyBoundary>
        {isExpired && <SessionExpiredDialog onSignedIn={resumeSession} />}
      </LazyBoundary>
    </SessionContext>
  );
}
