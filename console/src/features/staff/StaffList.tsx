import { Tabs } from '@mantine/core';
import { QrCode } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CountedTab } from '../../components/CountedTab';
import { Notice } from '../../components/Notice';
import { NoticeButton } from '../../components/noticeActions';
import { useUrlState } from '../../hooks/useUrlState';
import { matchesSearch } from '../../lib/search';
import { employeeStatuses, getEmployeeStatus, type Employee } from './employee';
import { EndAccessDialog, type EndAccessAction } from './EndAccessDialog';
import { SelectionBar } from './SelectionBar';
import { StaffTable } from './StaffTable';
import { useCodeCards } from './useCodeCards';

type StaffListProps = { employees: Employee[]; onEdit: (employee: Employee) => void };

export function StaffList({ employees, onEdit }: StaffListProps) {
  const { t } = useTranslation('staff');
  const [params, updateParams] = useUrlState({ q: '', status: 'active' });
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [endAccessTarget, setEndAccessTarget] = useState<{
    employee: Employee;
    action: EndAccessAction;
  } | null>(null);
  const { requestCards, isIssuing, cardDialogs } = useCodeCards(() => setSelectedIds([]));

  const status = employeeStatuses.find(name => name === params.status) ?? 'active';
  const matches = employees.filter(({ name, personnelNumber, phone }) =>
    matchesSearch(params.q, name, personnelNumber, phone),
  );
  const filterByStatus = (name: string) => matches.filter(item => getEmployeeStatus(item) === name);
  const selected = employees.filter(({ id, active }) => active && selectedIds.includes(id));
  const withoutCode = employees.filter(({ active, codeState }) => active && codeState === 'none');

  return (
    <Tabs variant="pills" value={status} onChange={name => updateParams({ status: name })}>
      {withoutCode.length > 0 && (
        <Notice
          tone="paused"
          icon={QrCode}
          mb="md"
          action={
            <NoticeButton disabled={isIssuing} onClick={() => requestCards(withoutCode)}>
              {t('code.issueMany')}
            </NoticeButton>
          }
        >
          {t('code.missingCount', { number: withoutCode.length })}
        </Notice>
      )}
      <Tabs.List mb="sm">
        {employeeStatuses.map(name => (
          <CountedTab
            key={name}
            value={name}
            label={t(`status.${name}`)}
            rowCount={filterByStatus(name).length}
          />
        ))}
      </Tabs.List>
      <Tabs.Panel value={status}>
        <StaffTable
          employees={filterByStatus(status)}
          selectedIds={selectedIds}
          onSelectionChange={status === 'active' ? setSelectedIds : undefined}
          onEdit={status === 'deleted' ? undefined : onEdit}
          onIssueCode={employee => requestCards([employee])}
          onEndAccess={(employee, action) => setEndAccessTarget({ employee, action })}
          onResetFilters={() => updateParams({ q: null, status: null })}
        />
      </Tabs.Panel>
      {selected.length > 0 && (
        <SelectionBar
          selectedCount={selected.length}
          isIssuing={isIssuing}
          onIssue={() => requestCards(selected)}
          onClear={() => setSelectedIds([])}
        />
      )}
      {endAccessTarget && (
        <EndAccessDialog {...endAccessTarget} onClose={() => setEndAccessTarget(null)} />
      )}
      {cardDialogs}
    </Tabs>
  );
}
