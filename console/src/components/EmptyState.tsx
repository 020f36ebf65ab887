import type { Tone } from '@klarzeit/common';
import { Group, Stack, Text, ThemeIcon } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { toneColors } from '../theme/theme';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  description?: ReactNode;
  action?: ReactNode;
  tone?: Tone;
};

export function EmptyState(props: EmptyStateProps) {
  const { icon: Icon, title, description, action, tone = 'done' } = props;
  return (
    <Stack align="center" gap={6} py={56} px="md" maw={480} mx="auto" ta="center">
      <ThemeIcon variant="light" color={toneColors[tone]} size={56} radius="lg" mb={10}>
        <Icon size={26} />
      </ThemeIcon>
      <Text size="lg" fw={700} lh={1.3}>
        {title}
      </Text>
      {description && (
        <Text c="dimmed" style={{ textWrap: 'balance' }}>
          {description}
        </Text>
      )}
      {action && (
        <Group justify="center" gap={8} mt="sm">
          {action}
        </Group>
      )}
    </Stack>
  );
}
