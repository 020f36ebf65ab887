import type { Tone } from '@klarzeit/common';
import { Alert, Group, type MantineStyleProps } from '@mantine/core';
import { Check, CircleAlert, Info, TriangleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { toneColors } from '../theme/theme';

const toneIcons: Record<Tone, LucideIcon> = {
  planned: Info,
  running: Info,
  paused: TriangleAlert,
  done: Check,
  missed: CircleAlert,
};

type NoticeProps = MantineStyleProps & {
  tone: Tone;
  icon?: LucideIcon;
  action?: ReactNode;
  children: ReactNode;
};

/** A banner: `paused` for a warning, `missed` for an error, `planned` for information. */
export function Notice({ tone, icon, action, children, ...styleProps }: NoticeProps) {
  const Icon = icon ?? toneIcons[tone];
  return (
    <Alert
      color={toneColors[tone]}
      icon={<Icon />}
      role={tone === 'missed' ? 'alert' : 'status'}
      {...styleProps}
    >
      <Group justify="space-between" gap="xs">
        <div style={{ flex: '1 1 200px', minWidth: 0 }}>{children}</div>
        {action}
      </Group>
    </Alert>
  );
}
