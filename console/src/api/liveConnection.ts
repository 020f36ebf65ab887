import type { Schemas } from '@klarzeit/common';
import type { ChangeType } from './queryKeys';

export const coalescingDelayMs = 200;
const initialRetryDelayMs = 1_000;
const maxRetryDelayMs = 15_000;

type LiveHandlers = {
  /** Receives the distinct changes of the last `coalescingDelayMs`. */
  onChanges: (changes: ChangeType[]) => void;
  /** Called when the socket opens after an interruption, during which events were lost. */
  onReconnect: () => void;
  /** Called each time an attempt to reopen the socket fails. */
  onRetryFailure: () => void;
};

/** Keeps a WebSocket to /api/live open until the returned function is called. */
export function connectLiveEvents(handlers: LiveHandlers): () => void {
  const { onChanges, onReconnect, onRetryFailure } = handlers;
  const pendingChanges = new Set<ChangeType>();
  let socket: WebSocket;
  let failureCount = 0;
  let flushTimer: number | undefined;
  let retryTimer: number | undefined;

  function flushChanges() {
    onChanges([...pendingChanges]);
    pendingChanges.clear();
  }

  function openSocket() {
    socket = new WebSocket(`${location.origin.replace(/^http/, 'ws')}/api/live`);
    socket.onopen = () => {
      if (failureCount > 0) onReconnect();
      failureCount = 0;
    };
    socket.onmessage = (message: MessageEvent<string>) => {
      if (pendingChanges.size === 0) {
        flushTimer = window.setTimeout(flushChanges, coalescingDelayMs);
      }
      pendingChanges.add((JSON.parse(message.data) as Schemas['LiveEvent']).type);
    };
    socket.onclose = () => {
      if (failureCount > 0) onRetryFailure();
      const retryDelayMs = Math.min(initialRetryDelayMs * 2 ** failureCount, maxRetryDelayMs);
      failureCount += 1;
      retryTimer = window.setTimeout(openSocket, retryDelayMs);
    };
  }

  openSocket();
  return () => {
    window.clearTimeout(flushTimer);
    window.clearTimeout(retryTimer);
    socket.onclose = null;
    socket.close();
  };
}
