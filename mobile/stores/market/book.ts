import { toTimestamp } from '@fruit/domain/dates';
import { cheapestFirst } from '@fruit/domain/offers/ordering';
import type { MarketChange, Offer } from '@fruit/domain/offers/schema';

/** Each product's offers, cheapest first. An array is replaced, never changed, so it can key a cache. */
export type OffersByProduct = ReadonlyMap<string, readonly Offer[]>;

const isLive = (change: MarketChange): change is Offer => change.status === 'live' && 'productId' in change;

/** A buyer's live offers. Of two states of an offer the higher version wins, in whatever order they come. */
export class OfferBook {
  /** Rises whenever an offer joins or leaves a product, as opposed to changing in place. */
  lineup = 0;

  /** Timestamps are all in UTC, so they are compared as text, which spares parsing thousands of them. */
  private earliestValidUntil: string | null = null;
  private readonly offers = new Map<string, Offer>();
  /** The last version of each offer that has left, so that a late event cannot bring it back. */
  private readonly tombstones = new Map<string, number>();
  private readonly members = new Map<string, Set<Offer>>();
  private readonly unsorted = new Set<string>();
  private sorted: OffersByProduct = new Map();

  constructor(private readonly homeCurrency: string) {}

  get size(): number {
    return this.offers.size;
  }

  /** No offer expires before this moment. */
  get nextExpiry(): number {
    return this.earliestValidUntil === null ? Infinity : Date.parse(this.earliestValidUntil);
  }

  find(id: string): Offer | undefined {
    return this.offers.get(id);
  }

  /** Returns whether the change was news. */
  apply(change: MarketChange): boolean {
    const known = this.offers.get(change.id)?.version ?? this.tombstones.get(change.id) ?? -Infinity;
    if (change.version <= known) return false;
    if (isLive(change)) this.put(change);
    else this.bury(change);
    return true;
  }

  /**
   * Takes the server's word over all that came before, versions included: they go back when a backup is restored.
   * Then replays the events that arrived while the snapshot was read, which may be newer than its pages.
   */
  replace(snapshot: ReadonlyMap<string, Offer>, meanwhile: ReadonlySet<MarketChange>): void {
    for (const offer of this.offers.values()) if (!snapshot.has(offer.id) && !meanwhile.has(offer)) this.bury(offer);
    for (const offer of snapshot.values()) {
      const held = this.offers.get(offer.id);
      const same =
        held?.version === offer.version &&
        held.updatedAt === offer.updatedAt &&
        held.supplierName === offer.supplierName;
      if (!same) this.put(offer);
    }
    for (const change of meanwhile) this.apply(change);
  }

  dropExpired(now: number): void {
    if (now < this.nextExpiry) return;
    this.earliestValidUntil = null;
    const moment = toTimestamp(now);
    for (const offer of this.offers.values()) {
      if (offer.validUntil <= moment) this.bury(offer);
      else this.noteExpiry(offer);
    }
  }

  /** Sorts only the products that changed since the last call. */
  byProduct(): OffersByProduct {
    if (this.unsorted.size === 0) return this.sorted;
    const sorted = new Map(this.sorted);
    for (const productId of this.unsorted) {
      const members = this.members.get(productId);
      if (members?.size) sorted.set(productId, [...members].sort(cheapestFirst(this.homeCurrency)));
      else sorted.delete(productId);
    }
    this.unsorted.clear();
    return (this.sorted = sorted);
  }

  private put(offer: Offer): void {
    if (this.takeOut(offer.id)?.productId !== offer.productId) this.lineup += 1;
    this.offers.set(offer.id, offer);
    this.tombstones.delete(offer.id);
    this.members.set(offer.productId, (this.members.get(offer.productId) ?? new Set<Offer>()).add(offer));
    this.unsorted.add(offer.productId);
    this.noteExpiry(offer);
  }

  private noteExpiry({ validUntil }: Offer): void {
    if (this.earliestValidUntil === null || validUntil < this.earliestValidUntil) this.earliestValidUntil = validUntil;
  }

  private bury({ id, version }: MarketChange): void {
    if (this.takeOut(id)) this.lineup += 1;
    this.offers.delete(id);
    this.tombstones.set(id, version);
  }

  private takeOut(id: string): Offer | undefined {
    const offer = this.offers.get(id);
    if (offer) {
      this.members.get(offer.productId)?.delete(offer);
      this.unsorted.add(offer.productId);
    }
    return offer;
  }
}
