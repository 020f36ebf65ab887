import { afterEach, beforeEach, expect, test } from 'vitest';
import { signInPhone } from '../api-clients/clients';
import { createFakeApi } from './createFakeApi';
import { serveFakeApi } from './serveFakeApi';

const query = { from: '2027-01-11', to: '2027-01-17' };
let api, server, serverUrl, phone;

beforeEach(async () => {
  api = createFakeApi();
  server = await serveFakeApi(api, 0);
  serverUrl = `http://127.0.0.1:${server.port}`;
  phone = await signInPhone({ serverUrl }, api.code);
});

afterEach(() => server.close());

function postControls(controls) {
  return fetch(`${serverUrl}/controls`, { method: 'POST', body: JSON.stringify(controls) });
}

test('serves the plan to a signed-in phone', async () => {
  api.addAssignment({
    siteName: 'Kita',
    date: query.from,
    plannedStart: '08:00',
    plannedEnd: '10:00',
  });

  expect(await phone.get('/plan', { query })).toMatchObject({ sites: [{ name: 'Kita' }] });
});

test.each([
  [{ failureStatus: 503 }, 503],
  [{ isRevoked: true }, 403],
])('after the controls %j it answers %i', async (controls, status) => {
  await postControls(controls);

  await expect(phone.get('/plan', { query })).rejects.toMatchObject({ status });
});

test('a delay makes a client time out', async () => {
  await postControls({ delayMs: 5000 });

  await expect(phone.get('/plan', { query, config: { timeout: 50 } })).rejects.toThrow('timeout');
});
