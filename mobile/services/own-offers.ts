import type { OfferBatch, OfferChanges, OfferInput } from '@fruit/domain/offers/input';
import type { OwnOffer } from '@fruit/domain/offers/schema';
import { http } from './http';

export type OfferEdit = OfferBatch['changes'][number];

export const fetchOwnOffers = (signal?: AbortSignal) => http.all<OwnOffer>('/offers/mine', { signal });

export const fetchOwnOffer = (id: string) => http.get<OwnOffer>(`/offers/${encodeURIComponent(id)}`);

export const createOffer = (offer: OfferInput, idempotencyKey: string) =>
  http.post<OwnOffer>('/offers', offer, { idempotencyKey });

export const changeOffer = (id: string, changes: OfferChanges) => http.patch<OwnOffer>(`/offers/${id}`, changes);

/** All or nothing. */
export const changeOffers = async (changes: OfferEdit[]) =>
  (await http.patch<{ items: OwnOffer[] }>('/offers', { changes })).items;

export const deleteOffer = (id: string) => http.delete(`/offers/${id}`);
