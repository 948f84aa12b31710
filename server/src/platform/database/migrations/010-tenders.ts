import type { Migration } from '../types';

export const tenders: Migration = ({ text }) => [
  `create table tenders (
    id ${text} not null primary key,
    buyer_company_id ${text} not null references companies (id),
    product_id ${text} not null references products (id),
    caliber ${text} not null,
    packaging ${text} not null,
    packages bigint not null,
    net_weight_grams bigint,
    delivery_from ${text} not null,
    delivery_to ${text} not null,
    deadline bigint not null,
    currency ${text} not null,
    target_price bigint,
    status ${text} not null,
    launched_at bigint,
    awarded_bid_id ${text},
    order_id ${text} references orders (id)
  )`,
  'create index tenders_buyer on tenders (buyer_company_id, id)',
  `create table tender_invitees (
    tender_id ${text} not null references tenders (id),
    supplier_company_id ${text} not null references companies (id),
    primary key (tender_id, supplier_company_id)
  )`,
  'create index tender_invitees_supplier on tender_invitees (supplier_company_id, tender_id)',
  `create table bids (
    id ${text} not null primary key,
    tender_id ${text} not null references tenders (id),
    supplier_company_id ${text} not null references companies (id),
    price bigint not null,
    packages bigint not null,
    note ${text} not null,
    submitted_at bigint not null,
    unique (tender_id, supplier_company_id)
  )`,
];
