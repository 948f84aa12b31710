import type { Migration } from '../types';

export const inviteAuthors: Migration = ({ text }) => [`alter table invites add column invited_by ${text}`];
