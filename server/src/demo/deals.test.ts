import { expect, it } from 'vitest';
import { useWorld } from '../../test/world';
import { authenticator } from '../auth/sessions';
import { transact } from '../platform/transaction';
import { playNegotiations, playTenders } from './deals';

const world = useWorld();

it('stages a proposal for each side to answer, a tender in each status, and an order from each', async () => {
  const { buyer, supplier } = await world.pair();
  const offers = [await world.offer(supplier), await world.offer(supplier), await world.offer(supplier)];
  const [buying, selling] = await Promise.all(
    [buyer, supplier].map(async ({ token }) => (await authenticator(world.services)(token)).actor),
  );
  await transact(world.services, async (tx) => {
    await playNegotiations(tx, buying, selling, offers);
    await playTenders(tx, buying, [selling]);
  });
  expect((await buyer.all('/threads')).map(({ awaiting }) => awaiting)).toEqual(['supplier', 'buyer', null]);
  expect((await buyer.all('/tenders')).map(({ status }) => status)).toEqual([
    'draft',
    'open',
    'closed',
    'awarded',
    'cancelled',
  ]);
  expect((await buyer.all('/orders')).map(({ source }) => source).sort()).toEqual(['negotiation', 'tender']);
});
