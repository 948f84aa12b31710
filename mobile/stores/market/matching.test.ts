import { anOffer } from '@/testing/offers';
import { createSieve, NO_FILTERS } from './matching';

const product = (id, category, en, fr, es, ...synonyms) => [id, { id, category, names: { en, fr, es }, synonyms }];
const products = new Map([
  product('pineapple', 'tropical', 'Pineapple', 'Ananas', 'Piña'),
  product('spinach', 'leafy', 'Spinach', 'Épinard', 'Espinaca'),
  product('peach', 'stoneFruit', 'Peach', 'Pêche', 'Melocotón', 'Durazno'),
  product('avocado', 'tropical', 'Avocado', 'Avocat', 'Aguacate', 'Palta'),
]);
const offers = [
  anOffer({ id: 'pineapple', productId: 'pineapple', origin: 'CR' }),
  anOffer({ id: 'spinach', productId: 'spinach', organic: true }),
  anOffer({ id: 'peach', productId: 'peach', qualityClass: 'Extra' }),
  anOffer({
    id: 'hass',
    productId: 'avocado',
    variety: 'Hass',
    caliber: '16',
    supplierCompanyId: 'andes',
    supplierName: 'Andes Fruta',
  }),
  anOffer({ id: 'fuerte', productId: 'avocado', variety: 'Fuerte', caliber: '70 / 75 MM' }),
];

function found(search, filters = {}) {
  const sieve = createSieve({ ...NO_FILTERS, ...filters }, search, products);
  return offers.flatMap((offer) => sieve(offer.productId, [offer])).map(({ id }) => id);
}

test.each([
  ['pina', ['pineapple']],
  ['peche', ['peach']],
  ['DURAZNOS', ['peach']],
  ['peaches', ['peach']],
  ['palta', ['hass', 'fuerte']],
  ['avo has', ['hass']],
  ['  andes   aguacate ', ['hass']],
  ['andes peach', []],
])('searching "%s"', (search, ids) => expect(found(search)).toEqual(ids));

test.each([
  [{ category: 'tropical' }, ['pineapple', 'hass', 'fuerte']],
  [{ productId: 'avocado', supplierId: 'andes' }, ['hass']],
  [{ origin: 'CR' }, ['pineapple']],
  [{ caliber: '70/75 mm' }, ['fuerte']],
  [{ qualityClass: 'Extra' }, ['peach']],
  [{ organic: true }, ['spinach']],
])('filtering by %j', (filters, ids) => expect(found('', filters)).toEqual(ids));
