import { Button } from '@mantine/core';
import { SearchX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

type NoMatchesProps = { title?: string; onResetFilters: () => void };

/** The empty state of a filtered list. */
export function NoMatches({ title, onResetFilters }: NoMatchesProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="planned"
      title={title ?? t('states.noMatches')}
      action={
        <Button variant="default" onClick={onResetFilters}>
          {t('actions.resetFilters')}
        </Button>
      }
    />
  );
}
