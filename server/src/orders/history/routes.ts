import * as field from '@fruit/domain/fields';
import {
  orderChoices,
  orderChoicesQuery,
  orderFilters,
  orderListQuery,
  orderSummary,
} from '@fruit/domain/orders/history';
import { order } from '@fruit/domain/orders/schema';
import { pageOf } from '@fruit/domain/paging';
import { z } from 'zod';
import { asJson } from '../../platform/http/replies';
import { pageText } from '../../platform/json-text';
import { decodeCursor, toPage } from '../../platform/paging';
import type { Feature } from '../../platform/services';
import { orderText } from '../present';
import { findOrders, keyOfOrder } from './list.queries';
import { listOrderChoices, summariseOrders } from './summary';

const orderCursor = z.tuple([field.date, field.id]);

export const orderHistory: Feature = (api, { db }) => {
  api.get(
    '/orders',
    { schema: { querystring: orderListQuery, response: { 200: pageOf(order) } } },
    async ({ actor, query }, reply) => {
      const after = decodeCursor(query.cursor, orderCursor);
      const rows = await findOrders(db, actor.companyId, query, { after, count: query.limit + 1 });
      return asJson(reply, pageText(toPage(rows, query.limit, keyOfOrder, orderText)));
    },
  );

  api.get(
    '/orders/summary',
    { schema: { querystring: orderFilters, response: { 200: orderSummary } } },
    ({ actor, query }) => summariseOrders(db, actor.companyId, query),
  );

  api.get(
    '/orders/choices',
    { schema: { querystring: orderChoicesQuery, response: { 200: orderChoices } } },
    ({ actor, query }) => listOrderChoices(db, actor.companyId, query),
  );
};
