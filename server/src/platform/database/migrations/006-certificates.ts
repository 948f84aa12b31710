import type { Migration } from '../types';

export const certificates: Migration = ({ text, blob }) => [
  `create table certificates (
    id ${text} not null primary key,
    supplier_company_id ${text} not null references companies (id),
    type ${text} not null,
    title ${text} not null,
    product_id ${text} references products (id),
    mime ${text} not null,
    expires_on ${text},
    uploaded_at bigint not null,
    removed_at bigint
  )`,
  'create index certificates_supplier on certificates (supplier_company_id, id)',
  `create table certificate_files (
    id ${text} not null primary key references certificates (id),
    content ${blob} not null
  )`,
  `create table certificate_grants (
    certificate_id ${text} not null references certificates (id),
    buyer_company_id ${text} not null,
    primary key (certificate_id, buyer_company_id)
  )`,
];
