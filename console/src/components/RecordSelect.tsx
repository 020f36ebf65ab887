import { Select, type SelectProps } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useEmployees, useSites, type ListOptions } from '../api/lists';
import { useErrorText } from '../api/useErrorText';
import { useOptionsFilter } from '../hooks/useOptionsFilter';
import { createRecordLabels, type NamedRecord } from '../lib/recordLabels';

type RecordSelectProps = Omit<SelectProps, 'data' | 'value' | 'onChange' | 'filter'> & {
  /** A record's id, or '' for none. */
  value?: string;
  onChange: (id: string) => void;
  /** Offered even if the list lacks it, such as a deleted record that is selected. */
  extraRecord?: NamedRecord;
  isOffered?: (id: string) => boolean;
};

type ListQuery = { data: NamedRecord[] | undefined; error: unknown };

function RecordSelect(props: RecordSelectProps & { query: ListQuery }) {
  const { query, value, onChange, extraRecord, isOffered, error, ...selectProps } = props;
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorText();
  const filterOptions = useOptionsFilter({ selectedValue: value, isOffered });
  const records = query.data ?? [];
  const isExtraMissing = extraRecord && !records.some(({ id }) => id === extraRecord.id);
  const labelsById = createRecordLabels(isExtraMissing ? [...records, extraRecord] : records);
  const loadError = !query.data && query.error ? getErrorMessage(query.error) : null;
  return (
    <Select
      searchable
      // A dialog focuses its first select, whose open list would cover the other fields.
      openOnFocus={false}
      filter={filterOptions}
      nothingFoundMessage={t(query.data ? 'states.noMatches' : 'states.loading')}
      {...selectProps}
      data={[...labelsById].map(([id, label]) => ({ value: id, label }))}
      value={value || null}
      error={error ?? loadError}
      onChange={id => onChange(id ?? '')}
    />
  );
}

export function EmployeeSelect({ includeDeleted, ...props }: RecordSelectProps & ListOptions) {
  return <RecordSelect query={useEmployees({ includeDeleted })} {...props} />;
}

export function SiteSelect({ includeDeleted, ...props }: RecordSelectProps & ListOptions) {
  return <RecordSelect query={useSites({ includeDeleted })} {...props} />;
}
