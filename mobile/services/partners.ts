import type { Side } from '@fruit/domain/accounts/roles';
import type { OrderSummary } from '@fruit/domain/orders/history';
import type { Page } from '@fruit/domain/paging';
import type { CompanyLink, DirectoryEntry } from '@fruit/domain/partners/directory';
import type { LinkFigures } from '@fruit/domain/partners/figures';
import type { FirstPrices, InvitationInput, OpenInvitation, SentInvitation } from '@fruit/domain/partners/invitations';
import type { LinkStatus } from '@fruit/domain/partners/link-status';
import type { LinkRequest, PartnerLink } from '@fruit/domain/partners/links';
import type { TermsInput } from '@fruit/domain/partners/terms';
import { http, type Query } from './http';

export const fetchLinks = (signal?: AbortSignal) => http.all<PartnerLink>('/partner-links', { signal });

export const requestLink = (request: LinkRequest) => http.post<PartnerLink>('/partner-links', request);

export const setLinkStatus = (id: string, status: LinkStatus) =>
  http.patch<PartnerLink>(`/partner-links/${id}/status`, { status });

export const changeTerms = (id: string, changes: TermsInput) =>
  http.patch<PartnerLink>(`/partner-links/${id}/terms`, changes);

export async function fetchTradeWith(linkId: string, side: Side, partnerId: string) {
  const [figures, { totals }] = await Promise.all([
    http.get<LinkFigures>(`/partner-links/${linkId}/figures`),
    http.get<OrderSummary>('/orders/summary', { query: { side, partnerId } }),
  ]);
  return { ...figures, totals };
}

export const searchDirectory = (query: Query, signal: AbortSignal) =>
  http.get<Page<DirectoryEntry>>('/companies', { query, signal });

export const fetchDirectoryEntry = (id: string) => http.get<DirectoryEntry>(`/companies/${encodeURIComponent(id)}`);

export const fetchSentInvitations = () => http.all<SentInvitation>('/partner-invitations');

export const fetchOpenInvitations = () => http.all<OpenInvitation>('/partner-invitations/received');

export const sendInvitations = (input: InvitationInput) =>
  http.post<Page<SentInvitation>>('/partner-invitations', input);

export const resendInvitation = (id: string) => http.post<SentInvitation>(`/partner-invitations/${id}/resend`);

export const revokeInvitation = (id: string) => http.delete(`/partner-invitations/${id}`);

export const acceptInvitation = (id: string, prices?: FirstPrices) =>
  http.post<PartnerLink>(`/partner-invitations/${id}/accept`, prices);

export const declineInvitation = (id: string) => http.post<undefined>(`/partner-invitations/${id}/decline`);

export const fetchCompanyLink = () => http.get<CompanyLink>('/company-link');

export const replaceCompanyLink = () => http.post<CompanyLink>('/company-link');

export const fetchCompanyBehind = (code: string) =>
  http.get<DirectoryEntry>(`/company-links/${encodeURIComponent(code)}`);
