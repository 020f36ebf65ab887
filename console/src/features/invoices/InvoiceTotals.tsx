import type { Schemas } from '@klarzeit/common';
import { ThemeIcon, UnstyledButton } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { toneColors } from '../../theme/theme';
import { chipPropsByStatus } from './InvoiceStatusChip';
import classes from './InvoiceTotals.module.css';

const statuses = ['draft', 'open', 'overdue'] as const;

type InvoiceTotalsProps = {
  totals: Schemas['InvoiceTotals'];
  onSelect: (filter: Schemas['InvoiceFilter']) => void;
};

export function InvoiceTotals({ totals, onSelect }: InvoiceTotalsProps) {
  const { t } = useTranslation('invoices');
  const { formatMoney } = useFormatter();
  return (
    <div className={classes.tiles}>
      {statuses.map(status => {
        const { icon: Icon, tone } = chipPropsByStatus[status];
        const invoiceCount = totals[`${status}Count`];
        return (
          <UnstyledButton key={status} className={classes.tile} onClick={() => onSelect(status)}>
            <ThemeIcon
              className={classes.icon}
              variant="light"
              color={toneColors[invoiceCount > 0 ? tone : 'planned']}
            >
              <Icon size={18} />
            </ThemeIcon>
            <span className={classes.label}>
              {t(`totals.${status}`)} · {invoiceCount}
            </span>
            <span className={`${classes.amount} kz-numeric`}>
              {formatMoney(totals[`${status}Cents`])}
            </span>
          </UnstyledButton>
        );
      })}
    </div>
  );
}
