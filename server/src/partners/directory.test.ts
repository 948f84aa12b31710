import { beforeAll, describe, expect, it } from 'vitest';
import { useWorld } from '../../test/world';

const world = useWorld();
let viewer;
const names = async (query) => (await viewer.all('/companies', query)).map(({ name }) => name);

beforeAll(async () => {
  viewer = await world.company({ name: 'Viewer' });
  for (const profile of [
    { name: 'Agrícola Piña', type: 'producer', country: 'ES', city: 'Málaga', vatNumber: 'ESB123' },
    { name: 'PIÑA Export', type: 'importer', country: 'ES' },
    { name: 'Pinault & Fils', city: 'Lyon' },
    { name: 'La Piña Dorada' },
    { name: 'Pêche 100% Drôme' },
  ]) {
    await world.company(profile);
  }
});

describe('the directory', () => {
  it('ignores case and accents, and puts names that begin with the search first', async () => {
    const expected = ['PIÑA Export', 'Pinault & Fils', 'Agrícola Piña', 'La Piña Dorada'];
    for (const limit of [1, 2, 3, 100]) expect(await names({ q: 'pina', limit })).toEqual(expected);
    expect(await names({ q: ' PECHE ' })).toEqual(['Pêche 100% Drôme']);
  });

  it('finds words in any order, a city and a VAT number, and filters', async () => {
    expect(await names({ q: 'malaga piña' })).toEqual(['Agrícola Piña']);
    expect(await names({ q: 'esb123' })).toEqual(['Agrícola Piña']);
    expect(await names({ country: 'es', limit: 1 })).toEqual(['Agrícola Piña', 'PIÑA Export']);
    expect(await names({ q: 'pina', type: 'producer' })).toEqual(['Agrícola Piña']);
  });

  it('takes wildcards as text, and refuses a bad filter or cursor', async () => {
    expect(await names({ q: '%' })).toEqual(['Pêche 100% Drôme']);
    expect(await names({ q: 'p_na' })).toEqual([]);
    for (const query of [{ type: 'bank' }, { cursor: 'x' }])
      expect((await viewer.get('/companies', query)).status).toBe(422);
  });

  it('shows the public profile and only the caller’s own links', async () => {
    const [grower, rival] = await Promise.all([
      world.company({ name: 'Huerta Sol', address: 'Camí 4' }),
      world.company(),
    ]);
    await world.link(rival, grower);
    const { id } = await grower.ok.post('/partner-links', {
      buyerCompanyId: viewer.companyId,
      supplierCompanyId: grower.companyId,
    });
    expect(await viewer.all('/companies', { q: 'huerta' })).toEqual([
      {
        id: grower.companyId,
        name: 'Huerta Sol',
        type: 'wholesaler',
        country: 'FR',
        city: '',
        vatNumber: '',
        links: [{ id, side: 'buyer', status: 'requested', requestedSide: 'supplier' }],
      },
    ]);
  });

  it('pages through namesakes, and leaves out a closed company', async () => {
    const [closed] = await Promise.all([1, 2, 3, 4].map(() => world.company({ name: 'Martin' })));
    await closed.ok.delete(`/companies/${closed.companyId}`);
    expect(await names({ q: 'martin', limit: 1 })).toEqual(['Martin', 'Martin', 'Martin']);
    expect((await viewer.get(`/companies/${closed.companyId}`)).status).toBe(404);
  });
});

describe('a company link', () => {
  it('stays the same until it is replaced, and opening it links nobody', async () => {
    const owner = await world.company({ name: 'Stand 12' });
    const [first, again] = await Promise.all([owner.ok.get('/company-link'), owner.ok.get('/company-link')]);
    expect(again).toEqual(first);
    expect(first.url).toBe(`${world.url}/connect/${first.code}`);
    expect(await viewer.ok.get(`/company-links/${first.code.toUpperCase()}`)).toMatchObject({
      name: 'Stand 12',
      links: [],
    });

    const next = await owner.ok.post('/company-link');
    expect((await viewer.get(`/company-links/${first.code}`)).body.code).toBe('unknown_company_link');
    expect((await viewer.get(`/company-links/${next.code}`)).status).toBe(200);
    expect(await owner.all('/partner-links')).toEqual([]);
  });
});
