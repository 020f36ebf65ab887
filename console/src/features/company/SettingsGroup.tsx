import { Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './CompanyPage.module.css';

type SettingsGroupProps = { title: string; description: string; children: ReactNode };

export function SettingsGroup({ title, description, children }: SettingsGroupProps) {
  return (
    <section className={classes.group}>
      <div>
        <Title order={2} size="h3">
          {title}
        </Title>
        <Text c="dimmed" mt={4}>
          {description}
        </Text>
      </div>
      <Stack gap="md">{children}</Stack>
    </section>
  );
}
