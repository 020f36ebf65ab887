import { Anchor } from '@mantine/core';
import { useTranslation } from 'react-i18next';

/** The attribution that the licence of the geocoder's data requires. */
export function OsmCredit() {
  const { t } = useTranslation('sites');
  return (
    <Anchor
      href="https://www.openstreetmap.org/copyright"
      target="_blank"
      rel="noreferrer"
      display="inline-block"
      size="xs"
      c="dimmed"
      fw={400}
      mt="xs"
    >
      {t('location.credit')}
    </Anchor>
  );
}
