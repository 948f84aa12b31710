import { idParams } from '@fruit/domain/fields';
import { pageOf } from '@fruit/domain/paging';
import { companyLink, companyLinkParams, directoryEntry, directoryQuery } from '@fruit/domain/partners/directory';
import type { Api } from '../platform/http/api';
import type { Services } from '../platform/services';
import { transact } from '../platform/transaction';
import { findCompanyBehind, issueCompanyLink } from './company-link';
import { readEntry, searchDirectory } from './directory.queries';

export function directoryRoutes(api: Api, services: Services): void {
  api.get(
    '/companies',
    { schema: { querystring: directoryQuery, response: { 200: pageOf(directoryEntry) } } },
    ({ actor, query }) => searchDirectory(services.db, actor.companyId, query),
  );

  api.get('/companies/:id', { schema: { params: idParams, response: { 200: directoryEntry } } }, ({ actor, params }) =>
    readEntry(services.db, actor.companyId, params.id),
  );

  api.get('/company-link', { schema: { response: { 200: companyLink } } }, ({ actor }) =>
    transact(services, (tx) => issueCompanyLink(tx, actor.companyId)),
  );

  api.post(
    '/company-link',
    { config: { access: 'admin' }, schema: { response: { 201: companyLink } } },
    async ({ actor }, reply) =>
      reply.code(201).send(await transact(services, (tx) => issueCompanyLink(tx, actor.companyId, { replace: true }))),
  );

  api.get(
    '/company-links/:code',
    { schema: { params: companyLinkParams, response: { 200: directoryEntry } } },
    ({ actor, params }) => findCompanyBehind(services.db, actor.companyId, params.code),
  );
}
