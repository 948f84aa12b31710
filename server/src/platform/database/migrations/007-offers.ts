import type { Migration } from '../types';

export const offers: Migration = ({ text }) => [
  `create table offers (
    id ${text} not null primary key,
    supplier_company_id ${text} not null references companies (id),
    product_id ${text} not null references products (id),
    sku ${text},
    sku_key ${text},
    variety ${text} not null,
    origin ${text},
    caliber ${text} not null,
    packaging ${text} not null,
    net_weight_grams bigint,
    packages_per_pallet bigint,
    quality_class ${text},
    organic bigint not null,
    currency ${text} not null,
    certificate_ids ${text} not null,
    price bigint,
    previous_price bigint,
    priced_at bigint not null,
    available_packages bigint not null check (available_packages >= 0),
    ordered_since_stock_set bigint not null,
    stock_set_at bigint not null,
    state ${text} not null,
    valid_until bigint not null,
    updated_at bigint not null,
    version bigint not null,
    listing ${text} not null,
    goods_tag ${text} not null
  )`,
  'create index offers_supplier on offers (supplier_company_id, id)',
  'create index offers_product on offers (product_id, supplier_company_id)',
  'create unique index offers_sku on offers (supplier_company_id, sku_key)',
  "create index offers_expiry on offers (valid_until) where state = 'published'",
  `create table offer_prices (
    offer_id ${text} not null references offers (id),
    offer_version bigint not null,
    set_at bigint not null,
    price bigint not null,
    net_weight_grams bigint not null,
    currency ${text} not null,
    primary key (offer_id, offer_version)
  )`
];
