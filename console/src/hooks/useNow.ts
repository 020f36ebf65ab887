import { useInterval } from '@mantine/hooks';
import { useState } from 'react';
import { useCompany } from '../api/session';
import { getLocalDate } from '../lib/calendar';

const defaultIntervalMs = 30_000;

/** Returns the time in epoch milliseconds, and re-renders every `intervalMs`. */
export function useNow(intervalMs = defaultIntervalMs): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useInterval(() => setNowMs(Date.now()), intervalMs, { autoInvoke: true });
  return nowMs;
}

/** Returns the company-local date, and re-renders when it changes. */
export function useToday(): string {
  const { timeZone } = useCompany();
  const getToday = () => getLocalDate(Date.now(), timeZone);
  const [today, setToday] = useState(getToday);
  useInterval(() => setToday(getToday()), defaultIntervalMs, { autoInvoke: true });
  return today;
}
