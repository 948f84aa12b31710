import { orderMatcher } from '@fruit/domain/orders/history-rules';
import { useMemo } from 'react';
import { useLinks } from '@/hooks/partners/useLinks';
import type { SideFilters } from './useOrderFilters';

/** Tells whether an order that is on the device passes the filters. */
export function useOrderMatcher(filters: SideFilters) {
  const links = useLinks().data;
  return useMemo(
    () => orderMatcher(filters, new Map(links?.map(({ partner }) => [partner.id, partner.name]))),
    [filters, links],
  );
}
