import type { Migration } from '../types';

export const negotiations: Migration = ({ text }) => [
  `create table threads (
    id ${text} not null primary key,
    offer_id ${text} not null references offers (id),
    buyer_company_id ${text} not null references companies (id),
    supplier_company_id ${text} not null references companies (id),
    goods ${text} not null,
    message_count bigint not null,
    active_at bigint not null,
    unique (offer_id, buyer_company_id)
  )`,
  'create index threads_buyer on threads (buyer_company_id, active_at, id)',
  'create index threads_supplier on threads (supplier_company_id, active_at, id)',
  `create table messages (
    id ${text} not null primary key,
    thread_id ${text} not null references threads (id),
    position bigint not null,
    client_id ${text},
    sender_uid ${text} not null,
    sender_name ${text} not null,
    sender_side ${text} not null,
    sent_at bigint not null,
    kind ${text} not null,
    text ${text},
    price bigint,
    packages bigint,
    proposal_status ${text},
    delivery_date ${text},
    net_weight_grams bigint,
    currency ${text},
    order_id ${text} references orders (id),
    unique (thread_id, position),
    unique (thread_id, sender_uid, client_id)
  )`,
  "create unique index messages_open_proposal on messages (thread_id) where proposal_status = 'open'",
];
