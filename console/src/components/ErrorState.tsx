import { Button } from '@mantine/core';
import { CircleAlert, RotateCw } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../api/useErrorText';
import type { Namespace } from '../i18n/namespaces';
import { EmptyState } from './EmptyState';

type ErrorStateProps = { error: unknown; onRetry: () => void; namespace?: Namespace };

export function ErrorState({ error, onRetry, namespace }: ErrorStateProps) {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorText(namespace);
  return (
    <div role="alert">
      <EmptyState
        icon={CircleAlert}
        tone="missed"
        title={t('states.loadFailed')}
        description={getErrorMessage(error)}
        action={
          <Button variant="default" leftSection={<RotateCw />} onClick={onRetry}>
            {t('actions.retry')}
          </Button>
        }
      />
    </div>
  );
}
