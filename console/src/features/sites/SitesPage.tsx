import { Button } from '@mantine/core';
import { Building2, Plus, Upload } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useSites } from '../../api/lists';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { QueryState } from '../../components/QueryState';
import { SearchInput } from '../../components/SearchInput';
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

  const addButtons = (
    <>
      <Button component={Link} to="/sites/import" variant="default" leftSection={<Upload />}>
        {t('import')}
      </Button>
      <Button leftSection={<Plus />} onClick={() => updateParams({ new: '1' })}>
        {t('new')}
      </Button>
    </>
  );
  const actions = (
    <>
      <SearchInput
        placeholder={t('search')}
        value={params.q}
        onChange={q => updateParams({ q })}
        w={{ base: '100%', sm: 240 }}
      />
      {addButtons}
    </>
  );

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
              action={addButtons}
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
