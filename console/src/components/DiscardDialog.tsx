import { Button, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Dialog, DialogFooter } from './Dialog';

type DiscardDialogProps = { onDiscard: () => void; onClose: () => void };

/** Asks before typed input is dropped. Exactly one of the two callbacks is called. */
export function DiscardDialog({ onDiscard, onClose }: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('discard.title')} onClose={onClose} size={440} layout="compact">
      <Text>{t('discard.message')}</Text>
      <DialogFooter>
        <Button variant="default" onClick={onClose} data-autofocus>
          {t('discard.cancel')}
        </Button>
        <Button color="red" onClick={onDiscard}>
          {t('discard.confirm')}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
