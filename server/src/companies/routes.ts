import { company, companyChanges, companyInput } from '@fruit/domain/accounts/company';
import { me, preferenceChanges } from '@fruit/domain/accounts/session';
import { idParams } from '@fruit/domain/fields';
import type { Actor } from '../platform/callers';
import { noContent } from '../platform/http/replies';
import { notFound } from '../platform/refusals';
import type { Feature } from '../platform/services';
import { transact } from '../platform/transaction';
import { describeMe, updatePreferences } from './me';
import { closeCompany, createCompany, updateCompany } from './profile';

function requireOwnCompany(actor: Actor, id: string): void {
  if (actor.companyId !== id) throw notFound();
}

export const companyRoutes: Feature = (api, services) => {
  api.get('/me', { config: { access: 'person' }, schema: { response: { 200: me } } }, ({ person }) =>
    describeMe(services, person.email),
  );

  api.patch(
    '/me',
    { config: { access: 'person' }, schema: { body: preferenceChanges, response: { 200: me } } },
    async ({ person, body }) => {
      await transact(services, (tx) => updatePreferences(tx, person, body));
      return describeMe(services, person.email);
    },
  );

  api.post(
    '/companies',
    { config: { access: 'person' }, schema: { body: companyInput, response: { 201: company } } },
    async ({ person, body }, reply) =>
      reply.code(201).send(await transact(services, (tx) => createCompany(tx, person.email, body))),
  );

  api.patch(
    '/companies/:id',
    { config: { access: 'admin' }, schema: { params: idParams, body: companyChanges, response: { 200: company } } },
    ({ actor, params, body }) => {
      requireOwnCompany(actor, params.id);
      return transact(services, (tx) => updateCompany(tx, actor, body));
    },
  );

  api.delete(
    '/companies/:id',
    { config: { access: 'admin' }, schema: { params: idParams, response: { 204: noContent } } },
    async ({ actor, params }, reply) => {
      requireOwnCompany(actor, params.id);
      await transact(services, (tx) => closeCompany(tx, actor));
      return reply.code(204).send();
    },
  );
};
