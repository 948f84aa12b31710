import { expect, it } from 'vitest';
import { useWorld } from '../../test/world';
import { stockCatalog } from './products';
import { STARTER_PRODUCTS } from './starter';

const world = useWorld();

it('lists the whole starter catalogue outside demo mode, page by page', async () => {
  const products = await (await world.company()).all('/products', { limit: 70 });
  expect(products).toEqual(expect.arrayContaining(STARTER_PRODUCTS));
  expect(new Set(products.map(({ id }) => id)).size).toBe(products.length);
});

it.each([
  ['pina', 'Pineapple'],
  ['peche', 'Peach'],
  ['PALTA', 'Avocado'],
  ['aubergines', 'Eggplant'],
  ['orange', 'Orange'],
])('finds %s first as %s', async (q, name) => {
  expect((await (await world.company()).ok.get('/products', { q })).items[0].name).toBe(name);
});

it('adds a missing product, which other companies then find', async () => {
  const [supplier, other] = await Promise.all([world.company(), world.company()]);
  const { status, body } = await supplier.post('/products', { name: ' Jabuticaba ', category: 'berries' });
  expect([status, body]).toMatchObject([201, { name: 'Jabuticaba', names: { fr: 'Jabuticaba' }, icon: 'berry:blue' }]);
  expect((await other.ok.get('/products', { q: 'jabuti' })).items).toEqual([body]);
});

it.each([
  ['AVOCADO', 'avocado'],
  ['Peches', 'peach'],
  ['Tomatoes', 'tomato'],
  ['palta', 'avocado'],
  ['chou fleur', 'cauliflower'],
])('refuses %s as a duplicate of %s', async (name, productId) => {
  const { status, body } = await (await world.company()).post('/products', { name, category: 'tropical' });
  expect([status, body]).toMatchObject([
    409,
    { code: 'product_exists', params: { productId }, fields: { name: expect.any(String) } },
  ]);
});

it('makes one product of spellings that arrive at once', async () => {
  const names = ['Cupuaçu', 'CUPUACU', 'cupuacus', 'Cupuaçús'];
  const suppliers = await Promise.all(names.map(() => world.company()));
  const answers = await Promise.all(
    suppliers.map((supplier, index) => supplier.post('/products', { name: names[index], category: 'tropical' })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
});

it('refuses a name without letters, an unknown category and a member who only buys', async () => {
  const admin = await world.company();
  const { status, body } = await admin.post('/products', { name: '12 %', category: 'tools' });
  expect([status, Object.keys(body.fields)]).toEqual([422, ['name', 'category']]);
  const buyer = await world.colleague(admin, 'buyer');
  expect((await buyer.post('/products', { name: 'Salak', category: 'tropical' })).status).toBe(403);
});

it('repairs the starter list when two processes start at once', async () => {
  const { db } = world.services;
  await db.deleteFrom('products').where('category', '=', 'herbs').execute();
  await db.updateTable('products').set({ name_fr: 'Pom' }).where('id', '=', 'apple').execute();
  await Promise.all([stockCatalog(db), stockCatalog(db)]);
  expect(await (await world.company()).all('/products')).toEqual(expect.arrayContaining(STARTER_PRODUCTS));
});
