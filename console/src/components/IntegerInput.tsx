import { useTranslation } from 'react-i18next';
import { parseInteger } from '../lib/parseInput';
import { ParsedInput, type ValueInputProps } from './ParsedInput';

type IntegerInputProps = ValueInputProps<number | null> & { min: number; max: number };

/** The value is a whole number from `min` to `max`, or null when empty. It is never clamped. */
export function IntegerInput({ min, max, ...props }: IntegerInputProps) {
  const { t } = useTranslation();

  function parseText(text: string): number | null {
    const value = parseInteger(text);
    return value !== null && value >= min && value <= max ? value : null;
  }

  return (
    <ParsedInput
      inputMode="numeric"
      {...props}
      emptyValue={null}
      parseText={parseText}
      formatValue={String}
      parseErrorMessage={t('inputs.invalidInteger', { min, max })}
    />
  );
}
