import type { Tender } from '@fruit/domain/tenders/schema';
import { queryClient } from '@/services/query-client';

export const tenderKeys = {
  all: ['tenders'],
  lists: ['tenders', 'list'],
  detail: (id: string) => ['tenders', 'detail', id],
};

export const refreshTenders = (): void => void queryClient.invalidateQueries({ queryKey: tenderKeys.all });

/** Shows what the server just answered, and has the lists follow. */
export function showTender(tender: Tender): void {
  queryClient.setQueryData(tenderKeys.detail(tender.id), tender);
  refreshTenders();
}
