import { MultiSelect, type ComboboxItem, type MultiSelectProps } from '@mantine/core';
import type { OptionsFilter } from '@mantine/core';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useEmployees } from '../../api/lists';
import { EmployeeSelect } from '../../components/RecordSelect';
import { createRecordLabels } from '../../lib/recordLabels';
import { matchesSearch } from '../../lib/search';

const maxCrewSize = 30;

/** Offers active employees only. A selected one who has left keeps their name in the field. */
function useActiveEmployeeFilter() {
  const { data: employees = [] } = useEmployees({ includeDeleted: true });
  const activeIds = new Set(employees.filter(({ active }) => active).map(({ id }) => id));
  const filter: OptionsFilter = ({ options, search }) =>
    (options as ComboboxItem[]).filter(
      ({ value, label }) => activeIds.has(value) && matchesSearch(search, label),
    );
  return { employees, filter };
}

export function EmployeeField(props: ComponentProps<typeof EmployeeSelect>) {
  const { t } = useTranslation();
  const { filter } = useActiveEmployeeFilter();
  return <EmployeeSelect label={t('inputs.employee')} includeDeleted filter={filter} {...props} />;
}

export function CrewField(props: Omit<MultiSelectProps, 'data'>) {
  const { t } = useTranslation(['plan', 'common']);
  const { employees, filter } = useActiveEmployeeFilter();
  const labelsById = createRecordLabels(employees);
  const options = employees.map(({ id, active }) => ({
    value: id,
    label: `${labelsById.get(id)}${active ? '' : ` (${t('inactive')})`}`,
  }));
  return (
    <MultiSelect
      label={t('series.crew')}
      data={options}
      filter={filter}
      searchable
      hidePickedOptions
      maxValues={maxCrewSize}
      nothingFoundMessage={t('common:states.noMatches')}
      {...props}
    />
  );
}
