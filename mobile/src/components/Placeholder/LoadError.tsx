import { useTranslation } from 'react-i18next';
import { CircleAlert } from '../Icon/icons';
import { EmptyState } from './EmptyState';

/** Shown when the phone's own database can't be read. */
export function LoadError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      tone="missed"
      title={t('error.loadTitle')}
      message={t('error.loadMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
