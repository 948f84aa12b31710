import { randomUUID } from 'node:crypto';
import { createClient } from './client';
import { openOutbox } from './outbox';

export const APPLES = {
  productId: 'apple',
  variety: 'Gala',
  origin: 'FR',
  caliber: '70/75',
  packaging: 'Carton',
  netWeightKg: 10,
  packagesPerPallet: 100,
  pricePerPackage: 12,
  availablePackages: 50,
};

export const newEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

/** Sets up people, companies, links, offers and orders through the API of any running server, as its users would. */
export function createTraders({ url, dataDir, now = Date.now }) {
  const mailsTo = openOutbox(dataDir);
  const anonymous = createClient(url);
  const lastCode = async (email) =>
    (await mailsTo(email)).map((mail) => /^\d{6,}/.exec(mail.subject)?.[0]).findLast(Boolean);
  const dateIn = (days) => new Date(now() + days * 86_400_000).toISOString().slice(0, 10);

  async function signIn(email = newEmail()) {
    await anonymous.ok.post('/auth/signin', { email });
    const { token } = await anonymous.ok.post('/auth/signin', { email, code: await lastCode(email) });
    return { ...createClient(url, token), email };
  }

  async function asMember(person) {
    const { member, company } = await person.ok.get('/me');
    return { ...person, uid: member.uid, companyId: company.id, company };
  }

  /** The admin of a new company. */
  async function company({ email, ...profile } = {}) {
    const admin = await signIn(email);
    const defaults = {
      name: `Company ${admin.email.slice(0, 4)}`,
      type: 'wholesaler',
      country: 'FR',
      currency: 'EUR',
      preferredUnit: 'kg',
    };
    await admin.ok.post('/companies', { ...defaults, ...profile });
    return asMember(admin);
  }

  async function colleague(admin, role) {
    const person = await signIn();
    const invite = await admin.ok.post('/invites', { email: person.email, role });
    await person.ok.post(`/invites/${invite.id}/accept`);
    return asMember(person);
  }

  async function link(buyer, supplier, terms?) {
    const { id } = await buyer.ok.post('/partner-links', {
      buyerCompanyId: buyer.companyId,
      supplierCompanyId: supplier.companyId,
    });
    if (terms) await supplier.ok.put(`/partner-links/${id}/terms`, terms);
    return supplier.ok.patch(`/partner-links/${id}/status`, { status: 'active' });
  }

  /** A buyer and a supplier with an active link. */
  async function pair(terms?) {
    const [buyer, supplier] = await Promise.all([company(), company()]);
    return { buyer, supplier, link: await link(buyer, supplier, terms) };
  }

  const offer = (supplier, fields = {}) => supplier.ok.post('/offers', { ...APPLES, ...fields });

  const order = (buyer, { id }, fields = {}) =>
    buyer.ok.post('/orders', { offerId: id, packages: 20, deliveryDate: dateIn(1), ...fields });

  async function finish({ buyer, supplier }, { id }, reception = {}) {
    await supplier.ok.patch(`/orders/${id}/status`, { status: 'confirmed' });
    await supplier.ok.patch(`/orders/${id}/status`, { status: 'delivered' });
    return buyer.ok.patch(`/orders/${id}/status`, { status: 'finished', ...reception });
  }

  return {
    url,
    anonymous,
    mailsTo,
    lastCode,
    dateIn,
    signIn,
    asMember,
    company,
    colleague,
    link,
    pair,
    offer,
    order,
    finish,
  };
}
