import type { Migration } from '../types';

export const supplierCards: Migration = ({ text }) => [
  `create table supplier_cards (
    link_id ${text} not null primary key references partner_links (id),
    content ${text} not null,
    updated_by ${text} not null references members (id),
    updated_at bigint not null
  )`,
];
