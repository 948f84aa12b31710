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
    status ${text} not null,
    created_at bigint not null,
    expires_at bigint not null
  )`,
  'create index partner_invitations_email on partner_invitations (email)'
];
