import type { Migration } from '../types';

const FINISHED_IN_ORDER = "status, delivery_date, id) where status = 'finished'";

// The extension may be there already, in any schema. Where it cannot be had, the search is only slower.
const TRIGRAM_INDEX = `do $$ begin
  create extension if not exists pg_trgm;
  execute format(
    'create index companies_search on companies using gin (search_key %s.gin_trgm_ops)',
    (select extnamespace::regnamespace from pg_extension where extname = 'pg_trgm')
  );
exception when insufficient_privilege or feature_not_supported or undefined_file then null;
end $$`;

export const lookups: Migration = (_types, engine) => [
  // Without them, a page of a rare product or partner reads the company's whole history.
  `create index orders_product_bought on orders (buyer_company_id, product_id, ${FINISHED_IN_ORDER}`,
  `create index orders_product_sold on orders (supplier_company_id, product_id, ${FINISHED_IN_ORDER}`,
  `create index orders_between on orders (buyer_company_id, supplier_company_id, ${FINISHED_IN_ORDER}`,
  "create index tenders_deadline on tenders (deadline) where status = 'open'",
  // SQLite reads 100,000 names fast enough without one.
  ...(engine === 'postgres' ? [TRIGRAM_INDEX] : []),
];
