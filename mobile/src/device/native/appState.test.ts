import { AppState } from 'react-native';
import { appState } from './appState';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('the status %s is reported as isForeground %s', (status, expectedIsForeground) => {
  const listener = jest.fn();
  appState.subscribe(listener);

  AppState.addEventListener.mock.lastCall[1](status);

  expect(listener).toHaveBeenCalledWith(expectedIsForeground);
});
