import type { Migration } from '../types';

export const partners: Migration = ({ text }) => [
  `create table partner_links (
    id ${text} not null primary key,
    buyer_company_id ${text} not null references companies (id),
    supplier_company_id ${text} not null references companies (id),
    status ${text} not null,
    requested_by ${text} not null,
    requested_side ${text} not null,
    message ${text},
    adjustment_basis_points bigint not null,
    incoterm ${text},
    terms ${text} not null,
    version bigint not null,
    terms_version bigint not null,
    linked_at bigint,
    updated_at bigint not null,
    unique (buyer_company_id, supplier_company_id)
  )`,
  'create index partner_links_supplier on partner_links (supplier_company_id, status)',
  `create table partner_invitations (
    id ${text} not null primary key,
    company_id ${text} not null references companies (id),
    email ${text} not null,
    invitee_side ${text} not null,
    invited_by ${text} not null,
    status ${text} not null,
    created_at bigint not null,
    sent_at bigint not null,
    expires_at bigint not null,
    unique (company_id, email, invitee_side)
  )`,
  'create index partner_invitations_email on partner_invitations (email)',
  `create table approaches (
    company_id ${text} not null references companies (id),
    kind ${text} not null,
    recipient ${text} not null,
    made_at bigint not null
  )`,
  'create index approaches_company on approaches (company_id, kind, recipient)',
  `create table company_links (
    code ${text} not null primary key,
    company_id ${text} not null unique references companies (id)
  )`,
  // Holds all that a directory search tests, in the order of its results.
  'create index companies_directory on companies (name_key, id, search_key, type, country, closed_at)',
];
