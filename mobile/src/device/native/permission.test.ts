import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { createPermission } from './permission';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

test.each([
  [{ fine: 'denied', coarse: 'granted' }, 'granted'],
  [{ fine: 'denied', coarse: 'denied' }, 'undetermined'],
  [{ fine: 'blocked', coarse: 'blocked' }, 'denied'],
  [{ fine: 'unavailable', coarse: 'unavailable' }, 'denied'],
])('the check result %j is %s', async (results, expectedStatus) => {
  checkMultiple.mockResolvedValue(results);

  expect(await createPermission(['fine', 'coarse']).getPermission()).toBe(expectedStatus);
});

test('a refused request is remembered, although an Android check cannot show it', async () => {
  const permission = createPermission(['camera']);
  requestMultiple.mockResolvedValue({ camera: 'blocked' });
  checkMultiple.mockResolvedValue({ camera: 'denied' });

  expect(await permission.requestPermission()).toBe('denied');
  expect(await permission.getPermission()).toBe('denied');
});

test('a grant in the system settings overrides an earlier refusal', async () => {
  const permission = createPermission(['camera']);
  requestMultiple.mockResolvedValue({ camera: 'blocked' });
  await permission.requestPermission();
  checkMultiple.mockResolvedValue({ camera: 'granted' });

  expect(await permission.getPermission()).toBe('granted');
});
