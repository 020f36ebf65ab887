import { Button, Group } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import i18next from 'i18next';
import { Check, CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

const undoTimeoutMs = 10_000;

function showNotification(message: ReactNode, color: 'green' | 'red', autoClose: number) {
  return notifications.show({
    message,
    color,
    autoClose,
    icon: color === 'green' ? <Check /> : <CircleAlert />,
    withBorder: true,
    role: color === 'green' ? 'status' : 'alert',
    closeButtonProps: { 'aria-label': i18next.t('actions.close') },
    styles: { description: { color: 'var(--kz-text)' }, icon: { color: 'var(--kz-on-primary)' } },
  });
}

export function notifySuccess(message: string) {
  showNotification(message, 'green', 4_000);
}

export function notifyError(message: string) {
  showNotification(message, 'red', 10_000);
}

type UndoOptions = {
  message: string;
  onUndo: () => Promise<unknown>;
  /** From `useErrorText`; translates a rejection of `onUndo`. */
  getErrorMessage: (error: unknown) => string;
};

export function notifyWithUndo({ message, onUndo, getErrorMessage }: UndoOptions) {
  function handleUndo() {
    notifications.hide(notificationId);
    onUndo().catch(error => notifyError(getErrorMessage(error)));
  }
  const notificationId = showNotification(
    <Group justify="space-between" wrap="nowrap" gap="xs">
      {message}
      <Button variant="light" size="xs" flex="none" onClick={handleUndo}>
        {i18next.t('actions.undo')}
      </Button>
    </Group>,
    'green',
    undoTimeoutMs,
  );
}
