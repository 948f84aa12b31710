import { mayActAs, type Role } from '@fruit/domain/accounts/roles';
import type { Language } from '@fruit/domain/languages';
import { forbidden, unauthenticated } from './refusals';

/** A member of a company, as read for this very request. */
export interface Actor {
  uid: string;
  companyId: string;
  role: Role;
  displayName: string;
  email: string;
  language: Language;
  currency: string;
  timeZone: string;
}

/** Whoever holds a valid token. */
export interface Person {
  sessionId: string;
  email: string;
  language: Language;
  actor?: Actor;
}

/** `keepAlive` is false for a check that must not count as use of the session. */
export type Authenticate = (token: string, options?: { keepAlive: boolean }) => Promise<Person | undefined>;

/** Who may call: anyone, anyone signed in, any member, or a role (which admins also have). */
export type Access = 'public' | 'person' | 'member' | Role;

export function requirePerson(person: Person | undefined): Person {
  if (!person) throw unauthenticated();
  return person;
}

export function requireActor(person: Person | undefined): Actor {
  const { actor } = requirePerson(person);
  if (!actor) throw forbidden('company_required');
  return actor;
}

export function requireRole(actor: Actor, role: Role): void {
  if (!mayActAs(actor.role, role)) throw forbidden();
}

export function requireAccess(person: Person | undefined, access: Access): void {
  if (access === 'public') return;
  if (access === 'person') requirePerson(person);
  else if (access === 'member') requireActor(person);
  else requireRole(requireActor(person), access);
}
