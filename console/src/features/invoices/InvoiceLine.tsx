import type { Schemas } from '@klarzeit/common';
import { Text, UnstyledButton } from '@mantine/core';
import { ChevronDown, TriangleAlert } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { EntryTable } from './EntryTable';
import classes from './InvoiceLines.module.css';
import type { InvoiceEntry } from './queries';
import { useInvoiceText } from './useInvoiceText';

type InvoiceLineProps = { line: Schemas['InvoiceLine']; entries: InvoiceEntry[] };

/** A line, which opens to show the entries behind it. A cancellation's line has none. */
export function InvoiceLine({ line, entries }: InvoiceLineProps) {
  const { t } = useTranslation('invoices');
  const { formatDateRange, formatMoney } = useFormatter();
  const { formatHours } = useInvoiceText();
  const [isOpen, setIsOpen] = useState(false);
  const needsAttention = entries.some(
    entry => entry.needsReview || entry.currentWorkedSeconds !== undefined,
  );

  const cells = (
    <>
      <span className={classes.site}>
        <bdi>{line.siteName}</bdi>
        {needsAttention && <TriangleAlert role="img" aria-label={t('lines.needsReview')} />}
      </span>
      <Text span c="dimmed" className={classes.dates}>
        {formatDateRange(line.firstDate, line.lastDate, 'dayMonthShort')}
        {entries.length > 0 && ` · ${t('lines.entryCount', { number: entries.length })}`}
      </Text>
      <span className={`${classes.calculation} kz-numeric`}>
        {formatHours(line.hours)} × {formatMoney(line.rateCents)}
      </span>
      <span className={`${classes.amount} kz-numeric`}>{formatMoney(line.amountCents)}</span>
    </>
  );
  if (entries.length === 0) return <div className={classes.line}>{cells}</div>;

  return (
    <>
      <UnstyledButton
        className={classes.line}
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        <ChevronDown className={classes.chevron} />
        {cells}
      </UnstyledButton>
      {isOpen && (
        <div className={classes.entries}>
          <EntryTable label={line.siteName} entries={entries} />
        </div>
      )}
    </>
  );
}
