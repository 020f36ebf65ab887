import { ActionIcon } from '@mantine/core';
import { Phone } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useIsPhone } from '../../../hooks/useIsPhone';
import { getCallUrl } from '../../../lib/callUrl';
import type { Employee } from '../schedule';

/** Renders nothing for an employee without a phone number. */
export function CallButton({ employee: { name, phone } }: { employee: Employee }) {
  const { t } = useTranslation('plan');
  const isPhone = useIsPhone();
  if (!phone) return null;
  return (
    <ActionIcon
      component="a"
      href={getCallUrl(phone)}
      variant="default"
      size={isPhone ? 44 : 36}
      title={phone}
      aria-label={t('call', { name })}
    >
      <Phone />
    </ActionIcon>
  );
}
