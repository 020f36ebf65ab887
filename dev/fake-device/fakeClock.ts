import type { Clock } from '../../mobile/src/device/Device';
import { systemClock } from '../../mobile/src/device/systemClock';
import type { FakeStateStore } from './fakeState';

export type FakeClock = {
  clock: Clock;
  /** Lets `durationMs` pass: the clock moves, and the timers that are due by then run. */
  advanceTime(durationMs: number): void;
};

type Timer = { dueAtMs: number; callback(): void };

/** Follows real time, with the state's offset. */
export function createRunningClock(store: FakeStateStore): FakeClock {
  return {
    clock: { ...systemClock, now: () => Date.now() + store.getState().clockOffsetMs },
    advanceTime: durationMs =>
      store.update({ clockOffsetMs: store.getState().clockOffsetMs + durationMs }),
  };
}

/** Moves only through `advanceTime` and the state's offset, which runs no timer. */
export function createFrozenClock(store: FakeStateStore, startTime: number): FakeClock {
  const timers = new Set<Timer>();
  let elapsedMs = 0;
  return {
    clock: {
      ...systemClock,
      now: () => startTime + elapsedMs + store.getState().clockOffsetMs,
      setTimeout(callback, delayMs) {
        const timer = { dueAtMs: elapsedMs + delayMs, callback };
        timers.add(timer);
        return () => void timers.delete(timer);
      },
    },
    advanceTime(durationMs) {
      elapsedMs += durationMs;
      const dueTimers = [...timers].filter(timer => timer.dueAtMs <= elapsedMs);
      for (const timer of dueTimers.sort((a, b) => a.dueAtMs - b.dueAtMs)) {
        if (timers.delete(timer)) timer.callback();
      }
    },
  };
}
