import { Button } from '@mantine/core';
import { Plus, Upload, Users } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useEmployees } from '../../api/lists';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { QueryState } from '../../components/QueryState';
import { SearchInput } from '../../components/SearchInput';
import { useUrlState } from '../../hooks/useUrlState';
import { EmployeeFormModal } from './EmployeeFormModal';
import { StaffList } from './StaffList';

export function StaffPage() {
  const { t } = useTranslation(['staff', 'common']);
  const [params, updateParams] = useUrlState({ q: '', new: '', edit: '' });
  const employees = useEmployees({ includeDeleted: true });
  const edited = employees.data?.find(({ id, deleted }) => id === params.edit && !deleted);

  const addButtons = (
    <>
      <Button component={Link} to="/staff/import" variant="default" leftSection={<Upload />}>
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
              action={addButtons}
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
