import { offerGoodsChanged } from '../offers/signals';
import { linkEnded } from '../partners/signals';
import type { Feature } from '../platform/services';
import { expireProposalsBetween, expireProposalsOnOffers } from './expiry';
import { negotiationRoutes } from './routes';
import { partiesOf } from './threads.queries';

export const negotiations: Feature = (api, services) => {
  services.signals.on(linkEnded, (tx, link) => expireProposalsBetween(tx, partiesOf(link)));
  services.signals.on(offerGoodsChanged, (tx, { offerIds }) => expireProposalsOnOffers(tx, offerIds));
  return negotiationRoutes(api, services);
};
