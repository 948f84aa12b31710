import { router } from 'expo-router';

export const openOffer = (id: string) => router.push({ pathname: '/offers/[id]', params: { id } });
export const openOrderSheet = (offerId: string) => router.push({ pathname: '/orders/new', params: { offerId } });
export const openCompare = (productId: string) =>
  router.push({ pathname: '/compare/[productId]', params: { productId } });
