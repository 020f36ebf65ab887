import { Anchor, Text } from '@mantine/core';
import { Link } from 'react-router';
import { useFormatter } from '../../hooks/useFormatter';
import { getInvoicePath } from './links';
import type { Invoice } from './queries';

/** The title cell of an invoice's row. With `isLink`, the client's name opens the invoice. */
export function ClientAndPeriod({ invoice, isLink }: { invoice: Invoice; isLink?: boolean }) {
  const { formatDateRange } = useFormatter();
  const name = <bdi style={{ overflowWrap: 'anywhere' }}>{invoice.clientName}</bdi>;
  return (
    <>
      {isLink ? (
        <Anchor component={Link} to={getInvoicePath(invoice.id)}>
          {name}
        </Anchor>
      ) : (
        name
      )}
      <Text size="xs" c="dimmed" fw={400}>
        {formatDateRange(invoice.periodFrom, invoice.periodTo)}
      </Text>
    </>
  );
}
