import type { Feature } from '../platform/services';
import { stockCatalog } from './products';
import { catalogRoutes } from './routes';

export const catalog: Feature = async (api, services) => {
  await stockCatalog(services.db);
  await catalogRoutes(api, services);
};
