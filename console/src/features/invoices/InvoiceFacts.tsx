import { Card, Group, Stack, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { Invoice } from './queries';

export function InvoiceFacts({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation('invoices');
  const { formatDate, formatDateRange } = useFormatter();
  const { issueDate, dueDate, paidOn } = invoice;
  const facts = [
    [t('fields.period'), formatDateRange(invoice.periodFrom, invoice.periodTo)],
    [t('fields.issueDate'), issueDate && formatDate(issueDate)],
    [t('fields.dueDate'), dueDate && formatDate(dueDate)],
    [t('fields.paidOn'), paidOn && formatDate(paidOn)],
    [t('fields.number'), invoice.number === null && t('draft.numberPending')],
  ].filter(([, value]) => value);
  return (
    <Card>
      <Title order={2} size="h3">
        {t('fields.details')}
      </Title>
      <Stack component="dl" gap={8} mt="sm" mb={0}>
        {facts.map(([label, value]) => (
          <Group key={String(label)} justify="space-between" align="baseline" wrap="nowrap">
            <Text component="dt" c="dimmed">
              {label}
            </Text>
            <Text component="dd" fw={500} ta="end">
              {value}
            </Text>
          </Group>
        ))}
      </Stack>
    </Card>
  );
}
