import { newProductSchema, productQuery, productSchema } from '@fruit/domain/catalog/schema';
import { pageOf } from '@fruit/domain/paging';
import type { Feature } from '../platform/services';
import { transact } from '../platform/transaction';
import { addProduct, listProducts } from './products';

export const catalogRoutes: Feature = (api, services) => {
  api.get(
    '/products',
    { schema: { querystring: productQuery, response: { 200: pageOf(productSchema) } } },
    ({ query }) => listProducts(services.db, query),
  );

  api.post(
    '/products',
    { config: { access: 'supplier' }, schema: { body: newProductSchema, response: { 201: productSchema } } },
    async ({ actor, body }, reply) =>
      reply.code(201).send(await transact(services, (tx) => addProduct(tx, actor, body))),
  );
};
