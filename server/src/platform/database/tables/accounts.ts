import type { CompanyType, Role } from '@fruit/domain/accounts/roles';
import type { Language } from '@fruit/domain/languages';
import type { PriceUnit } from '@fruit/domain/units';

export interface PersonRow {
  email: string;
  language: Language;
  mail_notifications: 0 | 1;
}

export interface SignInGuardRow {
  /** The e-mail address, known or not. */
  id: string;
  wrong_tries: number;
  counting_since: number;
}

export interface SignInCodeRow {
  email: string;
  digest: string;
  is_long: 0 | 1;
  expires_at: number;
}

export interface SessionRow {
  /** The digest of the token. */
  id: string;
  email: string;
  last_used_at: number;
}

export interface CompanyRow {
  id: string;
  name: string;
  name_key: string;
  /** Folded name, city and VAT number. */
  search_key: string;
  type: CompanyType;
  country: string;
  city: string;
  address: string;
  vat_number: string;
  currency: string;
  preferred_unit: PriceUnit;
  time_zone: string;
  created_at: number;
  closed_at: number | null;
}

export interface MemberRow {
  id: string;
  company_id: string;
  email: string;
  role: Role;
  display_name: string;
  /** A removed member keeps its row, since records name it. */
  active: 0 | 1;
}

export interface InviteRow {
  id: string;
  company_id: string;
  email: string;
  role: Role;
  status: 'pending' | 'accepted' | 'revoked';
  /** The member who sent it. */
  invited_by: string | null;
  created_at: number;
}

export interface AccountTables {
  people: PersonRow;
  sign_in_guards: SignInGuardRow;
  sign_in_codes: SignInCodeRow;
  sessions: SessionRow;
  companies: CompanyRow;
  members: MemberRow;
  invites: InviteRow;
}
