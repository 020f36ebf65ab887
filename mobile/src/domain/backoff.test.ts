import { calculateRetryDelayMs, syncBackoff } from './backoff';

test.each([
  [1, 30],
  [2, 60],
  [6, 960],
  [7, 1800],
  [5000, 1800],
])('after %i failures a sync waits %i s', (failureCount, expectedSeconds) => {
  expect(calculateRetryDelayMs(failureCount, syncBackoff)).toBe(expectedSeconds * 1000);
});
