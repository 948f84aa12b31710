import type { Migration } from '../types';

export const catalog: Migration = ({ text }) => [
  `create table products (
    id ${text} not null primary key,
    name_en ${text} not null,
    name_fr ${text} not null,
    name_es ${text} not null,
    synonyms ${text} not null,
    category ${text} not null,
    icon ${text} not null,
    added_by_company_id ${text}
  )`,
];
