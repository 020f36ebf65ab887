import { formatDuration, type Tone } from '@klarzeit/common';
import { useTranslation } from 'react-i18next';
import { Check, CircleAlert, Clock, Pause, Play } from '../Icon/icons';
import { Chip } from './Chip';

export const statusIcons = {
  planned: Clock,
  running: Play,
  paused: Pause,
  done: Check,
  missed: CircleAlert,
};

type Props = { status: Tone; workedSeconds?: number; maxFontSizeMultiplier?: number };

export function StatusChip({ status, workedSeconds, ...chipProps }: Props) {
  const { t } = useTranslation();
  const statusName = t(`status.${status}`);
  const label =
    status === 'done' && workedSeconds !== undefined
      ? `${statusName} · ${formatDuration(workedSeconds)}`
      : statusName;
  return <Chip icon={statusIcons[status]} label={label} tone={status} {...chipProps} />;
}
