import type { Migration } from '../types';

export const tenders: Migration = ({ text }) => [
  `create table tenders (
    id ${text} not null primary key,
    buyer_company_id ${text} not null references companies (id),
    status ${text} not null,
    deadline bigint not null
  )`
];
