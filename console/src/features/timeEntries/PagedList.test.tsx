import { screen } from '@testing-library/react';
import { expect, test, vi } from 'vitest';
import { api } from '../../api/client';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { Refusal, stubApi } from '../../testing/stubApi';
import { PagedList } from './PagedList';

/** Shows the first page, and requests the second, which fails once. */
async function failSecondPage() {
  const listEntries = vi
    .fn()
    .mockReturnValueOnce({ items: ['first'], nextCursor: 'page-2' })
    .mockReturnValueOnce(new Refusal(400, { code: 'invalid_request' }))
    .mockReturnValueOnce({ items: ['second'] });
  stubApi({ 'GET /time-entries': listEntries });
  const { user } = renderWithProviders(
    <PagedList
      queryKey={['timeEntries']}
      fetchPage={cursor => api.get('/time-entries', { query: { cursor } })}
      emptyState={null}
    >
      {items => <p>{items.join(', ')}</p>}
    </PagedList>,
  );
  await user.click(await screen.findByRole('button', { name: 'Show more' }));
  return { user, alert: await screen.findByRole('alert') };
}

test('a failed next page names its cause and keeps the loaded rows', async () => {
  const { alert } = await failSecondPage();

  expect(alert.textContent).toBe('The server could not handle this. Please try again.');
  expect(screen.getByText('first')).toBeTruthy();
});

test('a failed next page can be requested again', async () => {
  const { user } = await failSecondPage();

  await user.click(screen.getByRole('button', { name: 'Show more' }));

  await screen.findByText('first, second');
  expect(screen.queryByRole('alert')).toBeNull();
});
