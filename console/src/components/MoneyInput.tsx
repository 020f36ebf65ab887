import { Euro } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../hooks/useFormatter';
import { parseMoney } from '../lib/parseInput';
import { ParsedInput, type ValueInputProps } from './ParsedInput';

/** The value is in cents, or null when empty. */
export function MoneyInput(props: ValueInputProps<number | null>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <ParsedInput
      inputMode="decimal"
      rightSection={<Euro />}
      {...props}
      emptyValue={null}
      parseText={parseMoney}
      formatValue={cents =>
        formatNumber(cents / 100, { minimumFractionDigits: 2, useGrouping: false })
      }
      parseErrorMessage={t('inputs.invalidMoney')}
    />
  );
}
