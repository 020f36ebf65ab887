import { act, screen } from '@testing-library/react';
import { beforeEach, expect, test, vi } from 'vitest';
import { useSites } from '../api/lists';
import { probeIntervalMs } from '../api/serverStatus';
import { renderWithProviders, testSession } from '../testing/renderWithProviders';
import { Refusal, stubApi } from '../testing/stubApi';
import { ConnectionNotice } from './ConnectionNotice';

const noticeText = /The server is not responding/;
const healthyReplies = { 'GET /auth/session': testSession, 'GET /sites': { items: [] } };

function TestPage() {
  const { status, refetch } = useSites();
  return (
    <>
      <ConnectionNotice />
      <button onClick={() => refetch()}>{status}</button>
    </>
  );
}

function advanceTime(durationMs) {
  return act(() => vi.advanceTimersByTimeAsync(durationMs));
}

/** Loads the page from a healthy server, then refetches its data against `replies`. */
async function refetchWithReplies(replies) {
  stubApi(healthyReplies);
  renderWithProviders(<TestPage />);
  await advanceTime(100);
  stubApi(replies);
  screen.getByRole('button').click();
  await advanceTime(probeIntervalMs);
}

beforeEach(() => void vi.useFakeTimers());

test('appears when the browser is online and the server is down', async () => {
  await refetchWithReplies({});

  expect(screen.queryByText(noticeText)).not.toBeNull();
});

test('disappears when the server recovers, and the failed query is refetched', async () => {
  await refetchWithReplies({});

  stubApi(healthyReplies);
  await advanceTime(probeIntervalMs);
  await advanceTime(100);

  expect(screen.queryByText(noticeText)).toBeNull();
  expect(screen.getByRole('button').textContent).toBe('success');
});

test('stays hidden when only one endpoint fails', async () => {
  await refetchWithReplies({
    ...healthyReplies,
    'GET /sites': new Refusal(500, { code: 'internal' }),
  });

  expect(screen.queryByText(noticeText)).toBeNull();
});
