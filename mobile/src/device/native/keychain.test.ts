import { NativeModules } from 'react-native';

const nativeKeychain = {
  setGenericPasswordForOptions: jest.fn(),
  getGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};
NativeModules.RNKeychainManager = nativeKeychain;
const { keychain } = jest.requireActual('./keychain');

test('a missing token is null', async () => {
  nativeKeychain.getGenericPasswordForOptions.mockResolvedValue(false);

  expect(await keychain.getToken()).toBeNull();
});

test('the token never leaves this phone', async () => {
  nativeKeychain.setGenericPasswordForOptions.mockResolvedValue({ service: 'service' });

  await keychain.setToken('token');

  const [options, , password] = nativeKeychain.setGenericPasswordForOptions.mock.lastCall;
  expect(password).toBe('token');
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('a token that was not stored is an error', async () => {
  nativeKeychain.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(keychain.setToken('token')).rejects.toThrow('did not store');
});
