import { Button } from '@mantine/core';
import { Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';

export function DeleteButton({ onClick }: { onClick: () => void }) {
  const { t } = useTranslation();
  return (
    <Button variant="subtle" color="red" px={8} leftSection={<Trash2 />} onClick={onClick}>
      {t('actions.delete')}
    </Button>
  );
}
