import { HOUR_MS } from '@fruit/domain/dates';
import { companyClosing, companyIdentityChanged } from '../companies/signals';
import type { Feature } from '../platform/services';
import { forgetOldApproaches } from './approaches';
import { linkRoutes } from './link.routes';
import { endLinksOf } from './links';
import { renewTermsOf } from './terms';

export const partners: Feature = (api, services) => {
  linkRoutes(api, services);

  services.signals.on(companyIdentityChanged, (tx, { companyId }) => renewTermsOf(tx, companyId));
  services.signals.on(companyClosing, (tx, { companyId }) => endLinksOf(tx, companyId));
  services.jobs.every('forget old approaches', HOUR_MS, () => forgetOldApproaches(services));
};
