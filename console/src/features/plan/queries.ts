import { queryOptions } from '@tanstack/react-query';
import { api } from '../../api/client';

/** Late and missed follow from the clock, which no live event announces. */
export const statusRefetchIntervalMs = 60_000;

/** The API's limit on the days of one schedule. */
export const maxScheduleDays = 42;

export function getScheduleOptions(from: string, to: string) {
  return queryOptions({
    queryKey: ['plan', 'schedule', from, to],
    queryFn: () => api.get('/schedule', { query: { from, to } }),
    refetchInterval: statusRefetchIntervalMs,
  });
}
