import { companyClosing } from '../companies/signals';
import type { Feature } from '../platform/services';
import { cancelTendersOfCompany } from './manage';
import { tenderRoutes } from './routes';

export const tenders: Feature = (api, services) => {
  services.signals.on(companyClosing, (tx, { companyId }) => cancelTendersOfCompany(tx, companyId));
  return tenderRoutes(api, services);
};
