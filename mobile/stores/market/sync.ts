import type { MarketChange, Offer } from '@fruit/domain/offers/schema';
import type { Page } from '@fruit/domain/paging';
import { OfferBook } from './book';

export interface SyncOptions {
  homeCurrency: string;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Offer>>;
  /** Called after every change of the book or of the sync's state, with the ids that events changed. */
  onChange: (changedIds: readonly string[]) => void;
  now?: () => number;
}

interface Refetch {
  controller: AbortController;
  /** The events that arrived since it began. */
  missed: MarketChange[];
}

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;
/** Timers stand still while a device sleeps, and overflow at 25 days, so the clock is read at least this often. */
const LONGEST_SLEEP_MS = 60_000;

/** Keeps a book equal to the server's market. It knows nothing of React Native, sockets or storage. */
export class MarketSync {
  readonly book: OfferBook;
  /** The server's whole market has been read at least once. */
  complete = false;
  /** Why the last refetch failed. */
  error: unknown = null;
  /** When the book was last known to be current. */
  updatedAt: number | null = null;

  private running: Refetch | null = null;
  private failures = 0;
  private suppliers = new Set<string>();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private expiryTimer?: ReturnType<typeof setTimeout>;
  private readonly now: () => number;

  constructor(private readonly options: SyncOptions) {
    this.book = new OfferBook(options.homeCurrency);
    this.now = options.now ?? Date.now;
  }

  get fetching(): boolean {
    return this.running !== null;
  }

  /** Starts from the offline copy, unless the server answered first. */
  restore(offers: readonly Offer[], updatedAt: number): void {
    if (this.complete) return;
    for (const offer of offers) this.book.apply(offer);
    this.updatedAt = updatedAt;
    this.publish();
  }

  receive(changes: readonly MarketChange[]): void {
    const current = this.complete && !this.running && this.error === null;
    const news = changes.filter((change) => this.book.apply(change));
    if (this.running) for (const change of changes) this.running.missed.push(change);
    if (current) this.updatedAt = this.now();
    this.publish(news.map(({ id }) => id));
    if (current) this.verifySuppliers(news);
  }

  /** Reads the whole market again. One that is under way is given up, since its first pages may be out of date. */
  async refetch(): Promise<void> {
    this.running?.controller.abort();
    clearTimeout(this.retryTimer);
    const refetch: Refetch = { controller: new AbortController(), missed: [] };
    this.running = refetch;
    this.publish();
    try {
      const snapshot = await this.readPages(refetch.controller.signal);
      if (this.running === refetch) this.finish(snapshot, refetch.missed);
    } catch (error) {
      if (this.running === refetch) this.fail(error);
    }
  }

  stop(): void {
    this.running?.controller.abort();
    this.running = null;
    clearTimeout(this.retryTimer);
    clearTimeout(this.expiryTimer);
  }

  private async readPages(signal: AbortSignal): Promise<Map<string, Offer>> {
    const snapshot = new Map<string, Offer>();
    let cursor: string | undefined;
    let shown = 0;
    do {
      const page = await this.options.fetchPage(cursor, signal);
      if (signal.aborted) break;
      for (const offer of page.items) {
        snapshot.set(offer.id, offer);
        this.book.apply(offer);
      }
      cursor = page.nextCursor ?? undefined;
      // Sorting and drawing after every page would take longer than the reading, so the intervals double.
      if (cursor && snapshot.size >= shown * 2) {
        shown = snapshot.size;
        this.publish();
      }
    } while (cursor);
    return snapshot;
  }

  private finish(snapshot: ReadonlyMap<string, Offer>, missed: readonly MarketChange[]): void {
    this.book.replace(snapshot, new Set(missed));
    this.suppliers = new Set(Array.from(snapshot.values(), (offer) => offer.supplierCompanyId));
    this.running = null;
    this.complete = true;
    this.error = null;
    this.failures = 0;
    this.updatedAt = this.now();
    this.publish();
    this.verifySuppliers(missed);
  }

  private fail(error: unknown): void {
    this.running = null;
    this.error = error;
    const delay = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
    this.retryTimer = setTimeout(() => void this.refetch(), delay);
    this.publish();
  }

  /** An offer from a supplier that the last refetch didn't show is their first, or an event that outlived its link. */
  private verifySuppliers(changes: readonly MarketChange[]): void {
    const isStranger = (change: MarketChange) =>
      'supplierCompanyId' in change &&
      this.book.find(change.id) === change &&
      !this.suppliers.has(change.supplierCompanyId);
    if (changes.some(isStranger)) void this.refetch();
  }

  private publish(changedIds: readonly string[] = []): void {
    this.book.dropExpired(this.now());
    clearTimeout(this.expiryTimer);
    this.expiryTimer = setTimeout(() => this.publish(), Math.min(this.book.nextExpiry - this.now(), LONGEST_SLEEP_MS));
    this.options.onChange(changedIds);
  }
}
