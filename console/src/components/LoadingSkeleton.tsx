import { Skeleton, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';

type LoadingSkeletonProps = { rowCount?: number; rowHeight?: number };

export function LoadingSkeleton({ rowCount = 6, rowHeight = 48 }: LoadingSkeletonProps) {
  const { t } = useTranslation();
  return (
    <Stack gap={8} role="status" aria-busy aria-label={t('states.loading')}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Skeleton key={rowIndex} height={rowHeight} opacity={1 - rowIndex / (rowCount + 1)} />
      ))}
    </Stack>
  );
}
