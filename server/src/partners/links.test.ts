import { describe, expect, it } from 'vitest';
import { useWorld } from '../../test/world';

const world = useWorld();
const two = () =>
  Promise.all([world.company({ address: '1 rue des Halles' }), world.company({ address: 'Camí Real 4' })]);
const between = (buyer, supplier) => ({ buyerCompanyId: buyer.companyId, supplierCompanyId: supplier.companyId });
const move = (company, link, status) => company.patch(`/partner-links/${link.id}/status`, { status });
const statuses = (answers) => answers.map(({ status }) => status).sort();
const inbox = async ({ companyId }) =>
  (
    await world.services.db
      .selectFrom('activities')
      .select('kind')
      .where('company_id', '=', companyId)
      .orderBy('id')
      .execute()
  ).map(({ kind }) => kind);

describe.each(['buyer', 'supplier'])('asked for by the %s', (side) => {
  async function requested() {
    const [asker, other] = await two();
    const parties = side === 'buyer' ? between(asker, other) : between(other, asker);
    return {
      asker,
      other,
      parties,
      link: await asker.ok.post('/partner-links', { ...parties, message: ' Met at Rungis ' }),
    };
  }

  it('becomes active only when the other company accepts, and both are told at once', async () => {
    const { asker, other, link } = await requested();
    const socket = await asker.connect();
    expect(link).toMatchObject({
      status: 'requested',
      requestedBy: asker.uid,
      side,
      message: 'Met at Rungis',
      partner: { id: other.companyId, address: '' },
    });
    expect((await move(asker, link, 'active')).status).toBe(403);
    expect((await move(asker, link, 'declined')).status).toBe(403);
    expect((await move(other, link, 'active')).body).toMatchObject({
      status: 'active',
      partner: { address: '1 rue des Halles' },
    });
    await expect.poll(() => socket.received('link:updated')).toEqual([{ id: link.id }]);
    expect([await inbox(other), await inbox(asker)]).toEqual([['linkRequested'], ['linkAccepted']]);
  });

  it('can be declined, withdrawn, ended and asked for again, as one record', async () => {
    const { asker, other, parties, link } = await requested();
    expect((await asker.post('/partner-links', parties)).body.code).toBe('already_requested');
    expect((await move(other, link, 'declined')).body.status).toBe('declined');
    expect((await move(other, link, 'active')).status).toBe(409);
    expect(await asker.ok.post('/partner-links', parties)).toMatchObject({
      id: link.id,
      status: 'requested',
      message: null,
    });
    expect((await move(asker, link, 'ended')).body.status).toBe('ended');
    expect((await move(other, link, 'requested')).body.requestedBy).toBe(other.uid);
    expect((await move(asker, link, 'active')).body.status).toBe('active');
    expect((await other.post('/partner-links', parties)).body.code).toBe('already_linked');
    expect((await move(other, link, 'ended')).body).toMatchObject({ status: 'ended', partner: { address: '' } });
    expect(await asker.all('/partner-links')).toHaveLength(1);
  });
});

it('keeps the two directions between two companies apart', async () => {
  const [one, other] = await two();
  const [buying, selling] = [await world.link(one, other), await world.link(other, one)];
  await move(one, buying, 'ended');
  expect(await one.all('/partner-links', { status: 'active' })).toMatchObject([{ id: selling.id, side: 'supplier' }]);
  expect(await one.all('/partner-links', { side: 'buyer' })).toMatchObject([{ id: buying.id, status: 'ended' }]);
  expect(await one.all('/partner-links', { limit: 1 })).toHaveLength(2);
});

it('is no business of a third company', async () => {
  const { buyer, supplier, link } = await world.pair();
  const stranger = await world.company();
  expect((await stranger.post('/partner-links', between(buyer, supplier))).status).toBe(403);
  expect((await stranger.post('/partner-links', between(stranger, stranger))).status).toBe(422);
  expect((await stranger.post('/partner-links', between(stranger, { companyId: 'nobody' }))).status).toBe(404);
  expect((await move(stranger, link, 'ended')).status).toBe(404);
  expect((await stranger.get(`/partner-links/${link.id}`)).status).toBe(404);
  expect((await stranger.put(`/partner-links/${link.id}/terms`, {})).status).toBe(404);
  expect(await stranger.all('/partner-links')).toEqual([]);
});

it('announces only three requests a day, however often one asks and withdraws', async () => {
  const [buyer, supplier] = await two();
  for (let round = 0; round < 5; round++)
    await move(buyer, await buyer.ok.post('/partner-links', between(buyer, supplier)), 'ended');
  expect(await inbox(supplier)).toEqual(Array(3).fill('linkRequested'));
});

describe('at the same moment', { repeats: 4 }, () => {
  it('two crossing requests become one active link', async () => {
    const [buyer, supplier] = await two();
    const answers = await Promise.all(
      [buyer, supplier].map((company) => company.post('/partner-links', between(buyer, supplier))),
    );
    expect(statuses(answers)).toEqual([201, 201]);
    expect(await buyer.all('/partner-links')).toMatchObject([{ status: 'active' }]);
  });

  it('a request sent twice is one request', async () => {
    const [buyer, supplier] = await two();
    expect(
      statuses(await Promise.all([1, 2].map(() => buyer.post('/partner-links', between(buyer, supplier))))),
    ).toEqual([201, 409]);
    expect(await inbox(supplier)).toEqual(['linkRequested']);
  });

  it('of accepting and declining, one wins', async () => {
    const [buyer, supplier] = await two();
    const link = await buyer.ok.post('/partner-links', between(buyer, supplier));
    const answers = await Promise.all([move(supplier, link, 'active'), move(supplier, link, 'declined')]);
    expect(statuses(answers)).toEqual([200, 409]);
    expect((await buyer.ok.get(`/partner-links/${link.id}`)).status).toBe(
      answers.find(({ status }) => status === 200).body.status,
    );
  });

  it('a withdrawal is never undone by an acceptance', async () => {
    const [buyer, supplier] = await two();
    const link = await buyer.ok.post('/partner-links', between(buyer, supplier));
    await Promise.all([move(buyer, link, 'ended'), move(supplier, link, 'active')]);
    expect((await buyer.ok.get(`/partner-links/${link.id}`)).status).toBe('ended');
  });

  it('a closing company is left with no open link', async () => {
    const [buyer, supplier] = await two();
    await Promise.all([
      buyer.post('/partner-links', between(buyer, supplier)),
      supplier.ok.delete(`/companies/${supplier.companyId}`),
    ]);
    const links = world.services.db
      .selectFrom('partner_links')
      .select('id')
      .where('buyer_company_id', '=', buyer.companyId);
    expect(await links.where('status', '!=', 'ended').execute()).toEqual([]);
  });
});

describe('terms', () => {
  const TERMS = {
    incoterm: 'DAP',
    place: 'Rungis',
    paymentDays: 30,
    deliveryWeekdays: [1, 3],
    cutoffTime: '16:00',
    minimumPackages: 10,
  };
  const versions = ({ id }) =>
    world.services.db
      .selectFrom('partner_links')
      .select(['version', 'terms_version'])
      .where('id', '=', id)
      .executeTakeFirst();

  it('are the supplier’s to set, outlast a break, and reach the buyer without the percentage', async () => {
    const { buyer, supplier, link } = await world.pair({
      ...TERMS,
      deliveryWeekdays: [3, 1, 3],
      priceAdjustmentPercent: -4.35,
    });
    expect(link).toMatchObject({ terms: TERMS, priceAdjustmentPercent: -4.35 });
    expect((await buyer.put(`/partner-links/${link.id}/terms`, {})).status).toBe(403);
    await move(buyer, link, 'ended');
    expect(await world.link(buyer, supplier)).toMatchObject({ terms: TERMS, priceAdjustmentPercent: -4.35 });
    const [seen] = await buyer.all('/partner-links');
    expect(seen.terms).toEqual(TERMS);
    expect(seen).not.toHaveProperty('priceAdjustmentPercent');
  });

  it('announces new terms, but not a new percentage', async () => {
    const { buyer, supplier, link } = await world.pair(TERMS);
    const [seen, before] = [await buyer.all('/partner-links'), await versions(link)];
    await supplier.ok.put(`/partner-links/${link.id}/terms`, { ...TERMS, priceAdjustmentPercent: 8 });
    expect(await buyer.all('/partner-links')).toEqual(seen);
    expect(await versions(link)).toEqual({ ...before, version: before.version + 1 });
    expect(await inbox(buyer)).toEqual(['linkAccepted']);

    const replaced = await supplier.ok.put(`/partner-links/${link.id}/terms`, { paymentDays: 0 });
    expect(replaced).toMatchObject({
      priceAdjustmentPercent: 0,
      terms: { paymentDays: 0, incoterm: null, deliveryWeekdays: null },
    });
    expect(await inbox(buyer)).toEqual(['linkAccepted', 'termsChanged']);
    await buyer.ok.patch(`/companies/${buyer.companyId}`, { name: 'Renamed' });
    expect(await versions(link)).toEqual({ version: before.version + 3, terms_version: before.terms_version + 2 });
  });

  it('can be changed in part, by two colleagues at once', async () => {
    const { supplier, link } = await world.pair({ ...TERMS, priceAdjustmentPercent: -5 });
    const seller = await world.colleague(supplier, 'supplier');
    const path = `/partner-links/${link.id}/terms`;
    await Promise.all([
      supplier.ok.patch(path, { priceAdjustmentPercent: 8 }),
      seller.ok.patch(path, { paymentDays: 45, cutoffTime: null }),
    ]);
    const terms = { ...TERMS, paymentDays: 45, cutoffTime: null };
    expect(await supplier.ok.get(`/partner-links/${link.id}`)).toMatchObject({ terms, priceAdjustmentPercent: 8 });
    expect(await seller.ok.patch(path, { priceAdjustmentPercent: null })).toMatchObject({
      terms,
      priceAdjustmentPercent: 0,
    });
  });

  it('names each bad field and changes nothing', async () => {
    const { supplier, link } = await world.pair(TERMS);
    const { status, body } = await supplier.put(`/partner-links/${link.id}/terms`, {
      priceAdjustmentPercent: -51,
      cutoffTime: '25:00',
      minimumPackages: 0,
    });
    expect([status, Object.keys(body.fields)]).toEqual([
      422,
      ['priceAdjustmentPercent', 'cutoffTime', 'minimumPackages'],
    ]);
    expect(await supplier.ok.get(`/partner-links/${link.id}`)).toEqual(link);
  });
});

it('lets every member read links, sellers set terms, and only admins manage them', async () => {
  const { buyer, supplier, link } = await world.pair();
  const [seller, purchaser] = await Promise.all([
    world.colleague(supplier, 'supplier'),
    world.colleague(supplier, 'buyer'),
  ]);
  expect(await purchaser.all('/partner-links')).toEqual([link]);
  expect((await purchaser.put(`/partner-links/${link.id}/terms`, {})).status).toBe(403);
  expect((await seller.put(`/partner-links/${link.id}/terms`, {})).status).toBe(200);
  expect((await move(seller, link, 'ended')).status).toBe(403);
  expect((await purchaser.post('/partner-links', between(supplier, buyer))).status).toBe(403);
  expect((await seller.post('/company-link')).status).toBe(403);
});
