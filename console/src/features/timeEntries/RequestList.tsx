import { SimpleGrid } from '@mantine/core';
import { Inbox } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from './PagedList';
import { RequestCard } from './RequestCard';

export function RequestList({ onOpenEntry }: { onOpenEntry: (id: string) => void }) {
  const { t } = useTranslation('timeEntries');
  return (
    <PagedList
      queryKey={['timeEntries', 'requests']}
      fetchPage={cursor => api.get('/correction-requests', { query: { cursor } })}
      emptyState={
        <EmptyState
          icon={Inbox}
          title={t('empty.requests')}
          description={t('empty.requestsHint')}
        />
      }
    >
      {requests => (
        <SimpleGrid cols={{ base: 1, sm: 2, xl: 3 }}>
          {requests.map(request => (
            <RequestCard key={request.id} request={request} onOpenEntry={onOpenEntry} />
          ))}
        </SimpleGrid>
      )}
    </PagedList>
  );
}
