import { MAX_IMPORT_BYTES } from '@fruit/domain/imports/columns';
import { importOptions, importResult, priceListQuery } from '@fruit/domain/imports/schema';
import { readUpload } from '../../platform/http/uploads';
import type { Feature } from '../../platform/services';
import { asSpreadsheet } from '../../platform/spreadsheets/send';
import { exportOffers, priceListTable } from './export-offers';

export const priceListRoutes: Feature = (api, services) => {
  api.post(
    '/offer-imports',
    {
      config: { access: 'supplier' },
      schema: {
        description: 'Takes a CSV or XLSX file as the multipart field `file`.',
        querystring: importOptions,
        response: { 200: importResult },
      },
    },
    async (request) => {
      const { bytes } = await readUpload(request, MAX_IMPORT_BYTES);
      // The readers and their tables of names are large, and most requests need none.
      const { importOffers } = await import('./import-offers');
      return importOffers(services, request.actor, bytes, request.query);
    },
  );

  api.get('/offer-imports/template', { schema: { querystring: priceListQuery } }, ({ actor, query }, reply) => {
    const table = priceListTable([], query.language ?? actor.language);
    return asSpreadsheet(reply, query.format, table.title, table);
  });

  api.get('/offer-imports/export', { schema: { querystring: priceListQuery } }, async ({ actor, query }, reply) => {
    const table = await exportOffers(services, actor.companyId, query.language ?? actor.language);
    return asSpreadsheet(reply, query.format, table.title, table);
  });
};
