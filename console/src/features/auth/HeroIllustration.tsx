import { Center, Paper, RingProgress, Stack, Text } from '@mantine/core';
import { StatusChip } from '../../components/StatusChip';

/** The phone app's ring timer. */
export function HeroIllustration() {
  return (
    <Paper aria-hidden radius={28} p={32} shadow="sm">
      <RingProgress
        size={260}
        thickness={14}
        roundCaps
        rootColor="var(--kz-border)"
        sections={[{ value: 60, color: 'var(--kz-accent)' }]}
        label={
          <Center>
            <Stack align="center" gap={4}>
              <StatusChip tone="running" />
              <Text className="kz-numeric" c="var(--kz-text)" fz={34} fw={700}>
                01:12:08
              </Text>
            </Stack>
          </Center>
        }
      />
    </Paper>
  );
}
