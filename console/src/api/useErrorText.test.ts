import { renderHook } from '@testing-library/react';
import { expect, test } from 'vitest';
import { Refusal, stubApi } from '../testing/stubApi';
import { api } from './client';
import { useErrorText } from './useErrorText';

async function translateRefusal(refusal: Refusal): Promise<string> {
  stubApi({ 'POST /auth/logout': refusal });
  const { getErrorMessage } = renderHook(() => useErrorText()).result.current;
  return getErrorMessage(await api.post('/auth/logout').catch(error => error));
}

test.each([
  [841, 'in 15 minutes'],
  [3600, 'in 60 minutes'],
  [80_000, 'in 23 hours'],
])('a rate limit of %i s says "%s"', async (retryAfterSeconds, expectedText) => {
  const refusal = new Refusal(429, { code: 'rate_limited', details: { retryAfterSeconds } });

  expect(await translateRefusal(refusal)).toContain(expectedText);
});

test('a foreign origin names the setting to check', async () => {
  expect(await translateRefusal(new Refusal(403, { code: 'foreign_origin' }))).toContain(
    'PUBLIC_URL',
  );
});
