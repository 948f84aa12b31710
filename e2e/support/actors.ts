import { randomUUID } from 'node:crypto';
import type { Role } from '@fruit/domain/accounts/roles';
import { addDays } from '@fruit/domain/dates';
import { createClient } from '../../server/test/client';
import type { RunningServer } from './server';

export type Person = ReturnType<typeof personOn>;
export type Actor = Awaited<ReturnType<typeof asMember>>;

export const newAddress = (name = 'trader') => `${name}-${randomUUID().slice(0, 8)}@example.com`;
export const inDays = (days: number) => addDays(new Date().toISOString().slice(0, 10), days);

/** Someone who calls the API. A refusal throws; paths are given without `/api`. */
function personOn(server: RunningServer, email: string, token?: string) {
  return { server, email, token, home: '/', ...createClient(server.url, token).ok };
}

async function asMember(person: Person, home = '/') {
  const { member, company } = await person.get('/me');
  return { ...person, member, company, home };
}

/** Signs in with the mailed code, or at once on the demo server. */
export async function signIn(server: RunningServer, email = newAddress()): Promise<Person> {
  const stranger = personOn(server, email);
  const first = await stranger.post('/auth/signin', { email });
  const { token } = first.token
    ? first
    : await stranger.post('/auth/signin', { email, code: await server.signInCode(email) });
  return personOn(server, email, token);
}

export const signInMember = async (server: RunningServer, email: string) => asMember(await signIn(server, email));

async function newAdmin(server: RunningServer, home: string, company: object) {
  const person = await signIn(server);
  await person.post('/companies', { country: 'ES', currency: 'EUR', preferredUnit: 'kg', ...company });
  return asMember(person, home);
}

/** The admin of a new company, whose page opens on Market. */
export const newBuyer = (server: RunningServer, company = {}) =>
  newAdmin(server, '/buyer/market', { name: 'Halles Martin', type: 'wholesaler', ...company });

/** The admin of a new company, whose page opens on Supplier home. */
export const newSupplier = (server: RunningServer, company = {}) =>
  newAdmin(server, '/supplier/home', { name: 'Frutas del Sur', type: 'producer', ...company });

export async function newColleague(admin: Actor, role: Role) {
  const email = newAddress(role);
  const invite = await admin.post('/invites', { email, role });
  const person = await signIn(admin.server, email);
  await person.post(`/invites/${invite.id}/accept`);
  return asMember(person);
}

/** An active link, with these terms if any. */
export async function link(buyer: Actor, supplier: Actor, terms?: object) {
  const { id } = await buyer.post('/partner-links', {
    buyerCompanyId: buyer.company.id,
    supplierCompanyId: supplier.company.id,
  });
  if (terms) await supplier.put(`/partner-links/${id}/terms`, terms);
  return supplier.patch(`/partner-links/${id}/status`, { status: 'active' });
}

export async function linkedPair(server: RunningServer, terms?: object) {
  const [buyer, supplier] = await Promise.all([newBuyer(server), newSupplier(server)]);
  return { buyer, supplier, link: await link(buyer, supplier, terms) };
}

/** By default 50 packages of 10 kg of oranges at 12.00, 100 to a pallet. */
export async function publishOffer(supplier: Actor, { product = 'Orange', ...fields }: Record<string, unknown> = {}) {
  const { items } = await supplier.get(`/products?q=${encodeURIComponent(String(product))}`);
  return supplier.post('/offers', {
    productId: items[0].id,
    variety: 'Navelina',
    origin: 'ES',
    caliber: '3',
    packaging: 'Carton',
    netWeightKg: 10,
    packagesPerPallet: 100,
    pricePerPackage: 12,
    availablePackages: 50,
    ...fields,
  });
}

export const placeOrder = (buyer: Actor, offer: { id: string }, fields = {}) =>
  buyer.post('/orders', { offerId: offer.id, packages: 20, deliveryDate: inDays(2), ...fields });

export const moveOrder = (actor: Actor, order: { id: string }, status: string, fields = {}) =>
  actor.patch(`/orders/${order.id}/status`, { status, ...fields });
