import { parseWallTime } from '@klarzeit/common';
import { useTranslation } from 'react-i18next';
import { ParsedInput, type ValueInputProps } from './ParsedInput';

/** The value is HH:mm, or '' when empty. */
export function TimeInput(props: ValueInputProps<string>) {
  const { t } = useTranslation();
  return (
    <ParsedInput
      inputMode="numeric"
      placeholder="--:--"
      {...props}
      onFocus={event => event.currentTarget.select()}
      emptyValue=""
      parseText={parseWallTime}
      formatValue={time => time}
      parseErrorMessage={t('inputs.invalidTime')}
    />
  );
}
