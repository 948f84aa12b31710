import type { Migration } from '../types';

export const activity: Migration = ({ text }) => [
  `create table activities (
    id ${text} not null primary key,
    company_id ${text} not null,
    side ${text} not null,
    kind ${text} not null,
    subject_id ${text} not null,
    details ${text} not null,
    mail_pending bigint not null,
    created_at bigint not null
  )`,
  'create index activities_company on activities (company_id, id)',
  'create index activities_to_mail on activities (id) where mail_pending = 1',
  "create index activities_messages on activities (subject_id) where kind = 'messageReceived'",
  `create table activity_reads (
    activity_id ${text} not null references activities (id) on delete cascade,
    member_id ${text} not null,
    primary key (activity_id, member_id)
  )`,
];
