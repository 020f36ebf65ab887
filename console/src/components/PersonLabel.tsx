import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { PersonAvatar } from './PersonAvatar';

/** An avatar beside a name and an optional second line. */
export function PersonLabel({ name, detail }: { name: string; detail?: ReactNode }) {
  return (
    <Group gap={10} wrap="nowrap" miw={0}>
      <PersonAvatar name={name} />
      <div style={{ minWidth: 0, overflowWrap: 'anywhere' }}>
        <Text fw={600} lh={1.3}>
          <bdi>{name}</bdi>
        </Text>
        {detail && (
          <Text component="div" size="xs" c="dimmed" fw={400}>
            {detail}
          </Text>
        )}
      </div>
    </Group>
  );
}
