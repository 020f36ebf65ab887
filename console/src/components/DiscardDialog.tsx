import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

type DiscardDialogProps = { onDiscard: () => void; onClose: () => void };

export function DiscardDialog({ onDiscard, onClose }: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('discard.title')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      destructive
      onConfirm={onDiscard}
      onClose={onClose}
    >
      {t('discard.message')}
    </ConfirmDialog>
  );
}
