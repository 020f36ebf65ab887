import { AppState as NativeAppState, type AppStateStatus } from 'react-native';
import type { AppState } from '../Device';

/** iOS is "inactive" behind a permission dialog, while the app is still visible and running. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background';
}

export const appState: AppState = {
  isForeground: () => isForegroundStatus(NativeAppState.currentState),

  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', status =>
      listener(isForegroundStatus(status)),
    );
    return () => subscription.remove();
  },
};
