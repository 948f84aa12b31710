import { idParams } from '@fruit/domain/fields';
import { orderInput, statusChange } from '@fruit/domain/orders/input';
import { order } from '@fruit/domain/orders/schema';
import { asJson, attemptOf } from '../platform/http/replies';
import type { Feature } from '../platform/services';
import { transact } from '../platform/transaction';
import { moveOrder } from './move';
import { placeOrder } from './place';
import { orderText } from './present';
import { getOrder } from './queries';

export const orderRoutes: Feature = (api, services) => {
  api.post(
    '/orders',
    { config: { access: 'buyer' }, schema: { body: orderInput, response: { 201: order } } },
    async (request, reply) =>
      reply
        .code(201)
        .send(await transact(services, (tx) => placeOrder(tx, request.actor, request.body, attemptOf(request)))),
  );

  api.get('/orders/:id', { schema: { params: idParams, response: { 200: order } } }, async ({ actor, params }, reply) =>
    asJson(reply, orderText(await getOrder(services.db, actor.companyId, params.id))),
  );

  api.patch(
    '/orders/:id/status',
    { schema: { params: idParams, body: statusChange, response: { 200: order } } },
    ({ actor, params, body }) => transact(services, (tx) => moveOrder(tx, actor, params.id, body)),
  );
};
