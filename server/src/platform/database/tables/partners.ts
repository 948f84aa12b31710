import type { Side } from '@fruit/domain/accounts/roles';
import type { LinkStatus } from '@fruit/domain/partners/link-status';
import type { Terms } from '@fruit/domain/partners/terms';
import type { JsonText } from '../../json-text';

export interface LinkRow {
  id: string;
  buyer_company_id: string;
  supplier_company_id: string;
  status: LinkStatus;
  requested_by: string;
  requested_side: Side;
  message: string | null;
  /** Never reaches the buyer. */
  adjustment_basis_points: number;
  /** Repeats the one in `terms`, for market rows. */
  incoterm: Terms['incoterm'] | null;
  terms: JsonText<Terms>;
  /** Rises with every change, and is part of each offer's version as this buyer sees it. */
  version: number;
  /** Rises when `terms` or either company's identity changes, and is part of each offer's `termsTag`. */
  terms_version: number;
  linked_at: number | null;
  updated_at: number;
}

export interface InvitationRow {
  id: string;
  company_id: string;
  email: string;
  invitee_side: Side;
  invited_by: string;
  /** The inviting supplier's percentage for the link. Null leaves the link's own. */
  adjustment_basis_points: number | null;
  status: 'pending' | 'accepted' | 'declined' | 'revoked';
  created_at: number;
  sent_at: number;
  expires_at: number;
}

/** One invitation mail or link request, kept for a day so that they can be limited. */
export interface ApproachRow {
  company_id: string;
  kind: 'invitation' | 'request';
  /** An e-mail address, or a link's id. */
  recipient: string;
  made_at: number;
}

export interface CompanyLinkRow {
  code: string;
  company_id: string;
}

export interface PartnerTables {
  approaches: ApproachRow;
  company_links: CompanyLinkRow;
  partner_links: LinkRow;
  partner_invitations: InvitationRow;
}
