import type { Side } from '@fruit/domain/accounts/roles';
import { compareKeys, fold } from '@fruit/domain/text';
import { useMemo } from 'react';
import { useProductName } from '@/hooks/catalog/useProductName';
import { useOfflineQuery } from '@/hooks/useOfflineQuery';
import { orderKeys } from '@/services/live-orders';
import { getOrderChoices } from '@/services/orders';

/** The partners and products that occur in one side's orders, as options for the filters. */
export function useOrderChoices(side: Side) {
  const productName = useProductName();
  const { data } = useOfflineQuery({
    name: `order-choices-${side}`,
    queryKey: orderKeys.choices(side),
    queryFn: () => getOrderChoices(side),
  });
  return useMemo(
    () => ({
      partners: data?.partners.map(({ id, name }) => ({ value: id, label: name })) ?? [],
      products: (data?.productIds ?? [])
        .map((id) => ({ value: id, label: productName(id) }))
        .sort((a, b) => compareKeys(fold(a.label), fold(b.label))),
    }),
    [data, productName],
  );
}
