import { useCallback, useMemo } from 'react';
import type { ViewContext } from '../domain/assignmentViews';
import { minuteMs, toCompanyDayjs, toLocalDate } from '../domain/companyTime';
import type { Instant } from '../domain/types';
import { useNow } from './useNow';
import { useProfile } from './useSession';

/** Changes once a minute. */
export function useViewContext(): ViewContext {
  const { utcOffsets } = useProfile();
  const now = useNow(minuteMs);
  return useMemo(() => ({ now, utcOffsets }), [now, utcOffsets]);
}

export function useCompanyTime() {
  const { now, utcOffsets } = useViewContext();
  const toDayjs = useCallback(
    (instant: Instant) => toCompanyDayjs(instant, utcOffsets),
    [utcOffsets],
  );
  return { today: toLocalDate(now, utcOffsets), toDayjs };
}
