import { z } from 'zod';
import * as field from '../fields';
import { company, companyProfile, displayName } from './company';
import { SIDES } from './roles';
import { invite, member } from './team';

export const signInInput = z.object({
  email: field.email,
  code: z
    .string()
    .max(60)
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .optional(),
  language: field.language.optional(),
});
export type SignInInput = z.infer<typeof signInInput>;

/** `mailIsSent` is false on a server without SMTP, where the code is on its terminal and in its outbox folder. */
export const codeSent = z.object({ mailIsSent: z.boolean() });
export type CodeSent = z.infer<typeof codeSent>;

export const signedIn = z.object({ token: z.string(), member: member.nullable(), invites: z.array(invite) });
export type SignedIn = z.infer<typeof signedIn>;

/** A company asks the signed-in address to trade with it; `as` is the invitee's side. */
export const receivedInvitation = z.object({
  id: z.string(),
  as: z.enum(SIDES),
  company: companyProfile,
  expiresAt: z.string(),
});
export type ReceivedInvitation = z.infer<typeof receivedInvitation>;

export const me = z.object({
  email: z.string(),
  language: field.language,
  mailNotifications: z.boolean(),
  mailIsSent: z.boolean(),
  member: member.nullable(),
  company: company.nullable(),
  invites: z.array(invite),
  partnerInvitations: z.array(receivedInvitation),
});
export type Me = z.infer<typeof me>;

export const preferenceChanges = z
  .object({ language: field.language, mailNotifications: z.boolean(), displayName })
  .partial();
export type PreferenceChanges = z.infer<typeof preferenceChanges>;

export const health = z.object({ status: z.literal('ok'), demo: z.boolean() });
export type Health = z.infer<typeof health>;
