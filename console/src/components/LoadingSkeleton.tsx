import { Skeleton, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';

export function LoadingSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <Stack gap={8} role="status" aria-busy aria-label={t('states.loading')}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Skeleton key={rowIndex} height={48} opacity={1 - rowIndex / (rowCount + 1)} />
      ))}
    </Stack>
  );
}
