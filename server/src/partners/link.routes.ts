import { idParams } from '@fruit/domain/fields';
import { pageOf } from '@fruit/domain/paging';
import { linkFigures } from '@fruit/domain/partners/figures';
import { linkQuery, linkRequest, linkStatusChange, partnerLink } from '@fruit/domain/partners/links';
import { termsInput } from '@fruit/domain/partners/terms';
import type { Api } from '../platform/http/api';
import type { Services } from '../platform/services';
import { transact } from '../platform/transaction';
import { readFigures } from './figures.queries';
import { listLinks, readLink } from './link.queries';
import { requestLink, setLinkStatus } from './links';
import { changeTerms, replaceTerms } from './terms';

export function linkRoutes(api: Api, services: Services): void {
  const oneLink = { params: idParams, response: { 200: partnerLink } };

  api.get(
    '/partner-links',
    { schema: { querystring: linkQuery, response: { 200: pageOf(partnerLink) } } },
    ({ actor, query }) => listLinks(services.db, actor, query),
  );

  api.get('/partner-links/:id', { schema: oneLink }, ({ actor, params }) => readLink(services.db, actor, params.id));

  api.get(
    '/partner-links/:id/figures',
    { schema: { params: idParams, response: { 200: linkFigures } } },
    async ({ actor, params }) =>
      readFigures(services.db, await readLink(services.db, actor, params.id), services.clock.now()),
  );

  api.post(
    '/partner-links',
    { config: { access: 'admin' }, schema: { body: linkRequest, response: { 201: partnerLink } } },
    async ({ actor, body }, reply) =>
      reply
        .code(201)
        .send(await transact(services, async (tx) => readLink(tx.db, actor, await requestLink(tx, actor, body)))),
  );

  api.patch(
    '/partner-links/:id/status',
    { config: { access: 'admin' }, schema: { ...oneLink, body: linkStatusChange } },
    ({ actor, params, body }) =>
      transact(services, async (tx) => {
        await setLinkStatus(tx, actor, params.id, body.status);
        return readLink(tx.db, actor, params.id);
      }),
  );

  const settingTerms = { config: { access: 'supplier' }, schema: { ...oneLink, body: termsInput } } as const;

  api.put('/partner-links/:id/terms', settingTerms, ({ actor, params, body }) =>
    transact(services, async (tx) => {
      await replaceTerms(tx, actor, params.id, body);
      return readLink(tx.db, actor, params.id);
    }),
  );

  api.patch('/partner-links/:id/terms', settingTerms, ({ actor, params, body }) =>
    transact(services, async (tx) => {
      await changeTerms(tx, actor, params.id, body);
      return readLink(tx.db, actor, params.id);
    }),
  );
}
