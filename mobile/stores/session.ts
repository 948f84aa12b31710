import type { Side } from '@fruit/domain/accounts/roles';
import type { Me } from '@fruit/domain/accounts/session';
import type { Language } from '@fruit/domain/languages';
import type { PriceUnit } from '@fruit/domain/units';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { deviceLanguage } from '@/locales/i18n';
import { createSignal } from '@/utils/signal';

export interface Session extends Omit<Me, 'email'> {
  token: string | null;
  /** Null until `GET /me` has answered for this token. */
  email: string | null;
  side: Side;
  unit: PriceUnit;
  /** The member whose side and unit these are. They outlast a sign-out, as the language does. */
  choicesOf: string | null;
  /** A link that was opened before signing in or setting up a company, to follow afterwards. */
  pendingPath: string | null;
}

const SIGNED_OUT = {
  token: null,
  email: null,
  member: null,
  company: null,
  invites: [],
  partnerInvitations: [],
  mailNotifications: true,
  mailIsSent: true,
} satisfies Partial<Session>;

// When storage is full or refused, the session still works until the app closes.
const forgivingStorage: StateStorage = {
  getItem: (name) => AsyncStorage.getItem(name),
  setItem: (name, value) => AsyncStorage.setItem(name, value).catch(() => undefined),
  removeItem: (name) => AsyncStorage.removeItem(name),
};

export const useSession = create<Session>()(
  persist(
    (): Session => ({
      ...SIGNED_OUT,
      language: deviceLanguage(),
      side: 'buyer',
      unit: 'kg',
      choicesOf: null,
      pendingPath: null,
    }),
    { name: 'session', storage: createJSONStorage(() => forgivingStorage), skipHydration: true },
  ),
);

const ended = createSignal();

/** Fires on sign-out, on a 401 and on leaving a company: whatever holds that member's data must drop it. */
export const onSessionEnd = ended.subscribe;

export const startSession = (token: string) => useSession.setState({ ...SIGNED_OUT, token });

export function endSession(): void {
  useSession.setState(SIGNED_OUT);
  ended.emit();
}

/** Company setup leads to Market unless an invitation says otherwise. On a new device, the company's type decides. */
function firstSide({ company, partnerInvitations }: Omit<Me, 'language'>, justSetUp: boolean): Side {
  if (justSetUp) return partnerInvitations[0]?.as ?? 'buyer';
  return company?.type === 'producer' || company?.type === 'importer' ? 'supplier' : 'buyer';
}

/** Takes in the server's account. The language stays the device's own choice. */
export function setAccount({ language, ...account }: Me): void {
  const before = useSession.getState();
  const { member, company } = account;
  const choices =
    member && company && member.uid !== before.choicesOf
      ? { choicesOf: member.uid, side: firstSide(account, before.email !== null), unit: company.preferredUnit }
      : {};
  const boundSide = member && member.role !== 'admin' ? { side: member.role } : {};
  useSession.setState({ ...account, ...choices, ...boundSide });
  if (before.company && before.company.id !== company?.id) ended.emit();
}

export const setUnit = (unit: PriceUnit) => useSession.setState({ unit });
export const setSide = (side: Side) => useSession.setState({ side });
export const setLanguage = (language: Language) => useSession.setState({ language });
export const setPendingPath = (pendingPath: string | null) => useSession.setState({ pendingPath });
