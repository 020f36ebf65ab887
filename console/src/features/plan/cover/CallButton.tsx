import { ActionIcon } from '@mantine/core';
import { Phone } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useIsPhone } from '../../../hooks/useIsPhone';
import type { Employee } from '../schedule';

/** In "+49 (0)221 123", the trunk prefix (0) is not dialled. */
export function getCallUrl(phone: string): string {
  return `tel:${phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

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
