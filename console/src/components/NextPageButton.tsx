import { Button, Center } from '@mantine/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../api/useErrorText';
import { Notice } from './Notice';

/** Loads the next page of `query`, and names the cause if that fails. */
export function NextPageButton({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorText();
  if (!query.hasNextPage) return null;
  return (
    <>
      {query.isFetchNextPageError && (
        <Notice tone="missed" mt="md">
          {getErrorMessage(query.error)}
        </Notice>
      )}
      <Center mt="md">
        <Button
          variant="default"
          loading={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}
        >
          {t('actions.loadMore')}
        </Button>
      </Center>
    </>
  );
}
