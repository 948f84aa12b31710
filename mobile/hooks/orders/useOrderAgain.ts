import type { Order } from '@fruit/domain/orders/schema';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { ApiError } from '@/services/api-error';
import { getOffer } from '@/services/market';
import { showToast } from '@/stores/toast';

async function isOnMarket(offerId: string | null): Promise<boolean> {
  try {
    return offerId !== null && (await getOffer(offerId)).status === 'live';
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return false;
    throw error;
  }
}

/** Opens the sheet for the same offer, or Compare for the product once that offer is gone. */
export function useOrderAgain({ id, offerId, offerSnapshot }: Order) {
  const { t } = useTranslation('orders');
  return useAction(
    () => isOnMarket(offerId),
    (onMarket) => {
      if (!onMarket && offerId) showToast(t('again.offerGone'), 'info');
      router.push(onMarket ? `/orders/new?offerId=${offerId}&from=${id}` : `/compare/${offerSnapshot.productId}`);
    },
  );
}
