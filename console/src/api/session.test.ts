import { expect, test } from 'vitest';
import { stubApi } from '../testing/stubApi';
import { createQueryClient } from './queryClient';
import { sessionQuery } from './session';

async function getCachedEmployeesAfterRefetch(nextCompanyId: string) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['session'], { company: { id: 'first' } });
  queryClient.setQueryData(['employees'], ['Ayşe Demir']);
  stubApi({ 'GET /auth/session': { company: { id: nextCompanyId } } });
  await queryClient.fetchQuery({ ...sessionQuery, staleTime: 0 });
  return queryClient.getQueryData(['employees']);
}

test("another company's session clears the cached records", async () => {
  expect(await getCachedEmployeesAfterRefetch('second')).toBeUndefined();
});

test("the same company's session keeps the cached records", async () => {
  expect(await getCachedEmployeesAfterRefetch('first')).toEqual(['Ayşe Demir']);
});
