import { Box } from '@mantine/core';
import { useTranslation } from 'react-i18next';

/** The number of things that wait for the manager; nothing for zero. */
export function CountBadge({ count }: { count: number }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Box
      component="span"
      role="img"
      aria-label={t('navigation.reviewCount', { number: count })}
      miw={24}
      px={7}
      bdrs={10}
      bg="var(--kz-paused-fill)"
      c="var(--kz-paused-text)"
      fz="xs"
      fw={700}
      lh="19px"
      ta="center"
    >
      {count}
    </Box>
  );
}
