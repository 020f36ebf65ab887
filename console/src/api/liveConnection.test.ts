import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { coalescingDelayMs, connectLiveEvents } from './liveConnection';

let sockets: FakeWebSocket[];

class FakeWebSocket {
  onopen?: () => void;
  onmessage?: (message: { data: string }) => void;
  onclose?: () => void;

  constructor() {
    sockets.push(this);
  }

  close() {
    this.onclose?.();
  }
}

function connectWithSpies() {
  const handlers = { onChanges: vi.fn(), onReconnect: vi.fn(), onRetryFailure: vi.fn() };
  const disconnect = connectLiveEvents(handlers);
  sockets[0].onopen();
  return { ...handlers, disconnect };
}

beforeEach(() => {
  sockets = [];
  vi.useFakeTimers();
  vi.stubGlobal('WebSocket', FakeWebSocket);
});

afterEach(() => vi.unstubAllGlobals());

test('reports a burst of events once, without duplicates', () => {
  const { onChanges } = connectWithSpies();

  for (const type of ['plan_changed', 'sites_changed', 'plan_changed']) {
    sockets[0].onmessage({ data: JSON.stringify({ type }) });
  }
  vi.advanceTimersByTime(coalescingDelayMs);

  expect(onChanges.mock.calls).toEqual([[['plan_changed', 'sites_changed']]]);
});

test('reopens a closed socket and reports the reconnect', () => {
  const { onReconnect } = connectWithSpies();
  expect(onReconnect).not.toHaveBeenCalled();

  sockets[0].close();
  vi.runOnlyPendingTimers();
  sockets[1].onopen();

  expect(onReconnect).toHaveBeenCalledOnce();
});

test('stays closed after disconnecting', () => {
  connectWithSpies().disconnect();

  vi.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});

test('reports a failed retry, but not the first close', () => {
  const { onRetryFailure } = connectWithSpies();

  sockets[0].close();
  vi.runOnlyPendingTimers();
  sockets[1].close();

  expect(onRetryFailure).toHaveBeenCalledOnce();
});
