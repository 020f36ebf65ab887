import type { Schemas } from '@klarzeit/common';
import { Moon, PartyPopper, Route, Sun, Timer, type LucideIcon } from 'lucide-react';

/** A summary, a day or an entry. */
type DurationSource = { totals: Schemas['TimesheetTotals']; gapSeconds: number };

type DurationKind = {
  name: 'worked' | 'night' | 'sunday' | 'publicHoliday' | 'gap';
  icon: LucideIcon;
  getSeconds: (source: DurationSource) => number;
};

/** The durations that are reported beside the worked time. */
export const extraDurationKinds: DurationKind[] = [
  { name: 'night', icon: Moon, getSeconds: ({ totals }) => totals.nightSeconds },
  { name: 'sunday', icon: Sun, getSeconds: ({ totals }) => totals.sundaySeconds },
  {
    name: 'publicHoliday',
    icon: PartyPopper,
    getSeconds: ({ totals }) => totals.publicHolidaySeconds,
  },
  { name: 'gap', icon: Route, getSeconds: ({ gapSeconds }) => gapSeconds },
];

export const durationKinds: DurationKind[] = [
  { name: 'worked', icon: Timer, getSeconds: ({ totals }) => totals.workedSeconds },
  ...extraDurationKinds,
];
