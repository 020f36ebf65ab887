import type { Tone } from '@klarzeit/common';
import { Check, CircleAlert, Clock, Pause, Play, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './StatusChip.module.css';

export const statusIcons: Record<Tone, LucideIcon> = {
  planned: Clock,
  running: Play,
  paused: Pause,
  done: Check,
  missed: CircleAlert,
};

type StatusChipProps = { tone: Tone; icon?: LucideIcon; children?: ReactNode };

/** Icon, word and colour. Without `icon` and `children` it shows the status named by `tone`. */
export function StatusChip({ tone, icon, children }: StatusChipProps) {
  const { t } = useTranslation();
  const Icon = icon ?? statusIcons[tone];
  return (
    <span
      className={classes.chip}
      style={{ background: `var(--kz-${tone}-fill)`, color: `var(--kz-${tone}-text)` }}
    >
      <Icon size={13} strokeWidth={2.4} />
      <span>{children ?? t(`status.${tone}`)}</span>
    </span>
  );
}
