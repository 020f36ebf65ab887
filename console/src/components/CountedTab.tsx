import { Tabs, Text } from '@mantine/core';

type CountedTabProps = { value: string; label: string; rowCount: number };

/** A tab that filters a list, with the number of rows behind it. */
export function CountedTab({ value, label, rowCount }: CountedTabProps) {
  return (
    <Tabs.Tab value={value}>
      {label}{' '}
      <Text span inherit fw={400} ms={2}>
        {rowCount}
      </Text>
    </Tabs.Tab>
  );
}
