import { Progress } from '@mantine/core';
import { MapPinOff, MapPinned } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { NoticeLink } from '../../components/noticeActions';
import { needsLocation, type Site } from './site';

type LocationNoticesProps = { sites: Site[]; isFiltered?: boolean };

/** The progress of background geocoding, and the number of sites that it left to the manager. */
export function LocationNotices({ sites, isFiltered = false }: LocationNoticesProps) {
  const { t } = useTranslation('sites');
  const total = sites.length;
  const done = sites.filter(site => site.locationStatus !== 'pending').length;
  const unlocatedCount = sites.filter(needsLocation).length;
  const progressText = t('location.progress', { done, total });
  return (
    <>
      {done < total && (
        <Notice tone="running" icon={MapPinned} mb="sm">
          {progressText}
          <Progress
            value={(done / total) * 100}
            color="var(--kz-running-text)"
            bg="var(--kz-surface)"
            size="sm"
            mt={8}
            aria-label={progressText}
          />
        </Notice>
      )}
      {unlocatedCount > 0 && (
        <Notice
          tone="paused"
          icon={MapPinOff}
          mb="sm"
          action={
            <NoticeLink to={isFiltered ? '/sites' : '/sites?location=missing'}>
              {t(isFiltered ? 'location.showAll' : 'location.showMissing')}
            </NoticeLink>
          }
        >
          {t('location.missingCount', { number: unlocatedCount })}
        </Notice>
      )}
    </>
  );
}
