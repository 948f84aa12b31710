import { expect, it } from 'vitest';
import { useWorld } from '../../test/world';

const world = useWorld();
const CARD = {
  contacts: [{ name: 'Ana Ruiz', role: 'Sales', phone: '+34 600 00 00 00', email: 'ana@example.com' }],
  strategy: { targetPricePerKg: 1.15, monthlyVolumeKg: 20_000, notes: 'Ask for Friday loading.' },
};
const withNotes = (notes, expectedUpdatedAt?) => ({ contacts: [], strategy: { notes }, expectedUpdatedAt });

async function linked() {
  const pair = await world.pair();
  return { ...pair, path: `/supplier-cards/${pair.supplier.companyId}` };
}

it('is shared by the whole team, and names who last edited it', async () => {
  const { buyer, path } = await linked();
  const [colleague, seller] = await Promise.all([world.colleague(buyer, 'buyer'), world.colleague(buyer, 'supplier')]);
  await colleague.ok.patch('/me', { displayName: 'Marc' });
  expect(await buyer.ok.get(path)).toMatchObject({ contacts: [], strategy: { notes: '' }, updatedAt: null });
  const saved = await colleague.ok.put(path, CARD);
  expect(saved).toMatchObject({ ...CARD, updatedBy: colleague.uid, updatedByName: 'Marc' });
  expect(await seller.all('/supplier-cards')).toEqual([saved]);
  expect((await seller.put(path, CARD)).status).toBe(403);
});

it('is hidden from the supplier and other buyers, and outlasts the link', async () => {
  const { buyer, supplier, link, path } = await linked();
  await buyer.ok.put(path, CARD);
  const rival = await world.company();
  expect([
    (await rival.get(path)).status,
    (await rival.put(path, CARD)).status,
    (await supplier.get(path)).status,
  ]).toEqual([404, 404, 404]);
  await world.link(rival, supplier);
  expect((await rival.ok.get(path)).contacts).toEqual([]);
  expect(await supplier.all('/supplier-cards')).toEqual([]);
  await supplier.ok.patch(`/partner-links/${link.id}/status`, { status: 'ended' });
  expect(await buyer.ok.get(path)).toMatchObject(CARD);
});

it('refuses the later of two saves from one version, the first save included', { repeats: 3 }, async () => {
  const { buyer, path } = await linked();
  for (let round = 0; round < 3; round++) {
    const { updatedAt } = await buyer.ok.get(path);
    const answers = await Promise.all(['one', 'two'].map((notes) => buyer.put(path, withNotes(notes, updatedAt))));
    const [won, lost] = answers.sort((a, b) => a.status - b.status);
    expect([won.status, lost.status, lost.body.code]).toEqual([200, 409, 'card_changed']);
    expect(await buyer.ok.get(path)).toEqual(won.body);
  }
});

it('names each bad field and changes nothing', async () => {
  const { buyer, path } = await linked();
  const saved = await buyer.ok.put(path, CARD);
  const { status, body } = await buyer.put(path, {
    contacts: [{ name: '', phone: 'soon', email: 'ana@' }],
    strategy: { targetPricePerKg: -1 },
  });
  expect([status, Object.keys(body.fields)]).toEqual([
    422,
    ['contacts.0.name', 'contacts.0.phone', 'contacts.0.email', 'strategy.targetPricePerKg'],
  ]);
  expect(await buyer.ok.get(path)).toEqual(saved);
});
