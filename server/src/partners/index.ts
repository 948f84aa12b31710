import { HOUR_MS } from '@fruit/domain/dates';
import { companyClosing, companyIdentityChanged } from '../companies/signals';
import type { Feature } from '../platform/services';
import { revokeInvitationsBehind } from './answering';
import { forgetOldApproaches } from './approaches';
import { directoryRoutes } from './directory.routes';
import { invitationRoutes } from './invitation.routes';
import { revokeAllOf } from './inviting';
import { linkRoutes } from './link.routes';
import { endLinksOf } from './links';
import { linkEnded } from './signals';
import { renewTermsOf } from './terms';

export const partners: Feature = (api, services) => {
  directoryRoutes(api, services);
  linkRoutes(api, services);
  invitationRoutes(api, services);

  services.signals.on(linkEnded, revokeInvitationsBehind);
  services.signals.on(companyIdentityChanged, (tx, { companyId }) => renewTermsOf(tx, companyId));
  services.signals.on(companyClosing, async (tx, { companyId }) => {
    await endLinksOf(tx, companyId);
    await revokeAllOf(tx, companyId);
  });
  services.jobs.every('forget old approaches', HOUR_MS, () => forgetOldApproaches(services));
};
