import type { Migration } from '../types';

const FINISHED_IN_ORDER = "status, delivery_date, id) where status = 'finished'";

export const lookups: Migration = (_types, engine) => [
  // Without them, a page of a rare product or partner reads the company's whole history.
  `create index orders_product_bought on orders (buyer_company_id, product_id, ${FINISHED_IN_ORDER}`,
  `create index orders_product_sold on orders (supplier_company_id, product_id, ${FINISHED_IN_ORDER}`,
  `create index orders_between on orders (buyer_company_id, supplier_company_id, ${FINISHED_IN_ORDER}`,
  "create index tenders_deadline on tenders (deadline) where status = 'open'",
  // SQLite reads 100,000 names fast enough without one.
  ...(engine === 'postgres'
    ? [
        'create extension if not exists pg_trgm',
        'create index companies_search on companies using gin (search_key gin_trgm_ops)',
      ]
    : []),
];
