import { ActionIcon, Button } from '@mantine/core';
import { FileCheck, FileText, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { api } from '../../api/client';
import { useApiMutation } from '../../api/useApiMutation';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { notifySuccess } from '../../components/notifications';
import { DownloadButton } from './DownloadButton';
import { IssueDialog } from './IssueDialog';
import type { InvoiceDetail } from './queries';

export function DraftActions({ detail }: { detail: InvoiceDetail }) {
  const { t } = useTranslation(['invoices', 'common']);
  const navigate = useNavigate();
  const [openDialog, setOpenDialog] = useState<'issue' | 'delete' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const deletion = useApiMutation('invoices_changed', async () => {
    await api.delete('/invoices/{id}', { path: { id: detail.invoice.id } });
    notifySuccess(t('draft.deleted'));
    await navigate('/invoices', { replace: true });
  });

  return (
    <>
      <ActionIcon
        variant="default"
        size="input-sm"
        aria-label={t('draft.delete')}
        title={t('draft.delete')}
        onClick={() => setOpenDialog('delete')}
      >
        <Trash2 />
      </ActionIcon>
      <DownloadButton invoice={detail.invoice} file="preview" leftSection={<FileText />}>
        {t('draft.preview')}
      </DownloadButton>
      <Button leftSection={<FileCheck />} onClick={() => setOpenDialog('issue')}>
        {t('issue.open')}
      </Button>
      {openDialog === 'issue' && <IssueDialog detail={detail} onClose={closeDialog} />}
      {openDialog === 'delete' && (
        <ConfirmDialog
          destructive
          title={t('draft.delete')}
          confirmLabel={t('common:actions.delete')}
          namespace="invoices"
          onConfirm={deletion.mutateAsync}
          onClose={closeDialog}
        >
          {t('draft.deleteMessage')}
        </ConfirmDialog>
      )}
    </>
  );
}
