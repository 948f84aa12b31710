import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { orderKeys } from '@/services/live-orders';
import { getOrderSummary, listOrders } from '@/services/orders';
import { keepFinished } from '@/stores/orders';
import { useKept } from './useKept';
import { isNarrowed, type SideFilters } from './useOrderFilters';
import { useOrderMatcher } from './useOrderMatcher';

const PAGE_SIZE = 50;

/** The Finished tab's orders and figures. When the server is out of reach, the device's copy is searched instead. */
export function useFinishedOrders(filters: SideFilters) {
  const { kept } = useKept();
  const list = usePagedQuery(
    orderKeys.pages(filters),
    (cursor, signal) => listOrders({ ...filters, cursor, limit: PAGE_SIZE }, signal),
    { keepPrevious: true },
  );
  const summary = useQuery({
    queryKey: orderKeys.summary(filters),
    queryFn: ({ signal }) => getOrderSummary(filters, signal),
    placeholderData: keepPreviousData,
  });

  const { side } = filters;
  const { items, dataUpdatedAt, hasNextPage } = list;
  const isWholeList = list.data !== undefined && !list.isPlaceholderData && !isNarrowed(filters);
  useEffect(() => {
    if (isWholeList) keepFinished(side, { orders: items, updatedAt: dataUpdatedAt, partial: hasNextPage });
  }, [isWholeList, side, items, dataUpdatedAt, hasNextPage]);

  const keptList = kept.lists[`${side}-finished`];
  const copyHasMore = isWholeList && list.error !== null && (keptList?.orders.length ?? 0) > items.length;
  const copy = !list.data || copyHasMore ? keptList : undefined;
  const matches = useOrderMatcher(filters);
  const orders = useMemo(() => copy?.orders.filter(matches) ?? items, [copy, matches, items]);
  return {
    orders,
    // Figures that could not be read again may not count all of the copy's orders.
    summary: copyHasMore && summary.error ? undefined : summary.data,
    /** The figures still belong to the previous filter. */
    summaryIsBehind: summary.isPlaceholderData,
    partial: Boolean(list.error && copy?.partial),
    updatedAt: copy?.updatedAt ?? dataUpdatedAt,
    isLoading: list.isLoading || list.isPlaceholderData,
    isFetchingNextPage: list.isFetchingNextPage,
    error: list.error ?? (orders.length > 0 ? summary.error : null),
    loadMore: list.loadMore,
    refetch: () => Promise.all([list.refetch(), summary.refetch()]),
  };
}
