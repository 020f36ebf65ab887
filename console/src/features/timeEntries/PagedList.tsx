import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { NextPageButton } from '../../components/NextPageButton';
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
        <NextPageButton query={query} />
      </>
    );
  }

  return <QueryState query={query}>{renderPages}</QueryState>;
}
