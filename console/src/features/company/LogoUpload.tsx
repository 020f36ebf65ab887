import { Button, FileButton, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ImageIcon, Upload } from 'lucide-react';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useCompany } from '../../api/session';
import { useApiMutation } from '../../api/useApiMutation';
import { useErrorText } from '../../api/useErrorText';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { notifySuccess } from '../../components/notifications';
import classes from './CompanyPage.module.css';

const maxLogoBytes = 2 * 1024 * 1024;

function uploadLogo(file: File) {
  const body = new FormData();
  body.set('file', file);
  return api.put('/company/logo', { body });
}

export function LogoUpload() {
  const { t } = useTranslation(['company', 'common']);
  const { logoId } = useCompany();
  const { getErrorMessage } = useErrorText('company');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isConfirmingRemoval, removalDialog] = useDisclosure();
  const resetFileInputRef = useRef<() => void>(null);
  const upload = useApiMutation('company_changed', uploadLogo);
  const removal = useApiMutation('company_changed', () => api.delete('/company/logo'));

  function handleFile(file: File | null) {
    if (!file) return;
    // Without a reset, choosing the same file again fires no change event.
    resetFileInputRef.current?.();
    if (file.size > maxLogoBytes) return setErrorMessage(t('errors.image_too_large'));
    setErrorMessage(null);
    upload.mutate(file, {
      onSuccess: () => notifySuccess(t('logo.saved')),
      onError: error => setErrorMessage(getErrorMessage(error)),
    });
  }

  return (
    <>
      <Group>
        <div className={classes.logoFrame}>
          {logoId ? (
            <img src={`/api/company/logo?version=${logoId}`} alt={t('logo.title')} />
          ) : (
            <ImageIcon size={26} />
          )}
        </div>
        <Group gap={8}>
          <FileButton
            accept="image/png,image/jpeg"
            resetRef={resetFileInputRef}
            onChange={handleFile}
          >
            {buttonProps => (
              <Button
                variant="default"
                leftSection={<Upload />}
                loading={upload.isPending}
                data-path="logo"
                {...buttonProps}
              >
                {t('logo.upload')}
              </Button>
            )}
          </FileButton>
          {logoId && (
            <Button variant="subtle" color="red" onClick={removalDialog.open}>
              {t('common:actions.remove')}
            </Button>
          )}
        </Group>
      </Group>
      {errorMessage && <Notice tone="missed">{errorMessage}</Notice>}
      {isConfirmingRemoval && (
        <ConfirmDialog
          title={t('logo.removeTitle')}
          confirmLabel={t('common:actions.remove')}
          destructive
          onConfirm={removal.mutateAsync}
          onClose={removalDialog.close}
        >
          {t('logo.removeMessage')}
        </ConfirmDialog>
      )}
    </>
  );
}
