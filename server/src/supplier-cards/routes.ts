import { idParams } from '@fruit/domain/fields';
import { pageOf, pageQuery } from '@fruit/domain/paging';
import { supplierCard, supplierCardInput } from '@fruit/domain/supplier-cards/schema';
import type { Feature } from '../platform/services';
import { transact } from '../platform/transaction';
import { getCard, listCards, presentCard } from './queries';
import { saveCard } from './save-card';

export const supplierCardRoutes: Feature = (api, services) => {
  const oneCard = { params: idParams, response: { 200: supplierCard } };

  api.get(
    '/supplier-cards',
    { schema: { querystring: pageQuery, response: { 200: pageOf(supplierCard) } } },
    ({ actor, query }) => listCards(services.db, actor.companyId, query),
  );

  api.get('/supplier-cards/:id', { schema: oneCard }, async ({ actor, params }) =>
    presentCard(await getCard(services.db, actor.companyId, params.id)),
  );

  api.put(
    '/supplier-cards/:id',
    { config: { access: 'buyer' }, schema: { ...oneCard, body: supplierCardInput } },
    ({ actor, params, body }) => transact(services, (tx) => saveCard(tx, actor, params.id, body)),
  );
};
