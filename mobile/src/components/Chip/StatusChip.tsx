import { formatDuration, type Tone } from '@klarzeit/common';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import type { AssignmentStatus } from '../../hooks';
import { Check, CircleAlert, Clock, Pause, Play, Thermometer, TreePalm } from '../Icon/icons';
import { Chip } from './Chip';

export const statusAppearances: Record<AssignmentStatus, { icon: LucideIcon; tone: Tone }> = {
  planned: { icon: Clock, tone: 'planned' },
  running: { icon: Play, tone: 'running' },
  paused: { icon: Pause, tone: 'paused' },
  done: { icon: Check, tone: 'done' },
  missed: { icon: CircleAlert, tone: 'missed' },
  sick: { icon: Thermometer, tone: 'planned' },
  holiday: { icon: TreePalm, tone: 'planned' },
};

type Props = { status: AssignmentStatus; workedSeconds?: number; maxFontSizeMultiplier?: number };

export function StatusChip({ status, workedSeconds, ...chipProps }: Props) {
  const { t } = useTranslation();
  const statusName = t(`status.${status}`);
  const label =
    status === 'done' && workedSeconds !== undefined
      ? `${statusName} · ${formatDuration(workedSeconds)}`
      : statusName;
  return <Chip {...statusAppearances[status]} label={label} {...chipProps} />;
}
