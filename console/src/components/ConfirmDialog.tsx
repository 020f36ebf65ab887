import { Button, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../api/useErrorText';
import type { Namespace } from '../i18n/namespaces';
import { Dialog, DialogFooter } from './Dialog';
import { Notice } from './Notice';

type ConfirmDialogProps = {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  namespace?: Namespace;
  /** The dialog closes when this resolves, and shows the cause when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
  children: ReactNode;
};

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, confirmLabel, cancelLabel, destructive, namespace, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorText(namespace);
  const confirmation = useMutation({ mutationFn: async () => onConfirm() });

  // A sent request cannot be cancelled, and closing would hide its failure.
  function requestClose() {
    if (!confirmation.isPending) onClose();
  }

  return (
    <Dialog title={title} onClose={requestClose} size={440} layout="compact">
      <Text component="div">{props.children}</Text>
      {confirmation.isError && (
        <Notice tone="missed" mt="md">
          {getErrorMessage(confirmation.error)}
        </Notice>
      )}
      <DialogFooter>
        <Button variant="default" onClick={requestClose} data-autofocus>
          {cancelLabel ?? t('actions.cancel')}
        </Button>
        <Button
          color={destructive ? 'red' : undefined}
          loading={confirmation.isPending}
          onClick={() => confirmation.mutate(undefined, { onSuccess: onClose })}
        >
          {confirmLabel}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
