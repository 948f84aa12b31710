import { setAccount, startSession } from '@/stores/session';

export function signInAs(uid = 'ana', { role = 'admin', companyId = 'halles' } = {}) {
  startSession(`token-${uid}`);
  setAccount(accountOf(uid, { role, companyId }));
}

export function accountOf(uid, { role = 'admin', companyId = 'halles' } = {}) {
  const email = `${uid}@example.com`;
  return {
    email,
    language: 'en',
    mailNotifications: true,
    mailIsSent: true,
    member: { uid, companyId, role, displayName: uid, email, active: true },
    company: { id: companyId, name: companyId, currency: 'EUR', preferredUnit: 'package', timeZone: 'UTC' },
    invites: [],
    partnerInvitations: [],
  };
}
