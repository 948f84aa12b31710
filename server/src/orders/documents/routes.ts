import { idParams, language } from '@fruit/domain/fields';
import { MIME_TYPES, SPREADSHEET_FORMATS } from '@fruit/domain/files';
import { exportSize } from '@fruit/domain/orders/documents';
import { orderFilters } from '@fruit/domain/orders/history';
import { z } from 'zod';
import type { Actor } from '../../platform/callers';
import { asDownload } from '../../platform/http/downloads';
import type { Feature } from '../../platform/services';
import { asSpreadsheet } from '../../platform/spreadsheets/send';
import { presentOrder } from '../present';
import { getOrder } from '../queries';
import { estimateExport, orderTable } from './export';
import { orderPdf } from './pdf/order-pdf';
import { readerIn } from './reader';

const documentQuery = z.object({ language: language.optional().describe('The member’s own by default.') });
const sizeQuery = orderFilters.extend(documentQuery.shape);
const exportQuery = sizeQuery.extend({ format: z.enum(SPREADSHEET_FORMATS).default('csv') });

const readerFor = (actor: Actor, query: z.output<typeof documentQuery>) =>
  readerIn(query.language ?? actor.language, actor.timeZone);

export const documentRoutes: Feature = (api, { db, publicUrl }) => {
  api.get(
    '/orders/export',
    { schema: { querystring: exportQuery, description: 'Answers with a CSV or XLSX file.' } },
    async ({ actor, query }, reply) => {
      const table = await orderTable(db, actor.companyId, query, readerFor(actor, query));
      return asSpreadsheet(reply, query.format, table.title, table);
    },
  );

  api.get(
    '/orders/export/size',
    { schema: { querystring: sizeQuery, response: { 200: exportSize } } },
    ({ actor, query }) => estimateExport(db, actor.companyId, query, readerFor(actor, query)),
  );

  api.get(
    '/orders/:id/pdf',
    { schema: { params: idParams, querystring: documentQuery, description: 'Answers with a PDF file.' } },
    async ({ actor, params, query }, reply) => {
      const order = presentOrder(await getOrder(db, actor.companyId, params.id));
      const reader = readerFor(actor, query);
      return asDownload(
        reply,
        `${reader.texts.order} ${order.number}`,
        MIME_TYPES.pdf,
        await orderPdf(order, reader, publicUrl()),
      );
    },
  );
};
