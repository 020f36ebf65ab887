import { minuteMs, secondMs } from './companyTime';

export type Backoff = { initialDelayMs: number; maxDelayMs: number };

export const syncBackoff: Backoff = { initialDelayMs: 30 * secondMs, maxDelayMs: 30 * minuteMs };
export const socketBackoff: Backoff = { initialDelayMs: secondMs, maxDelayMs: minuteMs };

/** Returns the delay after `failureCount` consecutive failures; it doubles with each. */
export function calculateRetryDelayMs(failureCount: number, backoff: Backoff): number {
  return Math.min(backoff.initialDelayMs * 2 ** (failureCount - 1), backoff.maxDelayMs);
}
