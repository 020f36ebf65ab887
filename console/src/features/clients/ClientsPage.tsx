import { BriefcaseBusiness } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useClients } from '../../api/lists';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { QueryState } from '../../components/QueryState';
import { RecordActions } from '../../components/RecordActions';
import { useReturnPath } from '../../hooks/useReturnPath';
import { useUrlState } from '../../hooks/useUrlState';
import { matchesSearch } from '../../lib/search';
import { ClientFormModal } from './ClientFormModal';
import { ClientTable } from './ClientTable';

export function ClientsPage() {
  const { t } = useTranslation(['clients', 'common']);
  const [params, updateParams] = useUrlState({ q: '', new: '', edit: '', field: '' });
  const navigate = useNavigate();
  const returnPath = useReturnPath();
  // An invoice can link to the billing details of a deleted client.
  const query = useClients({ includeDeleted: true });
  const edited = query.data?.find(({ id }) => id === params.edit);
  const clients = query.data?.filter(({ deleted }) => !deleted) ?? [];
  const matches = clients.filter(({ name, email, billingAddress }) =>
    matchesSearch(params.q, name, email, billingAddress.street, billingAddress.city),
  );

  function closeForm() {
    if (returnPath) void navigate(returnPath, { replace: true });
    else updateParams({ new: null, edit: null, field: null });
  }

  const labels = { newLabel: t('new') };
  const actions = <RecordActions {...labels} searchLabel={t('search')} />;

  return (
    <>
      <PageHeader
        title={t('common:navigation.clients')}
        actions={(!query.isSuccess || clients.length > 0) && actions}
      />
      <QueryState query={query}>
        {() =>
          clients.length === 0 ? (
            <EmptyState
              icon={BriefcaseBusiness}
              title={t('empty.title')}
              description={t('empty.description')}
              action={<RecordActions {...labels} />}
            />
          ) : (
            <ClientTable
              clients={matches}
              onEdit={({ id }) => updateParams({ edit: id })}
              onResetFilters={() => updateParams({ q: null })}
            />
          )
        }
      </QueryState>
      {(params.new || edited) && (
        <ClientFormModal client={edited} focusedField={params.field} onClose={closeForm} />
      )}
    </>
  );
}
