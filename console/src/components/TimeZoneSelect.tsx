import { NativeSelect, type NativeSelectProps } from '@mantine/core';
import { useTranslation } from 'react-i18next';

export function TimeZoneSelect(props: NativeSelectProps) {
  const { t } = useTranslation();
  // The stored name can be an alias that this browser does not list.
  const timeZones = new Set([...Intl.supportedValuesOf('timeZone'), String(props.value)]);
  return <NativeSelect label={t('inputs.timeZone')} data={[...timeZones]} {...props} />;
}
