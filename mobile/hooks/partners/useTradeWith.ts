import type { PartnerLink } from '@fruit/domain/partners/links';
import { useInvalidateOn } from '@/hooks/useInvalidateOn';
import { useOfflineQuery } from '@/hooks/useOfflineQuery';
import { fetchTradeWith } from '@/services/partners';
import { PARTNERS } from './useLinks';

export function useTradeWith({ id, side, partner }: PartnerLink) {
  const queryKey = [PARTNERS, 'trade', id];
  useInvalidateOn('order:updated', queryKey);
  useInvalidateOn('link:updated', queryKey);
  return useOfflineQuery({ name: `trade-${id}`, queryKey, queryFn: () => fetchTradeWith(id, side, partner.id) });
}
