import { idParams } from '@fruit/domain/fields';
import { pageOf } from '@fruit/domain/paging';
import { awardInput, bidInput, tenderChanges, tenderInput, tenderQuery } from '@fruit/domain/tenders/input';
import { bid, tender } from '@fruit/domain/tenders/schema';
import type { Actor } from '../platform/callers';
import { attemptOf } from '../platform/http/replies';
import { claimId } from '../platform/idempotency';
import type { Feature } from '../platform/services';
import { transact } from '../platform/transaction';
import { readAs } from './access';
import { awardTender } from './award';
import { submitBid } from './bid';
import { changeTender, saveTender } from './manage';
import { getTender, listTenders } from './queries';

export const tenderRoutes: Feature = (api, services) => {
  const readerOf = ({ companyId }: Actor) => ({ companyId, now: services.clock.now() });

  api.get('/tenders', { schema: { querystring: tenderQuery, response: { 200: pageOf(tender) } } }, ({ actor, query }) =>
    listTenders(services.db, readerOf(actor), query),
  );

  api.get('/tenders/:id', { schema: { params: idParams, response: { 200: tender } } }, ({ actor, params }) =>
    getTender(services.db, readerOf(actor), params.id),
  );

  api.post(
    '/tenders',
    { config: { access: 'buyer' }, schema: { body: tenderInput, response: { 201: tender } } },
    async (request, reply) => {
      const { actor, body } = request;
      const created = await transact(services, async (tx) => {
        const { id, isRepeat } = await claimId(tx, attemptOf(request));
        return isRepeat ? readAs(tx, 'buyer', actor, id) : saveTender(tx, actor, body, id);
      });
      return reply.code(201).send(created);
    },
  );

  api.patch(
    '/tenders/:id',
    { config: { access: 'buyer' }, schema: { params: idParams, body: tenderChanges, response: { 200: tender } } },
    ({ actor, params, body }) => transact(services, (tx) => changeTender(tx, actor, params.id, body)),
  );

  api.post(
    '/tenders/:id/bids',
    { config: { access: 'supplier' }, schema: { params: idParams, body: bidInput, response: { 201: bid } } },
    async ({ actor, params, body }, reply) =>
      reply.code(201).send(await transact(services, (tx) => submitBid(tx, actor, params.id, body))),
  );

  api.post(
    '/tenders/:id/award',
    { config: { access: 'buyer' }, schema: { params: idParams, body: awardInput, response: { 200: tender } } },
    (request) =>
      transact(services, async (tx) => {
        const { actor, params, body } = request;
        const { isRepeat } = await claimId(tx, { ...attemptOf(request), body: { ...params, ...body } });
        return isRepeat ? readAs(tx, 'buyer', actor, params.id) : awardTender(tx, actor, params.id, body.bidId);
      }),
  );
};
