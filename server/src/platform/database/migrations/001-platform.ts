import type { Migration } from '../types';

export const platform: Migration = ({ text }, engine) => [
  `create table idempotency_keys (
    company_id ${text} not null,
    key_digest ${text} not null,
    body_digest ${text} not null,
    record_id ${text} not null,
    created_at bigint not null,
    primary key (company_id, key_digest)
  )`,
  `create table queued_mail (
    id ${text} not null primary key,
    recipient ${text} not null,
    subject ${text} not null,
    body ${text} not null,
    attempts bigint not null,
    next_attempt_at bigint not null
  )`,
  'create index queued_mail_due on queued_mail (next_attempt_at)',
  // Socket.IO's PostgreSQL adapter passes large events through this table.
  ...(engine === 'postgres'
    ? ['create table socket_io_attachments (id bigserial unique, created_at timestamptz default now(), payload bytea)']
    : []),
];
