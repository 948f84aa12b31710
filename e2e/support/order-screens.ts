import type { Page } from '@playwright/test';
import { moveOrder } from './actors';

export const cards = (page: Page) => page.getByTestId('order-card').filter({ visible: true });
export const quantity = (page: Page) => page.getByLabel('Quantity', { exact: true });
export const confirmButton = (page: Page) => page.getByRole('button', { name: 'Confirm order' });
export const detail = (page: Page) => page.getByTestId('order-detail').filter({ visible: true });
export const sheetOf = (offer) => `/orders/new?offerId=${offer.id}`;
export const ordersOf = async (actor) => (await actor.get('/orders')).items;

export async function finish({ buyer, supplier }, order, reception = {}) {
  await moveOrder(supplier, order, 'confirmed');
  await moveOrder(supplier, order, 'delivered');
  return moveOrder(buyer, order, 'finished', reception);
}
