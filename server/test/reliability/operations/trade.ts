import { BID, tenderFor } from '../scene';
import { about, ANY_MEMBER, BOTH_PARTIES, BUYING_SIDE_CHANGES, row } from './row';

const anOrder = (scene) => scene.order();
const aTender = (scene) => scene.tender();
const aThread = async (scene) => ({ id: (await scene.proposal()).threadId });

const ANY_OF_ITS_BUYERS_CREATES = '404 404 201 | 201 201 403 | 404 404 403';

export const tradeOperations = [
  row('POST /orders', ANY_OF_ITS_BUYERS_CREATES, async (scene) => ({
    body: { offerId: (await scene.offer()).id, packages: 20, deliveryDate: scene.world.dateIn(1) },
  })),
  row(
    'PATCH /orders/:id/status',
    '404 404 404 | 403 403 403 | 200 403 200',
    about(anOrder, { body: { status: 'confirmed' } }),
  ),
  row(
    'PATCH /orders/:id/status',
    '404 404 404 | 200 200 403 | 403 403 403',
    about(anOrder, { body: { status: 'cancelled' } }),
  ),
  row('GET /orders', ANY_MEMBER),
  row('GET /orders/summary', ANY_MEMBER),
  row('GET /orders/choices', ANY_MEMBER),
  row('GET /orders/export', ANY_MEMBER, () => ({ query: { format: 'csv' } })),
  row('GET /orders/export/size', ANY_MEMBER),
  row('GET /orders/:id', BOTH_PARTIES, about(anOrder)),
  row('GET /orders/:id/pdf', BOTH_PARTIES, about(anOrder)),

  row('GET /threads', ANY_MEMBER),
  row('POST /threads', ANY_OF_ITS_BUYERS_CREATES, async (scene) => ({ body: { offerId: (await scene.offer()).id } })),
  row('GET /threads/:id', BOTH_PARTIES, about(aThread)),
  row('GET /threads/:id/messages', BOTH_PARTIES, about(aThread)),
  row('EVENT join', BOTH_PARTIES, async (scene) => ({ body: `thread:${(await scene.thread()).id}` })),
  row('EVENT message:send', '404 404 404 | 200 200 403 | 200 403 200', async (scene) => ({
    body: { threadId: (await scene.thread()).id, kind: 'text', text: 'Good morning' },
  })),
  row('EVENT message:send', '404 404 404 | 200 200 403 | 200 403 200', async (scene) => ({
    body: { threadId: (await scene.thread()).id, kind: 'proposal', proposalPrice: 11, proposalPackages: 20 },
  })),
  row('EVENT proposal:respond', '404 404 404 | 200 200 403 | 403 403 403', async (scene) => ({
    body: { messageId: (await scene.proposal()).id, response: 'accept' },
  })),

  row('GET /tenders', ANY_MEMBER),
  row('GET /tenders/:id', BOTH_PARTIES, about(aTender)),
  // Whoever does not buy from the supplier cannot invite it.
  row('POST /tenders', '422 422 201 | 201 201 403 | 422 422 403', ({ world, supplier }) => ({
    body: tenderFor(world, [supplier]),
  })),
  row(
    'PATCH /tenders/:id',
    BUYING_SIDE_CHANGES,
    about((scene) => scene.tender({ status: 'draft' }), { body: { status: 'open' } }),
  ),
  row('POST /tenders/:id/bids', '404 404 404 | 403 403 403 | 201 403 201', about(aTender, { body: BID })),
  row('POST /tenders/:id/award', '404 404 404 | 200 200 403 | 403 403 403', async (scene) => {
    const tender = await scene.tender();
    return { params: { id: tender.id }, body: { bidId: (await scene.bid(tender)).id } };
  }),
];
