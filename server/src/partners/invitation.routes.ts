import { idParams } from '@fruit/domain/fields';
import { pageOf, pageQuery } from '@fruit/domain/paging';
import { firstPrices, invitationInput, openInvitation, sentInvitation } from '@fruit/domain/partners/invitations';
import { partnerLink } from '@fruit/domain/partners/links';
import type { Api } from '../platform/http/api';
import { noContent } from '../platform/http/replies';
import type { Services } from '../platform/services';
import { transact } from '../platform/transaction';
import { acceptInvitation, declineInvitation } from './answering';
import { listReceived, listSent } from './invitation.queries';
import { invite, resend, revoke } from './inviting';
import { readLink } from './link.queries';

export function invitationRoutes(api: Api, services: Services): void {
  const config = { access: 'admin' } as const;
  const withoutAnswer = { config, schema: { params: idParams, response: { 204: noContent } } };

  api.get(
    '/partner-invitations',
    { schema: { querystring: pageQuery, response: { 200: pageOf(sentInvitation) } } },
    ({ actor, query }) => listSent(services.db, actor.companyId, query, services.clock.now()),
  );

  api.get(
    '/partner-invitations/received',
    { schema: { querystring: pageQuery, response: { 200: pageOf(openInvitation) } } },
    ({ actor, query }) => listReceived(services.db, actor.companyId, query, services.clock.now()),
  );

  api.post(
    '/partner-invitations',
    { config, schema: { body: invitationInput, response: { 201: pageOf(sentInvitation) } } },
    async ({ actor, body }, reply) =>
      reply.code(201).send({ items: await transact(services, (tx) => invite(tx, actor, body)), nextCursor: null }),
  );

  api.post(
    '/partner-invitations/:id/resend',
    { config, schema: { params: idParams, response: { 200: sentInvitation } } },
    ({ actor, params }) => transact(services, (tx) => resend(tx, actor, params.id)),
  );

  api.delete('/partner-invitations/:id', withoutAnswer, async ({ actor, params }, reply) => {
    await transact(services, (tx) => revoke(tx, actor, params.id));
    return reply.code(204).send();
  });

  api.post(
    '/partner-invitations/:id/accept',
    { config, schema: { params: idParams, body: firstPrices.nullish(), response: { 200: partnerLink } } },
    ({ actor, params, body }) =>
      transact(services, async (tx) => readLink(tx.db, actor, await acceptInvitation(tx, actor, params.id, body))),
  );

  api.post('/partner-invitations/:id/decline', withoutAnswer, async ({ actor, params }, reply) => {
    await transact(services, (tx) => declineInvitation(tx, actor, params.id));
    return reply.code(204).send();
  });
}
