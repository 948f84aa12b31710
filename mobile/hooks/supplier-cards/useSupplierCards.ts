import type { SupplierCard } from '@fruit/domain/supplier-cards/schema';
import { useInvalidateOn } from '@/hooks/useInvalidateOn';
import { useOfflineQuery } from '@/hooks/useOfflineQuery';
import { queryClient } from '@/services/query-client';
import { fetchSupplierCards } from '@/services/supplier-cards';

const CARDS = ['supplier-cards'];

/** Every card is loaded together, so that all of them can be read offline. */
export function useSupplierCards() {
  useInvalidateOn('link:updated', CARDS);
  return useOfflineQuery({
    name: 'supplier-cards',
    queryKey: CARDS,
    queryFn: ({ signal }) => fetchSupplierCards(signal),
  });
}

/** `data` is null for a company that has no card. */
export function useSupplierCard(supplierId: string | undefined) {
  const query = useSupplierCards();
  return { ...query, data: query.data && (query.data.find(({ id }) => id === supplierId) ?? null) };
}

export function rememberCard(card: SupplierCard): void {
  queryClient.setQueryData<SupplierCard[]>(
    CARDS,
    (cards) => cards && [...cards.filter(({ id }) => id !== card.id), card],
  );
}

export const refreshCards = () => queryClient.invalidateQueries({ queryKey: CARDS });
