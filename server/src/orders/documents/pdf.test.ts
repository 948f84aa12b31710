import { expect, it, vi } from 'vitest';
import { readPdf } from '../../../test/documents';
import { certificateForm } from '../../../test/files';
import { useWorld } from '../../../test/world';
import { orderPdf } from './pdf/order-pdf';
import { readerIn } from './reader';

const world = useWorld();

const pdfOf = async (reader, { id }, query?) => readPdf(await reader.ok.get(`/orders/${id}/pdf`, query));

function expectAll(text, parts) {
  expect(
    parts.filter((part) => !text.includes(part)),
    text,
  ).toEqual([]);
}

async function finishedOrder() {
  world.clock.set('2031-01-10T23:30:00Z');
  const buyer = await world.company({
    name: 'Łódź Hurt',
    country: 'PL',
    address: 'ul. Źródłowa 14',
    vatNumber: 'PL725',
    displayName: 'Małgorzata',
    timeZone: 'America/Santiago',
  });
  const supplier = await world.company({ name: 'Şahin İhracat', country: 'DE', city: 'Köln', displayName: 'Şükrü' });
  const link = await world.link(buyer, supplier, {
    incoterm: 'DAP',
    place: 'Αθήνα',
    paymentDays: 30,
    priceAdjustmentPercent: -7.5,
  });
  const seller = await world.colleague(supplier, 'supplier');
  const certificate = await supplier.ok.post(
    '/certificates',
    certificateForm({ title: 'Анализ', expiresAt: '2031-06-30' }),
  );
  const goods = { productId: 'banana', variety: 'Cavendish', origin: 'EC', netWeightKg: 18.14, packagesPerPallet: 54 };
  const offer = await world.offer(supplier, {
    ...goods,
    pricePerPackage: 20,
    availablePackages: 500,
    certificateIds: [certificate.id],
  });
  const placed = await world.order(buyer, offer, {
    packages: 108,
    deliveryDate: '2031-01-12',
    reference: 'PO-77',
    note: 'Dock 4',
  });
  const order = await world.finish({ buyer, supplier: seller }, placed, {
    acceptedPackages: 54,
    note: 'One pallet chilled',
  });
  return { buyer, supplier, seller, link, certificate, offer, order };
}

it('prints the whole record, European names included, and never the list price', async () => {
  const { buyer, order } = await finishedOrder();
  const { pages, text, links } = await pdfOf(buyer, order);
  expect(pages).toHaveLength(1);
  expectAll(text, [
    `Order ${order.number}`,
    'Direct order · Buyer’s reference PO-77',
    'Łódź Hurt Şahin İhracat ul. Źródłowa 14 Poland VAT PL725 Köln, Germany',
    'Delivery on 12 Jan 2031 Final total Banana · Cavendish 999.00 EUR',
    'Ordered 108 2 1,959.12 kg 1,998.00 EUR',
    'Shortfall 54 1 979.56 kg 999.00 EUR',
    'Accepted 54 1 979.56 kg 999.00 EUR',
    'Origin Ecuador',
    'Price per package 18.50 EUR',
    'Price per kg 1.02 EUR',
    'Price per pallet 999.00 EUR',
    'Incoterm DAP Αθήνα',
    'Days to pay 30',
    'Buyer’s note Dock 4',
    'Certificate Анализ Valid until 30 Jun 2031',
    '10 Jan 2031, 20:30 Placed Małgorzata, Łódź Hurt',
    'Finished Małgorzata, Łódź Hurt One pallet chilled',
  ]);
  expect(text).not.toContain('20.00');
  expect(links).toEqual([`${world.url}/threads/new?offerId=${order.offerId}&orderId=${order.id}`]);
});

it('is in the member’s language, or in the one asked for', async () => {
  const { supplier, order } = await finishedOrder();
  await supplier.ok.patch('/me', { language: 'fr' });
  expectAll((await pdfOf(supplier, order)).text, [
    'Commande',
    'Livraison le 12 janv. 2031',
    'Banane',
    '1 998,00 EUR',
    'Équateur',
  ]);
  expectAll((await pdfOf(supplier, order, { language: 'es' })).text, ['Pedido', 'Aceptado 54', '999,00 EUR']);
});

it('keeps detail, PDF and export byte for byte, whatever happens to the offer, the companies and the people', async () => {
  const { buyer, supplier, seller, link, certificate, offer, order } = await finishedOrder();
  const paths = [
    `/orders/${order.id}`,
    `/orders/${order.id}/pdf`,
    '/orders/export?format=csv',
    '/orders/export?format=xlsx',
  ];
  const documents = () => Promise.all([buyer, supplier].flatMap((reader) => paths.map((path) => reader.ok.get(path))));
  const before = await documents();

  await supplier.ok.patch(`/offers/${offer.id}`, { netWeightKg: 5, variety: 'Renamed', pricePerPackage: 99 });
  await supplier.ok.delete(`/offers/${offer.id}`);
  await supplier.ok.delete(`/certificates/${certificate.id}`);
  for (const party of [buyer, supplier])
    await party.ok.patch(`/companies/${party.companyId}`, { name: 'New name', vatNumber: 'X1' });
  await supplier.ok.put(`/partner-links/${link.id}/terms`, { incoterm: 'EXW', paymentDays: 90 });
  await supplier.ok.delete(`/members/${seller.uid}`);
  await buyer.ok.patch(`/partner-links/${link.id}/status`, { status: 'ended' });
  world.clock.advance(20 * 86_400_000);

  expect(await documents()).toEqual(before);
});

it('gives the same bytes whatever its fonts have printed before', async () => {
  const { order } = await finishedOrder();
  const reader = readerIn('fr', 'Europe/Paris');
  await orderPdf({ ...order, note: 'Ǻ ﬁ ½ -> ´ ˙ 漢 e\u0301\u00a0' }, reader, world.url);
  vi.resetModules();
  const withUnusedFonts = await import('./pdf/order-pdf');

  expect(await orderPdf(order, reader, world.url)).toEqual(await withUnusedFonts.orderPdf(order, reader, world.url));
});

it('runs the longest notes over several pages and loses no word', async () => {
  const { buyer, supplier } = await world.pair();
  const words = (letter) => Array.from({ length: 380 }, (_, index) => `${letter}${index}`);
  const order = await world.order(buyer, await world.offer(supplier), { note: words('ż').join('\n') });
  await supplier.ok.patch(`/orders/${order.id}/status`, { status: 'rejected', note: words('ş').join(' ') });
  const { pages, text } = await pdfOf(buyer, order);
  expect(text.match(/[żş]\d+/g)).toEqual([...words('ż'), ...words('ş')]);
  expect(pages.at(-1)).toContain(`${order.number} · ${pages.length} / ${pages.length}`);
  expect(text).toContain('Nothing is due');
});

it('shows the price before a negotiation, and leaves out what a tender did not state', async () => {
  const { buyer, supplier } = await world.pair();
  const direct = await world.order(buyer, await world.offer(supplier));
  const print = async (order) => readPdf(await orderPdf(order, readerIn('en', 'UTC'), 'https://fruit.example'));

  const negotiated = await print({ ...direct, source: 'negotiation', pricePerPackage: 11 });
  expectAll(negotiated.text, ['Price per package 11.00 EUR', 'Price before negotiation 12.00 EUR', 'Total ordered']);

  const unknown = {
    id: null,
    origin: null,
    netWeightKg: null,
    packagesPerPallet: null,
    availablePackages: null,
    validUntil: null,
  };
  const awarded = await print({
    ...direct,
    source: 'tender',
    offerId: null,
    tenderId: 't1',
    offerSnapshot: { ...direct.offerSnapshot, ...unknown },
  });
  expect(awarded.text).toContain('Ordered 20 – – 240.00 EUR');
  expect(awarded.text).not.toMatch(/per kg|per pallet|null|NaN/);
  expect(awarded.links).toEqual(['https://fruit.example/tenders/t1']);
});

it('is for the order’s two parties alone', async () => {
  const [{ buyer, supplier }, stranger] = await Promise.all([world.pair(), world.company()]);
  const order = await world.order(buyer, await world.offer(supplier));
  expect((await stranger.get(`/orders/${order.id}/pdf`)).status).toBe(404);
  expect((await world.anonymous.get(`/orders/${order.id}/pdf`)).status).toBe(401);
});
