import type { Page } from '@fruit/domain/paging';
import type { BidInput, TenderChanges, TenderInput, TenderQuery } from '@fruit/domain/tenders/input';
import type { Bid, Tender } from '@fruit/domain/tenders/schema';
import { http } from './http';

const pathOf = (id: string) => `/tenders/${encodeURIComponent(id)}`;

export const listTenders = (query: Partial<TenderQuery>, signal: AbortSignal) =>
  http.get<Page<Tender>>('/tenders', { query, signal });

export const countAwaitingTenders = async (signal: AbortSignal) =>
  (await http.all<Tender>('/tenders', { query: { only: 'awaiting' }, signal })).length;

export const getTender = (id: string, signal: AbortSignal) => http.get<Tender>(pathOf(id), { signal });

export const createTender = (input: TenderInput, idempotencyKey: string) =>
  http.post<Tender>('/tenders', input, { idempotencyKey });

export const changeTender = (id: string, changes: TenderChanges) => http.patch<Tender>(pathOf(id), changes);

export const submitBid = (tenderId: string, input: BidInput) => http.post<Bid>(`${pathOf(tenderId)}/bids`, input);

export const awardBid = ({ tenderId, id }: Bid, idempotencyKey: string) =>
  http.post<Tender>(`${pathOf(tenderId)}/award`, { bidId: id }, { idempotencyKey });
