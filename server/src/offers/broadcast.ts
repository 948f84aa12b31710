import { setImmediate as letOthersRun, setTimeout as sleep } from 'node:timers/promises';
import type { MarketChange } from '@fruit/domain/offers/schema';
import { batchesOf, groupBy } from '../platform/batches';
import { fromJsonText } from '../platform/json-text';
import type { Services } from '../platform/services';
import type { Tx } from '../platform/transaction';
import {
  selectActiveLinks,
  selectLink,
  selectLinkOffers,
  selectOffers,
  type AnnouncedOffer,
  type Audience,
} from './broadcast.queries';
import { buyerOfferText, versionFor } from './present';
import { statusOf } from './status';

// Only ids travel between processes. Each reads the rows itself and tells the buyers who are connected to it.
const OFFERS_CHANGED = 'offers changed';
const LINK_CHANGED = 'link changed';

const OFFERS_PER_EVENT = 500;
const PAUSE_BETWEEN_ROUNDS_MS = 25;

interface OffersNotice {
  supplierId: string;
  marketIds: string[];
  ownIds: string[];
}

interface LinkNotice {
  linkId: string;
  buyerId: string;
}

/** `marketIds` go to the supplier's buyers, and `ownIds` to its own members. */
export function announceOffers(
  tx: Pick<Tx, 'afterCommit' | 'services'>,
  supplierId: string,
  marketIds: string[],
  ownIds = marketIds,
): void {
  if (ownIds.length === 0) return;
  tx.afterCommit(() =>
    tx.services.realtime.relay.send(OFFERS_CHANGED, { supplierId, marketIds, ownIds } satisfies OffersNotice),
  );
}

export function announceLink(tx: Tx, notice: LinkNotice): void {
  tx.afterCommit(() => tx.services.realtime.relay.send(LINK_CHANGED, notice));
}

function changeFor(offer: AnnouncedOffer, link: Audience, now: number): MarketChange {
  const status = link.status === 'active' ? statusOf(offer, now) : 'deleted';
  if (status === 'live') return fromJsonText(buyerOfferText(offer, link, status));
  return { id: offer.id, version: versionFor(offer, link), status };
}

const viewOf = (link: Audience) =>
  `${link.supplier_company_id} ${link.link_version} ${link.terms_version} ${link.adjustment_basis_points} ${link.incoterm}`;

const idsIn = (notices: OffersNotice[], kind: 'marketIds' | 'ownIds') => [
  ...new Set(notices.flatMap((notice) => notice[kind])),
];

export function startBroadcasting({ db, clock, log, realtime }: Services): void {
  const pendingOffers: OffersNotice[] = [];
  const pendingLinks = new Set<string>();
  let isRunning = false;

  /** The links share one view, so each event is serialised once for all of them. */
  function tell(links: [Audience, ...Audience[]], offers: AnnouncedOffer[]): void {
    const buyerIds = links.map((link) => link.buyer_company_id);
    for (const batch of batchesOf(offers, OFFERS_PER_EVENT)) {
      realtime.emitHere(buyerIds, 'offer:updated', {
        offers: batch.map((offer) => changeFor(offer, links[0], clock.now())),
      });
    }
  }

  async function tellBuyers(ids: string[]): Promise<void> {
    // The offers come first: a price must not go out by a link that had ended or changed before it was set.
    const offers = groupBy(await selectOffers(db, { ids }), (offer) => offer.supplier_company_id);
    const links = await selectActiveLinks(db, { supplierIds: [...offers.keys()] });
    const watching = links.filter((link) => realtime.isConnectedHere(link.buyer_company_id));
    for (const alike of groupBy(watching, viewOf).values()) tell(alike, offers.get(alike[0].supplier_company_id) ?? []);
  }

  async function tellOfOffers(notices: OffersNotice[]): Promise<void> {
    for (const [supplierId, own] of groupBy(notices, (notice) => notice.supplierId))
      realtime.emitHere([supplierId], 'own-offers:updated', { ids: idsIn(own, 'ownIds') });
    for (const ids of batchesOf(idsIn(notices, 'marketIds'), OFFERS_PER_EVENT)) {
      await tellBuyers(ids);
      // Sockets write only between turns, and would otherwise queue a whole price list for every buyer.
      await letOthersRun();
    }
  }

  async function tellOfLink(linkId: string): Promise<void> {
    // In the order of `tellBuyers`, for the same reason.
    const offers = await selectLinkOffers(db, linkId);
    tell([await selectLink(db, linkId)], offers);
  }

  /** The first change leaves at once, and those that follow closely leave together. */
  async function run(): Promise<void> {
    if (isRunning) return;
    isRunning = true;
    while (pendingOffers.length > 0 || pendingLinks.size > 0) {
      try {
        await tellOfOffers(pendingOffers.splice(0));
        for (const id of [...pendingLinks]) {
          pendingLinks.delete(id);
          await tellOfLink(id);
        }
      } catch (error) {
        log.warn({ reason: String(error) }, 'offer changes not announced');
        realtime.dropConnections();
      }
      await sleep(PAUSE_BETWEEN_ROUNDS_MS, undefined, { ref: false });
    }
    isRunning = false;
  }

  realtime.relay.define(OFFERS_CHANGED, (notice: OffersNotice) => {
    pendingOffers.push(notice);
    void run();
  });
  realtime.relay.define(LINK_CHANGED, ({ linkId, buyerId }: LinkNotice) => {
    if (!realtime.isConnectedHere(buyerId)) return;
    pendingLinks.add(linkId);
    void run();
  });
}
