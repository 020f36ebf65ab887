import type { Schemas } from '@klarzeit/common';
import { Radio, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormatter } from '../../hooks/useFormatter';
import classes from './UnbilledClients.module.css';
import { useInvoiceText } from './useInvoiceText';

export const allClients = 'all';

type UnbilledClientsProps = {
  clients: Schemas['UnbilledTime'][];
  /** A client's id, or `allClients`. */
  value?: string;
  onChange: (value: string) => void;
};

export function UnbilledClients({ clients, value, onChange }: UnbilledClientsProps) {
  const { t } = useTranslation('invoices');
  const { formatMoney } = useFormatter();
  const { formatHours } = useInvoiceText();
  if (clients.length === 0) return <Notice tone="planned">{t('create.nothingUnbilled')}</Notice>;

  const total = {
    clientId: allClients,
    clientName: t('create.allClients', { number: clients.length }),
    hours: clients.reduce((sum, client) => sum + client.hours, 0),
    totalCents: clients.reduce((sum, client) => sum + client.totalCents, 0),
  };
  return (
    <Radio.Group label={t('create.unbilled')} value={value} onChange={onChange}>
      <div className={classes.options}>
        {[total, ...clients].map(client => (
          <Radio.Card key={client.clientId} value={client.clientId} className={classes.option}>
            <Radio.Indicator iconColor="var(--kz-on-primary)" />
            <span className={classes.name}>
              <bdi>{client.clientName}</bdi>
            </span>
            <Text span c="dimmed" className={`${classes.hours} kz-numeric`}>
              {formatHours(client.hours)}
            </Text>
            <span className={`${classes.amount} kz-numeric`}>{formatMoney(client.totalCents)}</span>
          </Radio.Card>
        ))}
      </div>
    </Radio.Group>
  );
}
