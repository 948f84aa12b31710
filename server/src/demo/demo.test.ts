import { readdir } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { createClient } from '../../test/client';
import { useWorld } from '../../test/world';

describe('the stand-in', () => {
  const world = useWorld({ demo: true });
  const signIn = async (email) => {
    const { token, member } = await world.anonymous.ok.post('/auth/signin', { email });
    return { ...createClient(world.url, token), member };
  };

  it('signs in a seeded address as itself and any other as the buyer, with no code', async () => {
    const [buyer, anyone, supplier, newcomer] = await Promise.all(
      ['buyer@demo.example', 'who@example.com', 'supplier@demo.example', 'newcomer@demo.example'].map(signIn),
    );
    expect(anyone.member).toEqual(buyer.member);
    expect(supplier.member.companyId).not.toBe(buyer.member.companyId);
    expect(newcomer.member).toBeNull();
  });

  it('has a full market whose prices move, and a year of orders', async () => {
    const buyer = await signIn('buyer@demo.example');
    const offers = await buyer.all('/offers');
    expect(offers.length).toBeGreaterThan(250);
    expect(new Set(offers.map((offer) => offer.productId)).size).toBe(40);
    const orders = await buyer.all('/orders', { tab: 'finished' });
    expect(new Set(orders.map((order) => order.deliveryDate.slice(0, 7))).size).toBeGreaterThanOrEqual(12);
    const socket = await buyer.connect();
    await world.runJobs();
    await expect.poll(() => socket.received('offer:updated')).not.toEqual([]);
  });

  it('fails the writes of the session that set a switch, and of no other', async () => {
    const [tester, bystander] = await Promise.all([signIn('supplier@demo.example'), signIn('supplier@demo.example')]);
    const [{ id }] = await tester.all('/offers/mine');
    const socket = await tester.connect();
    for (const [fault, status] of [
      ['conflict', 409],
      ['serverError', 500],
      ['none', 200],
    ]) {
      await tester.ok.put('/demo/fault', { fault });
      expect((await tester.patch(`/offers/${id}`, { renew: true })).status).toBe(status);
      expect((await socket.emitWithAck('offer:updated', { offerId: id })).ok).toBe(status === 200);
      expect((await bystander.patch(`/offers/${id}`, { renew: true })).status).toBe(200);
    }
  });

  it('opens neither the data folder nor a database server', async () => {
    expect(await readdir(world.storage.dataDir)).toEqual([]);
    expect(world.services.database.engine).toBe('sqlite');
  });
});

describe('outside demo mode', () => {
  const world = useWorld();

  it('has no one-tap accounts and no switches', async () => {
    const { status, body } = await world.anonymous.post('/auth/signin', { email: 'buyer@demo.example' });
    expect([status, body.token]).toEqual([202, undefined]);
    expect((await (await world.company()).put('/demo/fault', { fault: 'conflict' })).status).toBe(404);
  });
});
