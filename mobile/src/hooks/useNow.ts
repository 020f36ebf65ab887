import { useCallback, useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../device/Device';
import type { Instant } from '../domain/types';
import { useDevice } from './useServices';

/** Returns the time rounded down to a multiple of `intervalMs`, and re-renders when that changes. */
export function useNow(intervalMs: number): Instant {
  const { clock, appState } = useDevice();

  const subscribe = useCallback(
    (onChange: () => void) => {
      let cancelTimer: Unsubscribe | undefined;
      function tick(): void {
        cancelTimer?.();
        cancelTimer = clock.setTimeout(tick, intervalMs - (clock.now() % intervalMs));
        onChange();
      }
      tick();
      // Timers do not run while the app is suspended.
      const unsubscribe = appState.subscribe(tick);
      return () => {
        cancelTimer?.();
        unsubscribe();
      };
    },
    [clock, appState, intervalMs],
  );

  return useSyncExternalStore(subscribe, () => Math.floor(clock.now() / intervalMs) * intervalMs);
}
