import { anOffer } from '@/testing/offers';
import { OfferBook } from './book';
import { COPY_LIMIT, packMarket, unpackMarket } from './copy';

function storedCopyOf(offers) {
  const book = new OfferBook('EUR');
  offers.forEach((offer) => book.apply(offer));
  const text = JSON.stringify(packMarket(book.byProduct(), book.size, 0));
  return { text, offers: unpackMarket(JSON.parse(text)) };
}

const many = (count, fields) =>
  Array.from({ length: count }, (_, n) =>
    anOffer({
      id: String(n).padStart(36, '0'),
      productId: `product-${n % 150}`,
      pricePerPackage: 1 + n / 100,
      ...fields(n),
    }),
  );

test('offers come back as they were, values that look alike included', () => {
  const offers = [
    anOffer({ id: '1', variety: '12', sku: 'null', certificateIds: ['a', 'b'] }),
    anOffer({ id: '2', variety: 'a,b', caliber: '', organic: true }),
  ];
  expect(storedCopyOf(offers).offers).toEqual(offers);
});

test('of 50,000 offers the cheapest of every product are kept', () => {
  const { text, offers } = storedCopyOf(many(50_000, (n) => ({ termsTag: String(n).padStart(16, 't') })));
  expect(offers).toHaveLength(COPY_LIMIT);
  expect(new Set(offers.map((offer) => offer.productId)).size).toBe(150);
  expect(Math.max(...offers.map((offer) => Number(offer.id)))).toBeLessThan(COPY_LIMIT + 150);
  expect(text.length).toBeLessThan(2_100_000);
});

test('long texts shorten the copy and do not swell it', () => {
  const { text, offers } = storedCopyOf(
    many(10_000, (n) => ({ variety: String(n).padEnd(120, 'v'), packaging: String(n).padEnd(120, 'p') })),
  );
  expect(offers.length).toBeLessThan(10_000);
  expect(text.length).toBeLessThan(2_100_000);
});

test('a copy with other fields is not read', () => {
  const copy = packMarket(new Map([['apple', [anOffer()]]]), 1, 0);
  expect(unpackMarket({ ...copy, fields: copy.fields.toReversed() })).toBeNull();
});
