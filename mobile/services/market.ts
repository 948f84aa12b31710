import { MAX_PAGE_SIZE } from '@fruit/domain/limits';
import type { MarketStats, Offer, OfferDetail, PriceHistory } from '@fruit/domain/offers/schema';
import type { Page } from '@fruit/domain/paging';
import { http } from './http';

/** Small, so that something shows at once on a poor network. */
const FIRST_PAGE_SIZE = 300;

export const getMarketPage = (cursor: string | undefined, signal: AbortSignal) =>
  http.get<Page<Offer>>('/offers', { query: { cursor, limit: cursor ? MAX_PAGE_SIZE : FIRST_PAGE_SIZE }, signal });

export const getMarketStats = () => http.get<MarketStats>('/market/stats');

export const getOffer = (id: string) => http.get<OfferDetail>(`/offers/${encodeURIComponent(id)}`);

export const getPriceHistory = (id: string) =>
  http.get<PriceHistory>(`/offers/${encodeURIComponent(id)}/price-history`);
