import { Paper, Text } from '@mantine/core';
import type { ReactNode } from 'react';

type FigureProps = { label: string; value: string; detail?: ReactNode; highlighted?: boolean };

/** A labelled duration in a tile. */
export function Figure({ label, value, detail, highlighted }: FigureProps) {
  const secondaryColor = highlighted ? undefined : 'dimmed';
  return (
    <Paper
      role="group"
      aria-label={label}
      p="sm"
      bg={highlighted ? 'var(--kz-done-fill)' : 'var(--kz-background)'}
      c={highlighted ? 'var(--kz-done-text)' : undefined}
    >
      <Text size="xs" fw={600} c={secondaryColor}>
        {label}
      </Text>
      <Text fz={22} fw={700} lh={1.35} className="kz-numeric">
        {value}
      </Text>
      <Text size="xs" c={secondaryColor}>
        {detail}
      </Text>
    </Paper>
  );
}
