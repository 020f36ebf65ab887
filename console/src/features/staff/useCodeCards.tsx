import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useApiMutation } from '../../api/useApiMutation';
import { useErrorText } from '../../api/useErrorText';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { notifyError } from '../../components/notifications';
import type { CodeCardProps } from './CodeCard';
import { CodeCardsDialog } from './CodeCardsDialog';
import type { Employee } from './employee';

/** The limit of POST /sign-in-codes. */
const maxSelectionSize = 500;
const issueTimeoutMs = 120_000;

/** Issues codes and shows their cards. It asks first when that revokes a valid code. */
export function useCodeCards(onIssued: () => void) {
  const { t } = useTranslation('staff');
  const { getErrorMessage } = useErrorText('staff');
  const [employeesToConfirm, setEmployeesToConfirm] = useState<Employee[]>([]);
  const [cards, setCards] = useState<CodeCardProps[]>([]);

  const issue = useApiMutation('employees_changed', async (employees: Employee[]) => {
    const body = { employeeIds: employees.map(({ id }) => id) };
    const config = { timeout: issueTimeoutMs };
    const { items } = await api.post('/sign-in-codes', { body, config });
    const codesById = new Map(items.map(({ employeeId, code }) => [employeeId, code]));
    setCards(employees.map(employee => ({ employee, code: codesById.get(employee.id) ?? '' })));
    onIssued();
  });

  function requestCards(employees: Employee[]) {
    if (issue.isPending) return;
    if (employees.length > maxSelectionSize) {
      notifyError(t('code.tooMany', { number: maxSelectionSize }));
    } else if (employees.some(({ codeState }) => codeState === 'active')) {
      setEmployeesToConfirm(employees);
    } else {
      issue.mutate(employees, { onError: error => notifyError(getErrorMessage(error)) });
    }
  }

  const replacedNames = employeesToConfirm
    .filter(item => item.codeState === 'active')
    .map(({ name }) => name);
  const cardDialogs = (
    <>
      {employeesToConfirm.length > 0 && (
        <ConfirmDialog
          title={t('code.replaceTitle')}
          confirmLabel={t('code.replace')}
          namespace="staff"
          onConfirm={() => issue.mutateAsync(employeesToConfirm)}
          onClose={() => setEmployeesToConfirm([])}
        >
          {replacedNames.length === 1
            ? t('code.replaceOne', { name: replacedNames[0] })
            : t('code.replaceMany', { number: replacedNames.length })}
        </ConfirmDialog>
      )}
      {cards.length > 0 && employeesToConfirm.length === 0 && (
        <CodeCardsDialog cards={cards} onClose={() => setCards([])} />
      )}
    </>
  );
  return { requestCards, isIssuing: issue.isPending, cardDialogs };
}
