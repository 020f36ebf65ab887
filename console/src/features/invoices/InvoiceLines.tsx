import { Card, Group, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { InvoiceLine } from './InvoiceLine';
import classes from './InvoiceLines.module.css';
import { InvoiceStatusChip } from './InvoiceStatusChip';
import type { Invoice, InvoiceEntry } from './queries';

type InvoiceLinesProps = { invoice: Invoice; entries: InvoiceEntry[] };

export function InvoiceLines({ invoice, entries }: InvoiceLinesProps) {
  const { t } = useTranslation('invoices');
  const { formatMoney } = useFormatter();
  return (
    <Card p={0}>
      <div className={classes.client}>
        <Group justify="space-between">
          <Text c="dimmed" size="xs" fw={600}>
            {t('fields.client')}
          </Text>
          <InvoiceStatusChip invoice={invoice} />
        </Group>
        <Title order={2}>
          <bdi>{invoice.clientName}</bdi>
        </Title>
      </div>
      {invoice.lines.map((line, lineIndex) => (
        <InvoiceLine
          key={`${line.siteId} ${line.rateCents}`}
          line={line}
          entries={entries.filter(entry => entry.lineIndex === lineIndex)}
        />
      ))}
      <div className={classes.summary}>
        <dl>
          <dt>{t('fields.net')}</dt>
          <dd>{formatMoney(invoice.totalCents)}</dd>
          <dt>{t(`vat.${invoice.vatMode}`)}</dt>
          <dd>{formatMoney(invoice.vatCents)}</dd>
          <dt className={classes.gross}>{t('fields.gross')}</dt>
          <dd className={classes.gross}>{formatMoney(invoice.grossCents)}</dd>
        </dl>
      </div>
    </Card>
  );
}
