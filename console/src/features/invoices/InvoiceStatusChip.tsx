import type { Tone } from '@klarzeit/common';
import { Ban, Check, CircleAlert, Clock, Pencil, Undo2, type LucideIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components/StatusChip';
import type { Invoice } from './queries';

export const chipPropsByStatus = {
  draft: { tone: 'planned', icon: Pencil },
  open: { tone: 'running', icon: Clock },
  overdue: { tone: 'missed', icon: CircleAlert },
  paid: { tone: 'done', icon: Check },
  cancelled: { tone: 'planned', icon: Ban },
  cancellation: { tone: 'planned', icon: Undo2 },
} satisfies Record<string, { tone: Tone; icon: LucideIcon }>;

function getDisplayStatus({ kind, status, overdue }: Invoice): keyof typeof chipPropsByStatus {
  if (kind === 'cancellation') return kind;
  if (status !== 'issued') return status;
  return overdue ? 'overdue' : 'open';
}

export function InvoiceStatusChip({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation('invoices');
  const status = getDisplayStatus(invoice);
  return <StatusChip {...chipPropsByStatus[status]}>{t(`status.${status}`)}</StatusChip>;
}
