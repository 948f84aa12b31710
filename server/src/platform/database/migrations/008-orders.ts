import type { Migration } from '../types';

// An order's row is mostly its snapshot. Each side's index holds all that the history filters by or adds up.
const HISTORY_ORDER = 'status, delivery_date, id';
const HISTORY_FACTS = 'product_id, currency, accepted_packages, price, net_weight_grams, search_key';
const TOTALS = 'delivery_date, accepted_packages, price, net_weight_grams';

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
  `create index orders_buyer on orders (buyer_company_id, ${HISTORY_ORDER}, supplier_company_id, ${HISTORY_FACTS})`,
  `create index orders_supplier on orders (supplier_company_id, ${HISTORY_ORDER}, buyer_company_id, ${HISTORY_FACTS})`,
  // For the top products and partners. Being partial, these cost nothing when an order is placed.
  `create index orders_bought on orders (buyer_company_id, status, currency, product_id, supplier_company_id, ${TOTALS})
    where status = 'finished'`,
  `create index orders_sold on orders (supplier_company_id, status, currency, product_id, buyer_company_id, ${TOTALS})
    where status = 'finished'`,
];
