import { Building2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useSites } from '../../api/lists';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { QueryState } from '../../components/QueryState';
import { RecordActions } from '../../components/RecordActions';
import { useUrlState } from '../../hooks/useUrlState';
import { matchesSearch } from '../../lib/search';
import { LocationNotices } from './LocationNotices';
import { needsLocation, type Site } from './site';
import { SiteFormModal } from './SiteFormModal';
import { SiteTable } from './SiteTable';

export function SitesPage() {
  const { t } = useTranslation(['sites', 'common']);
  const [params, updateParams] = useUrlState({ q: '', location: '', new: '', edit: '' });
  // An invoice can link to the rate of a deleted site.
  const query = useSites({ includeDeleted: true });
  const edited = query.data?.find(({ id }) => id === params.edit);
  const sites = query.data?.filter(({ deleted }) => !deleted) ?? [];
  const isFiltered = params.location === 'missing' && sites.some(needsLocation);
  const isEmpty = query.isSuccess && sites.length === 0;

  function matchesFilters(site: Site): boolean {
    const matchesText = matchesSearch(params.q, site.name, site.clientName, site.address);
    return matchesText && (!isFiltered || needsLocation(site));
  }

  const labels = { newLabel: t('new'), importLabel: t('import') };
  const actions = <RecordActions {...labels} searchLabel={t('search')} />;

  return (
    <>
      <PageHeader title={t('common:navigation.sites')} actions={!isEmpty && actions} />
      <LocationNotices sites={sites} isFiltered={isFiltered} />
      <QueryState query={query}>
        {() =>
          sites.length === 0 ? (
            <EmptyState
              icon={Building2}
              title={t('empty.title')}
              description={t('empty.description')}
              action={<RecordActions {...labels} />}
            />
          ) : (
            <SiteTable
              sites={sites.filter(matchesFilters)}
              onEdit={({ id }) => updateParams({ edit: id })}
              onResetFilters={() => updateParams({ q: null, location: null })}
            />
          )
        }
      </QueryState>
      {(params.new || edited) && (
        <SiteFormModal site={edited} onClose={() => updateParams({ new: null, edit: null })} />
      )}
    </>
  );
}
