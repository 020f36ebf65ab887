import { useMemo } from 'react';
import { minuteMs, secondMs } from '../domain/companyTime';
import { getTimerStatus } from '../domain/timerState';
import type { TimeEntry } from '../domain/types';
import { calculateWorkedSeconds } from '../domain/workedTime';
import type { Services } from '../services/services';
import type { Session } from '../services/session';
import type { TimerResult } from '../services/timerService';
import { setTimerBusy } from '../store/timerSlice';
import { useNow } from './useNow';
import { useAppSelector, useDevice, useServices } from './useServices';

/** Pause appears where Start was, so a second tap within this time is ignored. */
const doubleTapIntervalMs = 600;

async function runTimerAction(
  { device, store, getSession }: Services,
  action: (session: Session) => Promise<TimerResult>,
): Promise<TimerResult> {
  const session = getSession();
  if (!session || store.getState().timer.isBusy) return { status: 'ignored' };
  store.dispatch(setTimerBusy(true));
  const result = await action(session);
  const clearBusy = () => store.dispatch(setTimerBusy(false));
  if (result.status === 'ok') {
    device.clock.setTimeout(clearBusy, doubleTapIntervalMs);
    device.vibrate();
  } else {
    clearBusy();
  }
  return result;
}

export function useTimerActions() {
  const services = useServices();
  const isBusy = useAppSelector(state => state.timer.isBusy);
  const actions = useMemo(
    () => ({
      start: (assignmentId: string) =>
        runTimerAction(services, session => session.startTimeEntry(assignmentId)),
      pause: (timeEntryId: string) =>
        runTimerAction(services, session => session.pauseTimeEntry(timeEntryId)),
      resume: (timeEntryId: string) =>
        runTimerAction(services, session => session.resumeTimeEntry(timeEntryId)),
      stop: (timeEntryId: string, note = '') =>
        runTimerAction(services, session => session.stopTimeEntry(timeEntryId, note)),
    }),
    [services],
  );
  return { ...actions, isBusy };
}

/** Re-renders its component each second while `entry` is running. */
export function useWorkedSeconds(entry: TimeEntry): number {
  const { clock } = useDevice();
  useNow(getTimerStatus(entry) === 'running' ? secondMs : minuteMs);
  return calculateWorkedSeconds(entry, clock.now());
}

/** Returns whether a fix of `entry` is still waiting for its position. */
export function useIsLocating(entry: TimeEntry | null): boolean {
  return useAppSelector(
    state => entry?.gpsFixes.some(fix => state.timer.locatingFixIds.includes(fix.id)) ?? false,
  );
}
