import type { CodeSent, Health, Me, PreferenceChanges, SignedIn, SignInInput } from '@fruit/domain/accounts/session';
import { endSession, setAccount, setPendingPath, startSession, useSession } from '@/stores/session';
import { http } from './http';

export const fetchHealth = () => http.get<Health>('/health');

let latestRefresh = 0;

/** Reads the member, the company and what awaits them into the session. */
export async function refreshAccount(): Promise<void> {
  const refresh = ++latestRefresh;
  const account = await http.get<Me>('/me');
  if (refresh === latestRefresh) setAccount(account);
}

/** Without a code the server mails one and says so; with one, or in demo mode, the session starts. */
export async function signIn(input: SignInInput): Promise<CodeSent | undefined> {
  const { language } = useSession.getState();
  const answer = await http.post<CodeSent | SignedIn>('/auth/signin', { ...input, language });
  if (!('token' in answer)) return answer;
  startSession(answer.token);
  return undefined;
}

/** The device forgets the session at once, also offline, where the token is left to expire on the server. */
export function signOut(): void {
  http.post('/auth/signout').catch(() => undefined);
  setPendingPath(null);
  endSession();
}

export async function savePreferences(changes: PreferenceChanges): Promise<void> {
  await http.patch('/me', changes);
  await refreshAccount();
}
