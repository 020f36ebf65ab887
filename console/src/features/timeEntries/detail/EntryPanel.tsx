import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { Dialog } from '../../../components/Dialog';
import { QueryState } from '../../../components/QueryState';
import { EntryActions } from './EntryActions';
import { EntryDetails } from './EntryDetails';

export function EntryPanel({ id, onClose }: { id: string; onClose: () => void }) {
  const { t } = useTranslation('timeEntries');
  const query = useQuery({
    queryKey: ['timeEntries', 'detail', id],
    queryFn: () => api.get('/time-entries/{id}', { path: { id } }),
  });
  const title = query.data?.employeeName ?? t('recordTypes.time_entries');
  return (
    <Dialog title={<bdi>{title}</bdi>} layout="panel" size={620} onClose={onClose}>
      <QueryState query={query}>
        {entry => (
          <>
            <EntryDetails entry={entry} />
            <EntryActions entry={entry} />
          </>
        )}
      </QueryState>
    </Dialog>
  );
}
