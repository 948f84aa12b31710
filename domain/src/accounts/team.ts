import { z } from 'zod';
import * as field from '../fields';
import { ROLES } from './roles';

export const member = z.object({
  uid: z.string(),
  companyId: z.string(),
  role: z.enum(ROLES),
  displayName: z.string(),
  email: z.string(),
  active: z.boolean(),
});
export type Member = z.infer<typeof member>;

export const invite = z.object({
  id: z.string(),
  companyId: z.string(),
  companyName: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  status: z.enum(['pending', 'accepted', 'revoked']),
  createdAt: z.string(),
});
export type Invite = z.infer<typeof invite>;

export const inviteInput = z.object({ email: field.email, role: z.enum(ROLES) });
export type InviteInput = z.infer<typeof inviteInput>;

export const roleInput = z.object({ role: z.enum(ROLES) });
