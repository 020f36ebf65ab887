import { Card, Text } from '@mantine/core';
import { useFormatter } from '../../hooks/useFormatter';
import type { Invoice } from './queries';

/** The client and the total that a dialog acts on. */
export function AmountCard({ invoice }: { invoice: Invoice }) {
  const { formatMoney } = useFormatter();
  return (
    <Card py="sm" bg="var(--kz-background)">
      <Text c="dimmed">
        <bdi>{invoice.clientName}</bdi>
      </Text>
      <Text fz={22} fw={800} lh={1.3} className="kz-numeric" aria-live="polite">
        {formatMoney(invoice.grossCents)}
      </Text>
    </Card>
  );
}
