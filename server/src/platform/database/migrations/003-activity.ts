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
  'create index activities_company on activities (company_id, id)'
];
