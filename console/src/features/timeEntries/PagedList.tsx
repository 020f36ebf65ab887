import { Button, Center } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../api/useErrorText';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';

type CursorPage = { items: unknown[]; nextCursor?: string };

type PagedListProps<Page extends CursorPage> = {
  queryKey: readonly ['timeEntries', ...unknown[]];
  fetchPage: (cursor: string | undefined) => Promise<Page>;
  emptyState: ReactNode;
  children: (items: Page['items'], firstPage: Page) => ReactNode;
};

/** A cursor-paged list in each of its states, with a button for the next page. */
export function PagedList<Page extends CursorPage>(props: PagedListProps<Page>) {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorText();
  const query = useInfiniteQuery({
    queryKey: props.queryKey,
    queryFn: ({ pageParam }) => props.fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
  });

  function renderPages({ pages }: { pages: Page[] }) {
    const [firstPage] = pages;
    if (!firstPage?.items.length) return props.emptyState;
    const items = pages.flatMap(page => page.items);
    return (
      <>
        {props.children(items, firstPage)}
        {query.isFetchNextPageError && (
          <Notice tone="missed" mt="md">
            {getErrorMessage(query.error)}
          </Notice>
        )}
        {query.hasNextPage && (
          <Center mt="md">
            <Button
              variant="default"
              loading={query.isFetchingNextPage}
              onClick={() => query.fetchNextPage()}
            >
              {t('actions.loadMore')}
            </Button>
          </Center>
        )}
      </>
    );
  }

  return <QueryState query={query}>{renderPages}</QueryState>;
}
