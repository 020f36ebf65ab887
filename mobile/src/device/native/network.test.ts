import { NativeModules } from 'react-native';

const nativeNetInfo = {
  configure: jest.fn(),
  getCurrentState: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNCNetInfo = nativeNetInfo;
const { createNetwork } = jest.requireActual('./network');

function getFirstState(isConnected) {
  nativeNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected });
  return new Promise(resolve => createNetwork('https://zeit.example').subscribe(resolve));
}

test.each(['https://zeit.example', 'https://zeit.example/'])('the API of %s is under /api', url => {
  nativeNetInfo.getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });

  expect(createNetwork(url).apiBaseUrl).toBe('https://zeit.example/api');
});

test('a missing address is named', () => {
  expect(() => createNetwork(undefined)).toThrow('API_URL');
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as isOnline %s', async (isConnected, expectedIsOnline) => {
  expect(await getFirstState(isConnected)).toBe(expectedIsOnline);
});

test('NetInfo probes no address', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });

  await getFirstState(true);

  expect(fetch).not.toHaveBeenCalled();
});
