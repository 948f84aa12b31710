import type { Side } from '@fruit/domain/accounts/roles';
import type { Tender } from '@fruit/domain/tenders/schema';
import type { QueryKey } from '@tanstack/react-query';
import { useInvalidateOn } from '@/hooks/useInvalidateOn';
import { queryClient } from '@/services/query-client';

export const tenderKeys = {
  all: ['tenders'],
  awaiting: ['tenders', 'awaiting'],
  list: (side: Side) => ['tenders', 'list', side],
  detail: (id: string) => ['tenders', 'detail', id],
};

/** Gives the key back, and has its query follow the server's events. */
export function useLiveTenderKey(queryKey: QueryKey): QueryKey {
  useInvalidateOn('tender:updated', queryKey);
  useInvalidateOn('link:updated', queryKey);
  return queryKey;
}

export const refreshTenders = (): void => void queryClient.invalidateQueries({ queryKey: tenderKeys.all });

/** Shows what the server just answered, and has the lists follow. */
export function showTender(tender: Tender): void {
  queryClient.setQueryData(tenderKeys.detail(tender.id), tender);
  refreshTenders();
}
