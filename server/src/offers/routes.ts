import { id, idParams } from '@fruit/domain/fields';
import { offerBatch, offerChanges, offerInput } from '@fruit/domain/offers/input';
import { marketQuery, marketStats, offer, offerDetail, ownOffer, priceHistory } from '@fruit/domain/offers/schema';
import { pageOf, pageQuery } from '@fruit/domain/paging';
import { z } from 'zod';
import { requireRole } from '../platform/callers';
import { asJson, attemptOf, noContent } from '../platform/http/replies';
import { pageText } from '../platform/json-text';
import { found } from '../platform/refusals';
import type { Feature } from '../platform/services';
import { transact } from '../platform/transaction';
import { announceOffers } from './broadcast';
import { listMarket, readMarketStats, readPriceHistory } from './market';
import { findOfferForBuyer } from './market.queries';
import { createOffer, editOffers, findOwnOffer, listOwnOffers, saveOffer } from './own';
import { deleteOffers } from './save';

const MAX_BATCH_BYTES = 5 * 1024 * 1024;

export const marketRoutes: Feature = (api, services) => {
  const { db, clock } = services;

  api.get(
    '/offers',
    { schema: { summary: 'The caller’s market', querystring: marketQuery, response: { 200: pageOf(offer) } } },
    async ({ actor, query }, reply) => asJson(reply, pageText(await listMarket(services, actor, query))),
  );

  api.get(
    '/offers/:id',
    { schema: { params: idParams, response: { 200: z.union([offerDetail, ownOffer]) } } },
    async ({ actor, params }) =>
      found(
        (await findOfferForBuyer(db, actor.companyId, params.id, clock.now())) ??
          (await findOwnOffer(db, actor.companyId, params.id, clock.now())),
      ),
  );

  api.get(
    '/offers/:id/price-history',
    { schema: { params: idParams, response: { 200: priceHistory } } },
    ({ actor, params }) => readPriceHistory(services, actor, params.id),
  );

  api.get('/market/stats', { schema: { response: { 200: marketStats } } }, ({ actor }) =>
    readMarketStats(services, actor),
  );
};

export const ownOfferRoutes: Feature = (api, services) => {
  const config = { access: 'supplier' } as const;

  api.get(
    '/offers/mine',
    { schema: { querystring: pageQuery, response: { 200: pageOf(ownOffer) } } },
    ({ actor, query }) => listOwnOffers(services, actor, query),
  );

  api.post('/offers', { config, schema: { body: offerInput, response: { 201: ownOffer } } }, async (request, reply) =>
    reply
      .code(201)
      .send(await transact(services, (tx) => createOffer(tx, request.actor, request.body, attemptOf(request)))),
  );

  api.patch(
    '/offers/:id',
    { config, schema: { params: idParams, body: offerChanges, response: { 200: ownOffer } } },
    ({ actor, params, body }) => transact(services, (tx) => saveOffer(tx, actor, { ...body, id: params.id })),
  );

  api.patch(
    '/offers',
    {
      config,
      bodyLimit: MAX_BATCH_BYTES,
      schema: {
        summary: 'Edits many offers: all of them, or none',
        body: offerBatch,
        response: { 200: z.object({ items: z.array(ownOffer) }) },
      },
    },
    async ({ actor, body }) => ({ items: await transact(services, (tx) => editOffers(tx, actor, body.changes)) }),
  );

  api.delete(
    '/offers/:id',
    { config, schema: { params: idParams, response: { 204: noContent } } },
    async ({ actor, params }, reply) => {
      found((await transact(services, (tx) => deleteOffers(tx, actor.companyId, [params.id])))[0]);
      return reply.code(204).send();
    },
  );

  services.realtime.clientEvents.on('offer:updated', z.object({ offerId: id }), (actor, { offerId }) => {
    requireRole(actor, 'supplier');
    return transact(services, async (tx) => {
      const { status } = found(await findOwnOffer(tx.db, actor.companyId, offerId, tx.now));
      if (status !== 'draft') announceOffers(tx, actor.companyId, [offerId]);
    });
  });
};
