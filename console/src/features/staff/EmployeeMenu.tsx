import { Ban, Download, Pencil, QrCode, Trash2, UserCheck, UserX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useApiMutation } from '../../api/useApiMutation';
import { useDownload } from '../../api/useDownload';
import { useErrorText } from '../../api/useErrorText';
import { notifyError, notifySuccess } from '../../components/notifications';
import { RowMenu, type RowMenuItem } from '../../components/RowMenu';
import type { Employee } from './employee';
import type { EndAccessAction } from './EndAccessDialog';

export type EmployeeActions = {
  /** Absent for deleted employees. */
  onEdit?: (employee: Employee) => void;
  onIssueCode: (employee: Employee) => void;
  onEndAccess: (employee: Employee, action: EndAccessAction) => void;
};

export function EmployeeMenu(props: EmployeeActions & { employee: Employee }) {
  const { employee, onEdit, onIssueCode, onEndAccess } = props;
  const { id, name, active, deleted, codeState } = employee;
  const { t } = useTranslation(['staff', 'common']);
  const { getErrorMessage } = useErrorText('staff');
  const { downloadFile } = useDownload('staff');
  const activation = useApiMutation('employees_changed', () =>
    api.patch('/employees/{id}', { path: { id }, body: { active: true } }),
  );

  function activateEmployee() {
    activation.mutateAsync().then(
      () => notifySuccess(t('activated', { name })),
      error => notifyError(getErrorMessage(error)),
    );
  }

  const items: RowMenuItem[] = [
    {
      label: t('common:actions.edit'),
      icon: Pencil,
      hidden: !onEdit,
      onClick: () => onEdit?.(employee),
    },
    {
      label: t(codeState === 'none' ? 'code.issue' : 'code.reissue'),
      icon: QrCode,
      hidden: !active,
      onClick: () => onIssueCode(employee),
    },
    {
      label: t('revoke.action'),
      icon: Ban,
      hidden: codeState !== 'active',
      onClick: () => onEndAccess(employee, 'revoke'),
    },
    {
      label: t('exportData'),
      icon: Download,
      onClick: () => downloadFile({ path: `/employees/${id}/export`, fileName: `${name}.zip` }),
    },
    { label: t('activate'), icon: UserCheck, hidden: active || deleted, onClick: activateEmployee },
    {
      label: t('deactivate.action'),
      icon: UserX,
      hidden: !active,
      onClick: () => onEndAccess(employee, 'deactivate'),
    },
    {
      label: t('delete.action'),
      icon: Trash2,
      hidden: deleted,
      destructive: true,
      onClick: () => onEndAccess(employee, 'delete'),
    },
  ];
  return <RowMenu name={name} items={items} />;
}
