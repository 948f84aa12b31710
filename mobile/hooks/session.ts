import type { Company } from '@fruit/domain/accounts/company';
import { mayActAs, type Role } from '@fruit/domain/accounts/roles';
import type { Member } from '@fruit/domain/accounts/team';
import { useState } from 'react';
import { useSession } from '@/stores/session';

/** Keeps the last value for the moment between a sign-out and the screen's unmounting. */
function useLastPresent<Value>(value: Value | null): Value {
  const [last, setLast] = useState(value);
  if (value !== null && value !== last) setLast(value);
  const present = value ?? last;
  if (present === null) throw new Error('This screen needs a member of a company.');
  return present;
}

export const useMember = (): Member => useLastPresent(useSession((session) => session.member));
export const useCompany = (): Company => useLastPresent(useSession((session) => session.company));

/** The side whose tabs are showing. Only an admin can change it. */
export const useSide = () => useSession((session) => session.side);
export const useUnit = () => useSession((session) => session.unit);

/** Whether the member's role allows acting as a buyer, a supplier or an admin. */
export const useCanAct = (needed: Role) => useSession(({ member }) => member !== null && mayActAs(member.role, needed));
export const useIsAdmin = () => useCanAct('admin');
