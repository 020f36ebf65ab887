import { Anchor, Checkbox } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import type { Column } from '../../components/DataTable';
import { PersonLabel } from '../../components/PersonLabel';
import { RecordTable } from '../../components/RecordTable';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { getCallUrl } from '../../lib/callUrl';
import { CodeState } from './CodeState';
import type { Employee } from './employee';
import { EmployeeMenu, type EmployeeActions } from './EmployeeMenu';

type StaffTableProps = EmployeeActions & {
  employees: Employee[];
  selectedIds: string[];
  /** Without it, the rows have no checkboxes. */
  onSelectionChange?: (ids: string[]) => void;
  onResetFilters: () => void;
};

export function StaffTable(props: StaffTableProps) {
  const { employees, selectedIds, onSelectionChange, onResetFilters, ...actions } = props;
  const { t } = useTranslation(['staff', 'common']);
  const { formatRelativeTime, formatDateTime, formatLanguage } = useFormatter();
  const now = useNow();

  function renderCheckbox(label: string, ids: string[]) {
    const isChecked = ids.every(id => selectedIds.includes(id));
    const otherIds = selectedIds.filter(id => !ids.includes(id));
    return (
      <Checkbox
        aria-label={label}
        checked={isChecked}
        indeterminate={!isChecked && otherIds.length < selectedIds.length}
        onChange={() => onSelectionChange?.(isChecked ? otherIds : [...otherIds, ...ids])}
      />
    );
  }

  const selectionColumn: Column<Employee> = {
    key: 'selection',
    role: 'selection',
    header: t('selection.all'),
    headerContent: renderCheckbox(
      t('selection.all'),
      employees.map(({ id }) => id),
    ),
    render: ({ id, name }) => renderCheckbox(t('selection.one', { name }), [id]),
  };

  const columns: Column<Employee>[] = [
    {
      key: 'name',
      role: 'title',
      header: t('fields.name'),
      render: ({ name, personnelNumber: number }) => (
        <PersonLabel name={name} detail={number && t('numberLabel', { number })} />
      ),
    },
    {
      key: 'language',
      header: t('fields.language'),
      render: ({ language }) => formatLanguage(language),
    },
    {
      key: 'phone',
      header: t('fields.phone'),
      render: ({ phone }) =>
        phone && (
          <Anchor href={getCallUrl(phone)} dir="ltr" c="inherit" fw={400} className="kz-numeric">
            {phone}
          </Anchor>
        ),
    },
    {
      key: 'code',
      header: t('fields.code'),
      render: employee => <CodeState employee={employee} onIssueCode={actions.onIssueCode} />,
    },
    {
      key: 'lastContact',
      header: t('fields.lastContact'),
      render: ({ lastContactAt }) =>
        lastContactAt ? (
          <time dateTime={lastContactAt} title={formatDateTime(lastContactAt)}>
            {formatRelativeTime(lastContactAt, Math.max(now, Date.parse(lastContactAt)))}
          </time>
        ) : (
          <span style={{ color: 'var(--kz-secondary-text)' }}>{t('neverSignedIn')}</span>
        ),
    },
    {
      key: 'actions',
      role: 'actions',
      header: t('common:actions.more'),
      render: employee => <EmployeeMenu employee={employee} {...actions} />,
    },
  ];

  return (
    <RecordTable
      label={t('common:navigation.staff')}
      columns={onSelectionChange ? [selectionColumn, ...columns] : columns}
      rows={employees}
      getRowKey={({ id }) => id}
      onRowClick={actions.onEdit}
      onResetFilters={onResetFilters}
    />
  );
}
