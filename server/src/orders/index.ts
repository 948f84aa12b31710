import type { Feature } from '../platform/services';
import { orderHistory } from './history';
import { orderRoutes } from './routes';

export const orders: Feature = async (api, services) => {
  await orderRoutes(api, services);
  await orderHistory(api, services);
};
