import { MultiSelect, type MultiSelectProps } from '@mantine/core';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useEmployees } from '../../api/lists';
import { EmployeeSelect } from '../../components/RecordSelect';
import { useOptionsFilter } from '../../hooks/useOptionsFilter';
import { createRecordLabels } from '../../lib/recordLabels';

const maxCrewSize = 30;

/** Offers active employees only. A selected one who has left keeps their name in the field. */
function useOfferedEmployees() {
  const { data: employees = [] } = useEmployees({ includeDeleted: true });
  const activeIds = new Set(employees.filter(({ active }) => active).map(({ id }) => id));
  return { employees, isOffered: (id: string) => activeIds.has(id) };
}

export function EmployeeField(props: ComponentProps<typeof EmployeeSelect>) {
  const { t } = useTranslation();
  const { isOffered } = useOfferedEmployees();
  return (
    <EmployeeSelect label={t('inputs.employee')} includeDeleted isOffered={isOffered} {...props} />
  );
}

export function CrewField(props: Omit<MultiSelectProps, 'data'>) {
  const { t } = useTranslation(['plan', 'common']);
  const { employees, isOffered } = useOfferedEmployees();
  const filterOptions = useOptionsFilter({ isOffered });
  const labelsById = createRecordLabels(employees);
  const options = employees.map(({ id, active }) => ({
    value: id,
    label: `${labelsById.get(id)}${active ? '' : ` (${t('inactive')})`}`,
  }));
  return (
    <MultiSelect
      label={t('series.crew')}
      data={options}
      filter={filterOptions}
      searchable
      hidePickedOptions
      maxValues={maxCrewSize}
      nothingFoundMessage={t('common:states.noMatches')}
      {...props}
    />
  );
}
