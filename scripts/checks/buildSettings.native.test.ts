import { expect, test } from 'vitest';
import { findSettingError } from '../../mobile/scripts/buildSettings';
import { runCommand } from '../checkout';

const validSettings = {
  API_URL: 'https://zeit.example',
  BUGSNAG_API_KEY: '',
  BUGSNAG_NOTIFY_URL: '',
};

test('a release needs no optional key', () => {
  expect(findSettingError(validSettings, true)).toBeNull();
});

test('a debug build may use cleartext', () => {
  expect(
    findSettingError({ ...validSettings, API_URL: 'http://localhost:8080' }, false),
  ).toBeNull();
});

test.each([
  [{ API_URL: '' }, 'API_URL'],
  [{ API_URL: 'zeit.example' }, 'API_URL'],
  [{ BUGSNAG_API_KEY: 'key' }, 'BUGSNAG_NOTIFY_URL'],
])('%j is refused, naming %s', (settings, expectedName) => {
  expect(findSettingError({ ...validSettings, ...settings }, false)).toContain(expectedName);
});

test("Xcode's Release configuration fails with a cleartext address", async () => {
  const command = ['node', 'scripts/printBuildSettings.js', 'Release'];

  await expect(runCommand('mobile', command, { API_URL: 'http://zeit.example' })).rejects.toThrow(
    'must start with https://',
  );
});
