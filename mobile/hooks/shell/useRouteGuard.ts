import { router, useSegments, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef } from 'react';
import { setPendingPath, useSession, type Session } from '@/stores/session';
import { HOME_OF, startOverAt } from '@/utils/routes';
import { useAccountQuery } from './useLiveSession';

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

function entryOf(stage: 'signedOut' | 'newcomer'): string {
  if (stage === 'signedOut') return '/sign-in';
  return useSession.getState().invites.length > 0 ? '/join' : '/setup';
}

function enter(): void {
  const { side, pendingPath, partnerInvitations } = useSession.getState();
  const wanted = pendingPath ?? (partnerInvitations.length > 0 ? '/partners' : null);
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
  const sessionHolds = useAccountQuery().isSuccess;
  const openedAt = useRef(href);
  /** False while a saved session, which may have expired, still shows the link that started the app. */
  const wasInside = useRef(false);
  const redirectedFor = useRef<Stage>(undefined);

  useEffect(() => {
    if (stage === 'loading') return;
    if (stageNeededBy(routeName) === stage) {
      redirectedFor.current = undefined;
      wasInside.current = stage === 'member' && (sessionHolds || href !== openedAt.current);
    } else if (redirectedFor.current !== stage) {
      // One redirect passes through other routes on its way, and must not start again from each.
      redirectedFor.current = stage;
      // The screen that was open when a session ended is not a link to follow: another person may sign in next.
      if (stageNeededBy(routeName) === 'member' && routeName !== '' && !wasInside.current) setPendingPath(href);
      if (stage === 'member') enter();
      else startOverAt(entryOf(stage));
    }
  }, [stage, routeName, href, sessionHolds]);
}
