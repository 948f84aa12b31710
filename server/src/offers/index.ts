import { certificateRemoved } from '../certificates/signals';
import { companyClosing } from '../companies/signals';
import { linkChanged } from '../partners/signals';
import type { Feature } from '../platform/services';
import { announceLink, startBroadcasting } from './broadcast';
import { announceExpiries } from './expiry';
import { deleteAllOffers, detachCertificate } from './own';
import { marketRoutes, ownOfferRoutes } from './routes';

const EXPIRY_CHECK_MS = 1000;

export const offers: Feature = async (api, services) => {
  const { signals, jobs } = services;
  startBroadcasting(services);
  jobs.every('announce expired offers', EXPIRY_CHECK_MS, () => announceExpiries(services));
  signals.on(companyClosing, (tx, { companyId }) => deleteAllOffers(tx, companyId));
  signals.on(certificateRemoved, (tx, { supplierCompanyId, certificateId }) =>
    detachCertificate(tx, supplierCompanyId, certificateId),
  );
  signals.on(linkChanged, (tx, { link, wasActive }) => {
    if (wasActive || link.status === 'active') announceLink(tx, { linkId: link.id, buyerId: link.buyer_company_id });
    return undefined;
  });
  await marketRoutes(api, services);
  await ownOfferRoutes(api, services);
};
