import { router, useSegments, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { setPendingPath, useSession, type Session } from '@/stores/session';
import { HOME_OF, startOverAt } from '@/utils/routes';

export type Stage = 'signedOut' | 'loading' | 'newcomer' | 'member';

const ENTRY_ROUTES: Record<string, Stage> = { 'sign-in': 'signedOut', setup: 'newcomer', join: 'newcomer' };

function stageOf({ token, email, company }: Session): Stage {
  if (token === null) return 'signedOut';
  if (email === null) return 'loading';
  return company ? 'member' : 'newcomer';
}

export const useStage = () => useSession(stageOf);

/** Every route is for members, but for those by which one becomes a member. */
export const stageNeededBy = (routeName: string): Stage =>
  (routeName.startsWith('(auth)/') ? ENTRY_ROUTES[routeName.slice('(auth)/'.length)] : undefined) ?? 'member';

function enter(justSetUp: boolean): void {
  const { side, pendingPath, partnerInvitations } = useSession.getState();
  const wanted = pendingPath ?? (justSetUp && partnerInvitations.length > 0 ? '/partners' : null);
  const isTab = wanted !== null && /^\/(buyer|supplier)\//.test(wanted);
  setPendingPath(null);
  startOverAt(isTab ? wanted : HOME_OF[side]);
  if (wanted && !isTab) router.push(wanted);
}

/** Sends the user to the screen that their stage calls for, and later on to the link that they came by. */
export function useRouteGuard(): void {
  const stage = useStage();
  const routeName = useSegments().join('/');
  const href = useUnstableGlobalHref();
  const wasMember = useRef(false);

  const redirect = useEffectEvent(() => {
    if (stage === 'member') return enter(routeName === '(auth)/setup');
    // The screen that was open when a session ended is not a link to follow: another person may sign in next.
    if (stageNeededBy(routeName) === 'member' && routeName !== '' && !wasMember.current) setPendingPath(href);
    if (stage === 'signedOut') startOverAt('/sign-in');
    else startOverAt(useSession.getState().invites.length > 0 ? '/join' : '/setup');
  });

  const misplaced = stage !== 'loading' && stageNeededBy(routeName) !== stage;
  useEffect(() => {
    if (misplaced) redirect();
    else if (stage !== 'loading') wasMember.current = stage === 'member';
  }, [misplaced, stage]);
}
