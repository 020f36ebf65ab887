import { Paper, Radio, Skeleton, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useErrorText } from '../../api/useErrorText';
import { Notice } from '../../components/Notice';
import { NoticeButton } from '../../components/noticeActions';
import { formatCoordinates } from './coordinates';
import { OsmCredit } from './OsmCredit';

type AddressMatchesProps = {
  address: string;
  /** Marks the match at these coordinates as picked. */
  coordinates: string;
  onPick: (coordinates: string) => void;
};

export function AddressMatches({ address, coordinates, onPick }: AddressMatchesProps) {
  const { t } = useTranslation(['sites', 'common']);
  const { getErrorMessage } = useErrorText('sites');
  const search = useQuery({
    queryKey: ['sites', 'addressMatches', address],
    queryFn: async () => (await api.post('/geocoding/search', { body: { address } })).items,
    // Live events must not repeat a search: the geocoder takes one request a second.
    staleTime: 'static',
    retry: false,
  });

  if (search.isPending)
    return <Skeleton h={84} role="status" aria-label={t('common:states.loading')} />;
  if (search.isError) {
    const retryButton = (
      <NoticeButton onClick={() => search.refetch()}>{t('common:actions.retry')}</NoticeButton>
    );
    return (
      <Notice tone="paused" action={retryButton}>
        {getErrorMessage(search.error)}
      </Notice>
    );
  }
  if (search.data.length === 0) return <Notice tone="paused">{t('location.noMatch')}</Notice>;
  return (
    <Paper bg="var(--kz-background)" px="md" py="sm">
      <Radio.Group label={t('location.pick')} value={coordinates} onChange={onPick}>
        <Stack gap="sm" mt={6}>
          {search.data.map((match, index) => (
            <Radio
              key={index}
              value={formatCoordinates(match)}
              label={<bdi>{match.label}</bdi>}
              description={!match.exact && t('location.inexact')}
            />
          ))}
        </Stack>
      </Radio.Group>
      <OsmCredit />
    </Paper>
  );
}
