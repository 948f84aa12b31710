import { linkedPair, newBuyer, newSupplier, placeOrder, publishOffer } from './support/actors';
import { expect, press, shown, test } from './support/test';

const tab = (page, name) => page.getByRole('tab', { name, exact: true });

test('an order shows live on the tabs, in the inbox and by mail, and is read once opened', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const offer = await publishOffer(supplier);
  const page = await open(supplier, '/supplier/activity');
  await press(page, 'Mark all as read');
  await expect(tab(page, 'Activity')).toBeVisible();

  const order = await placeOrder(buyer, offer);
  await expect(tab(page, 'Activity, 1 unread')).toBeVisible();
  await expect(tab(page, 'Orders, 1 unread')).toBeVisible();
  expect(await server.nextMail(supplier.email, /New order/)).toContain(`${server.url}/orders/${order.id}`);

  await shown(page, 'New order with Halles Martin').click();
  await expect(page).toHaveURL(`/orders/${order.id}`);
  await press(page, 'Back');
  await expect(tab(page, 'Activity')).toBeVisible();
  await expect(tab(page, 'Orders')).toBeVisible();
});

test('a link request reaches an admin who is on the other side, and opens Partners', async ({ server, open }) => {
  const [buyer, supplier] = await Promise.all([newBuyer(server), newSupplier(server)]);
  const page = await open(supplier, '/buyer/activity');
  await expect(shown(page, 'Nothing new yet.')).toBeVisible();
  await buyer.post('/partner-links', { buyerCompanyId: buyer.company.id, supplierCompanyId: supplier.company.id });
  await shown(page, 'Halles Martin asks to trade with you').click();
  await expect(page).toHaveURL('/partners');
  await expect.poll(() => supplier.get('/activity/unread')).toEqual({ items: [] });
});
