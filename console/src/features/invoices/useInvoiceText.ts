import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { Invoice } from './queries';

export function useInvoiceText() {
  const { t } = useTranslation('invoices');
  const { formatNumber, isolateLtr } = useFormatter();

  function getTitle({ number, kind }: Invoice): string {
    return number === null ? t('title.draft') : t(`title.${kind}`, { number: isolateLtr(number) });
  }

  function formatHours(hours: number): string {
    const text = formatNumber(hours, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
    return t('lines.hours', { hours: isolateLtr(text) });
  }

  return { getTitle, formatHours };
}
