import { invite, inviteInput, member, roleInput } from '@fruit/domain/accounts/team';
import { id, idParams } from '@fruit/domain/fields';
import { pageOf, pageQuery } from '@fruit/domain/paging';
import { z } from 'zod';
import { noContent } from '../../platform/http/replies';
import type { Feature } from '../../platform/services';
import { transact } from '../../platform/transaction';
import { acceptInvite, declineInvite, inviteColleague, revokeInvite } from './invites';
import { changeRole, removeMember } from './members';
import { listMembers, listPendingInvites } from './queries';

const uidParams = z.object({ uid: id });
const forAdmins = { access: 'admin' } as const;

export const teamRoutes: Feature = (api, services) => {
  api.get('/members', { schema: { querystring: pageQuery, response: { 200: pageOf(member) } } }, ({ actor, query }) =>
    listMembers(services.db, actor.companyId, query),
  );

  api.patch(
    '/members/:uid',
    { config: forAdmins, schema: { params: uidParams, body: roleInput, response: { 200: member } } },
    ({ actor, params, body }) => transact(services, (tx) => changeRole(tx, actor, params.uid, body.role)),
  );

  api.delete(
    '/members/:uid',
    { schema: { params: uidParams, response: { 204: noContent } } },
    async ({ actor, params }, reply) => {
      await transact(services, (tx) => removeMember(tx, actor, params.uid));
      return reply.code(204).send();
    },
  );

  api.get('/invites', { schema: { querystring: pageQuery, response: { 200: pageOf(invite) } } }, ({ actor, query }) =>
    listPendingInvites(services.db, actor.companyId, query),
  );

  api.post(
    '/invites',
    { config: forAdmins, schema: { body: inviteInput, response: { 201: invite } } },
    async ({ actor, body }, reply) =>
      reply.code(201).send(await transact(services, (tx) => inviteColleague(tx, actor, body))),
  );

  api.post(
    '/invites/:id/accept',
    { config: { access: 'person' }, schema: { params: idParams, response: { 200: member } } },
    ({ person, params }) => transact(services, (tx) => acceptInvite(tx, person.email, params.id)),
  );

  api.post(
    '/invites/:id/decline',
    { config: { access: 'person' }, schema: { params: idParams, response: { 204: noContent } } },
    async ({ person, params }, reply) => {
      await transact(services, (tx) => declineInvite(tx, person.email, params.id));
      return reply.code(204).send();
    },
  );

  api.delete(
    '/invites/:id',
    { config: forAdmins, schema: { params: idParams, response: { 204: noContent } } },
    async ({ actor, params }, reply) => {
      await transact(services, (tx) => revokeInvite(tx, actor, params.id));
      return reply.code(204).send();
    },
  );
};
