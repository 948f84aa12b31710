import { expect, it } from 'vitest';
import { useWorld } from '../../test/world';

const world = useWorld();

it('counts live offers and the orders of this link alone, and keeps the orders when it ends', async () => {
  const { buyer, supplier, link } = await world.pair();
  const figures = (company) => company.ok.get(`/partner-links/${link.id}/figures`);
  expect(await figures(buyer)).toEqual({
    liveOffers: 0,
    orders: 0,
    openOrders: 0,
    confirmedPercent: null,
    lastOrder: null,
  });

  const offer = await world.offer(supplier, { availablePackages: 500 });
  await world.offer(supplier, { status: 'draft' });
  await world.offer(supplier, { availablePackages: 0 });
  const rival = await world.company();
  await world.link(rival, supplier);
  await world.order(rival, offer);

  const move = async (company, status) =>
    company.ok.patch(`/orders/${(await world.order(buyer, offer)).id}/status`, { status });
  const last = await world.order(buyer, offer, { deliveryDate: world.dateIn(9) });
  await world.finish({ buyer, supplier }, await world.order(buyer, offer));
  await move(supplier, 'confirmed');
  await move(supplier, 'rejected');
  await move(buyer, 'cancelled');

  const lastOrder = { id: last.id, number: last.number, deliveryDate: last.deliveryDate };
  const expected = { liveOffers: 1, orders: 5, openOrders: 2, confirmedPercent: 66.7, lastOrder };
  expect([await figures(buyer), await figures(supplier)]).toEqual([expected, expected]);
  expect(await buyer.all('/offers')).toHaveLength(expected.liveOffers);
  expect((await rival.get(`/partner-links/${link.id}/figures`)).status).toBe(404);

  await buyer.ok.patch(`/partner-links/${link.id}/status`, { status: 'ended' });
  expect(await figures(buyer)).toEqual({ ...expected, liveOffers: 0 });
});
