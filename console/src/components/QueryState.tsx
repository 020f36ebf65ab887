import type { ReactNode } from 'react';
import type { Namespace } from '../i18n/namespaces';
import { ErrorState } from './ErrorState';
import { LoadingSkeleton } from './LoadingSkeleton';

type QueryStateProps<Data> = {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  namespace?: Namespace;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, which outlives a failed refetch, or else its error or a skeleton. */
export function QueryState<Data>({ query, namespace, skeleton, children }: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) {
    return <ErrorState error={query.error} namespace={namespace} onRetry={() => query.refetch()} />;
  }
  return skeleton ?? <LoadingSkeleton />;
}
