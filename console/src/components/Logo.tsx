import { ThemeIcon } from '@mantine/core';
import { ClockCheck } from 'lucide-react';

export function Logo({ size = 34 }: { size?: number }) {
  return (
    <ThemeIcon size={size} radius={size * 0.3} flex="none">
      <ClockCheck size={size * 0.58} />
    </ThemeIcon>
  );
}
