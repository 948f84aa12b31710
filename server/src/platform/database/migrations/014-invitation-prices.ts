import type { Migration } from '../types';

export const invitationPrices: Migration = () => [
  'alter table partner_invitations add column adjustment_basis_points integer',
];
