import type { Migration } from '../types';

export const orders: Migration = ({ text }) => [
  `create table orders (
    id ${text} not null primary key,
    number ${text} not null unique,
    buyer_company_id ${text} not null references companies (id),
    supplier_company_id ${text} not null references companies (id),
    offer_id ${text},
    tender_id ${text},
    product_id ${text} not null,
    source ${text} not null,
    status ${text} not null,
    packages bigint not null,
    accepted_packages bigint,
    price bigint not null,
    currency ${text} not null,
    net_weight_grams bigint,
    delivery_date ${text} not null,
    placed_at bigint not null,
    reference ${text},
    note ${text},
    search_key ${text} not null,
    snapshot ${text} not null,
    history ${text} not null
  )`,
  'create index orders_buyer on orders (buyer_company_id, delivery_date, id)',
  'create index orders_supplier on orders (supplier_company_id, delivery_date, id)'
];
