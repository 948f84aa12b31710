import type { Page } from '@fruit/domain/paging';
import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryClient, refetchChanged } from '@/services/query-client';

/** A list that the server sends in pages. With `keepPrevious`, the old rows stay while another key loads. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>,
  { enabled = true, keepPrevious = false } = {},
) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    enabled,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  // A list says only once that its end is reached, so the next page goes ahead of a refetch.
  async function loadMore() {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    const cancelsRefetch = queryClient.isFetching({ queryKey, exact: true }) > 0;
    await query.fetchNextPage();
    if (cancelsRefetch) await refetchChanged(queryKey);
  }
  return { ...query, items, loadMore };
}
