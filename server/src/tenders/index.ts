import { companyClosing } from '../companies/signals';
import type { Feature } from '../platform/services';
import { announceDeadlines } from './closing';
import { cancelTendersOfCompany } from './manage';
import { tenderRoutes } from './routes';

const DEADLINE_CHECK_MS = 1000;

export const tenders: Feature = (api, services) => {
  services.jobs.every('announce tender deadlines', DEADLINE_CHECK_MS, () => announceDeadlines(services));
  services.signals.on(companyClosing, (tx, { companyId }) => cancelTendersOfCompany(tx, companyId));
  return tenderRoutes(api, services);
};
