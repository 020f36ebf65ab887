import { Users } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useEmployees } from '../../api/lists';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { QueryState } from '../../components/QueryState';
import { RecordActions } from '../../components/RecordActions';
import { useUrlState } from '../../hooks/useUrlState';
import { EmployeeFormModal } from './EmployeeFormModal';
import { StaffList } from './StaffList';

export function StaffPage() {
  const { t } = useTranslation(['staff', 'common']);
  const [params, updateParams] = useUrlState({ new: '', edit: '' });
  const employees = useEmployees({ includeDeleted: true });
  const edited = employees.data?.find(({ id, deleted }) => id === params.edit && !deleted);

  const labels = { newLabel: t('new'), importLabel: t('import') };
  const actions = <RecordActions {...labels} searchLabel={t('search')} />;

  return (
    <>
      <PageHeader
        title={t('common:navigation.staff')}
        actions={employees.data?.length !== 0 && actions}
      />
      <QueryState query={employees}>
        {items =>
          items.length > 0 ? (
            <StaffList employees={items} onEdit={({ id }) => updateParams({ edit: id })} />
          ) : (
            <EmptyState
              icon={Users}
              title={t('empty.title')}
              description={t('empty.description')}
              action={<RecordActions {...labels} />}
            />
          )
        }
      </QueryState>
      {(params.new || edited) && (
        <EmployeeFormModal
          employee={edited}
          onClose={() => updateParams({ new: null, edit: null })}
        />
      )}
    </>
  );
}
