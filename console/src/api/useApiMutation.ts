import { useMutation, useQueryClient } from '@tanstack/react-query';
import { invalidateChanges, type ChangeType } from './queryKeys';

/**
 * A mutation that refetches what `change` affects, without waiting for the live event. It does so
 * after a failure too, since a refusal often means that the data on screen is stale.
 */
export function useApiMutation<Result, Variables = void>(
  change: ChangeType,
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => void invalidateChanges(queryClient, [change]),
  });
}
