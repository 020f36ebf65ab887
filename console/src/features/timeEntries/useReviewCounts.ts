import { useQuery } from '@tanstack/react-query';
import { api } from '../../api/client';

export function useReviewCounts() {
  const { data } = useQuery({
    queryKey: ['timeEntries', 'reviewCounts'],
    queryFn: () => api.get('/review-counts'),
  });
  return data ?? { timeEntries: 0, correctionRequests: 0, rejectedOps: 0 };
}
