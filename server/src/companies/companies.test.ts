import { expect, it } from 'vitest';
import { useWorld } from '../../test/world';

const world = useWorld();
const PROFILE = { name: ' Primeurs  Réunis ', type: 'retailer', country: 'fr', currency: 'eur', preferredUnit: 'kg' };

it('makes the creator its admin, on the same token and socket', async () => {
  const person = await world.signIn();
  const socket = await person.connect();
  expect((await person.get('/offers')).status).toBe(403);
  const { status, body } = await person.post('/companies', PROFILE);
  expect([status, body]).toMatchObject([
    201,
    { name: 'Primeurs Réunis', country: 'FR', currency: 'EUR', timeZone: 'UTC' },
  ]);
  expect((await person.ok.get('/me')).member).toMatchObject({ companyId: body.id, role: 'admin', active: true });
  await person.ok.patch(`/companies/${body.id}`, { city: 'Lyon' });
  await expect.poll(() => socket.received('company:updated')).toEqual([{ id: body.id }]);
});

it('names every bad field and creates nothing', async () => {
  const person = await world.signIn();
  const { status, body } = await person.post('/companies', {
    ...PROFILE,
    name: ' ',
    country: 'XX',
    type: undefined,
    timeZone: 'Mars',
  });
  expect(status).toBe(422);
  expect(body.fields).toEqual({
    name: 'This is required.',
    type: 'This is required.',
    country: 'Choose a country.',
    timeZone: 'This time zone is not known.',
  });
  expect((await person.ok.get('/me')).company).toBeNull();
});

it('lets a person belong to one company, even when asked twice at once', async () => {
  const person = await world.signIn();
  const answers = await Promise.all([person.post('/companies', PROFILE), person.post('/companies', PROFILE)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
});

it('changes only the given fields, never the currency, and never another company', async () => {
  const [admin, stranger] = await Promise.all([world.company({ city: 'Lyon' }), world.company()]);
  const changed = await admin.ok.patch(`/companies/${admin.companyId}`, { name: 'Renamed', currency: 'USD' });
  expect(changed).toEqual({ ...admin.company, name: 'Renamed' });
  expect((await stranger.patch(`/companies/${admin.companyId}`, { name: 'Mine' })).status).toBe(404);
});

it('closes a company without orders, which frees its member', async () => {
  const admin = await world.company();
  expect((await admin.delete(`/companies/${admin.companyId}`)).status).toBe(204);
  expect((await admin.post('/companies', PROFILE)).status).toBe(201);
});

it('describes its routes in the OpenAPI document', async () => {
  const document = await (await fetch(`${world.url}/openapi.json`)).json();
  expect(document.paths['/api/companies'].post.requestBody.content['application/json'].schema.required).toContain(
    'name',
  );
});
