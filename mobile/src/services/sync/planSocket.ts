import type { Device, Unsubscribe } from '../../device/Device';
import { calculateRetryDelayMs, socketBackoff } from '../../domain/backoff';

/**
 * Keeps a WebSocket open, and calls `onPlanStale` whenever the plan may have changed: on an event,
 * on opening, since events are not replayed, and on closing, since revocation closes the socket.
 */
export function subscribeToPlanChanges(
  { network, clock }: Device,
  token: string,
  onPlanStale: () => void,
): Unsubscribe {
  const url = `${network.apiBaseUrl.replace(/^http/, 'ws')}/plan/live`;
  let failureCount = 0;
  let cancel: Unsubscribe;

  function connect(): void {
    let openedAt: number | null = null;
    cancel = network.openSocket(url, ['bearer', token], {
      onOpen() {
        openedAt = clock.now();
        onPlanStale();
      },
      onMessage: onPlanStale,
      onClose() {
        // A proxy that drops each socket at once must not cause a tight loop.
        const wasStable = openedAt !== null && clock.now() - openedAt > socketBackoff.maxDelayMs;
        failureCount = wasStable ? 1 : failureCount + 1;
        cancel = clock.setTimeout(connect, calculateRetryDelayMs(failureCount, socketBackoff));
        if (openedAt !== null) onPlanStale();
      },
    });
  }

  connect();
  return () => cancel();
}
