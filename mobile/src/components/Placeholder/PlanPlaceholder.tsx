import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../hooks';
import { CloudOff } from '../Icon/icons';
import { useManualSync } from '../Sync/useManualSync';
import { EmptyState } from './EmptyState';
import { LoadError } from './LoadError';
import { Skeleton } from './Skeleton';

type Props = {
  query: { data: unknown; isError: boolean; refetch: () => unknown };
  /** The empty state, shown only once a downloaded plan proves that the list is empty. */
  children?: ReactNode;
};

/** Stands in for a list without items, and says why it has none. */
export function PlanPlaceholder({ query, children }: Props) {
  const { t } = useTranslation();
  const { lastSyncAt, isOffline, hasFailed } = useSyncStatus();
  const { sync } = useManualSync();

  if (query.isError) return <LoadError onRetry={query.refetch} />;
  if (query.data === undefined) return <Skeleton />;
  if (lastSyncAt !== null) return children;
  if (!isOffline && !hasFailed) return <Skeleton />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="paused"
      title={t('sync.noPlanTitle')}
      message={t('sync.noPlanMessage')}
      action={{ label: t('common.retry'), onPress: sync }}
    />
  );
}
