import type { Tone } from '@klarzeit/common';
import { AlarmClock, Thermometer, TreePalm, UserRoundSearch, type LucideIcon } from 'lucide-react';
import { statusIcons } from '../../components/StatusChip';
import type { Absence, Assignment } from './schedule';

export const absenceIcons: Record<Absence['kind'], LucideIcon> = {
  sick: Thermometer,
  holiday: TreePalm,
};

/** Returns the colour, icon and translation key of an assignment's state. */
export function getAppearance({ status, needsCover }: Pick<Assignment, 'status' | 'needsCover'>) {
  if (needsCover) {
    return { tone: 'paused' as Tone, icon: UserRoundSearch, labelKey: 'plan:needsCover' } as const;
  }
  if (status === 'late') {
    return { tone: 'missed' as Tone, icon: AlarmClock, labelKey: 'plan:late' } as const;
  }
  return { tone: status, icon: statusIcons[status], labelKey: `common:status.${status}` } as const;
}
