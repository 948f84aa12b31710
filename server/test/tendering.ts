import { HOUR_MS } from '@fruit/domain/dates';

export const tenderFields = (world, suppliers, fields = {}) => ({
  productId: 'apple',
  caliber: '70/75',
  packaging: 'Carton',
  packages: 100,
  netWeightKg: 10,
  deliveryFrom: world.dateIn(2),
  deliveryTo: world.dateIn(4),
  deadline: new Date(world.clock.now() + HOUR_MS).toISOString(),
  targetPrice: 98765.43,
  invitedSupplierIds: suppliers.map(({ companyId }) => companyId),
  ...fields,
});

/** A buyer's tender, with two linked suppliers invited and an hour to go. */
export async function tendering(world, fields = {}) {
  const { buyer, supplier: first, link } = await world.pair();
  const second = await world.company();
  await world.link(buyer, second);
  const tender = await buyer.ok.post('/tenders', tenderFields(world, [first, second], fields));
  const path = `/tenders/${tender.id}`;
  return {
    buyer,
    first,
    second,
    tender,
    path,
    bid: (supplier, pricePerPackage, rest = {}) =>
      supplier.post(`${path}/bids`, { pricePerPackage, packages: 100, ...rest }),
    award: ({ body }, headers?) => buyer.post(`${path}/award`, { bidId: body.id }, headers),
    endFirstLink: () => buyer.ok.patch(`/partner-links/${link.id}/status`, { status: 'ended' }),
  };
}
