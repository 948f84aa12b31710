import type { Migration } from '../types';

export const accounts: Migration = ({ text }) => [
  `create table people (
    email ${text} not null primary key,
    language ${text} not null,
    mail_notifications bigint not null
  )`,
  `create table sign_in_guards (
    id ${text} not null primary key,
    wrong_tries bigint not null,
    counting_since bigint not null
  )`,
  `create table sign_in_codes (
    email ${text} not null,
    digest ${text} not null,
    is_long bigint not null,
    expires_at bigint not null
  )`,
  'create index sign_in_codes_email on sign_in_codes (email)',
  `create table sessions (
    id ${text} not null primary key,
    email ${text} not null references people (email),
    last_used_at bigint not null
  )`,
  'create index sessions_email on sessions (email)',
  `create table companies (
    id ${text} not null primary key,
    name ${text} not null,
    name_key ${text} not null,
    search_key ${text} not null,
    type ${text} not null,
    country ${text} not null,
    city ${text} not null,
    address ${text} not null,
    vat_number ${text} not null,
    currency ${text} not null,
    preferred_unit ${text} not null,
    time_zone ${text} not null,
    created_at bigint not null,
    closed_at bigint
  )`,
  `create table members (
    id ${text} not null primary key,
    company_id ${text} not null references companies (id),
    email ${text} not null references people (email),
    role ${text} not null,
    display_name ${text} not null,
    active bigint not null
  )`,
  'create unique index members_one_company on members (email) where active = 1',
  'create index members_company on members (company_id)',
  `create table invites (
    id ${text} not null primary key,
    company_id ${text} not null references companies (id),
    email ${text} not null,
    role ${text} not null,
    status ${text} not null,
    created_at bigint not null
  )`,
  "create unique index invites_one_pending on invites (email, company_id) where status = 'pending'",
  'create index invites_company on invites (company_id)',
];
