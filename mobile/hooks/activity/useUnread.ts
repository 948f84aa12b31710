import type { Side } from '@fruit/domain/accounts/roles';
import type { ActivitySubject } from '@fruit/domain/activity/kinds';
import type { ReadMark } from '@fruit/domain/activity/schema';
import { useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useInvalidateOn } from '@/hooks/useInvalidateOn';
import { fetchUnread, markRead } from '@/services/activity';
import { refetchChanged } from '@/services/query-client';
import { useSession } from '@/stores/session';

export const ACTIVITY = ['activity'];

function useUnreadQuery() {
  const member = useSession((session) => session.member);
  // The role decides which sides the inbox holds.
  const queryKey = [...ACTIVITY, 'unread', member?.uid, member?.role];
  return useQuery({ queryKey, queryFn: fetchUnread, enabled: member !== null, staleTime: Infinity });
}

/** Counts unread items: all of them, or those of one side and some subjects. */
export function useUnreadCount() {
  const items = useUnreadQuery().data?.items ?? [];
  return (side?: Side, subjects?: readonly ActivitySubject[]) =>
    items.filter((item) => (!side || item.side === side) && (!subjects || subjects.includes(item.subject))).length;
}

/** Whether there is unread news of a link: it was accepted, or its terms changed. */
export const useHasLinkNews = (side: Side, partnerId: string) =>
  useUnreadQuery().data?.items.some((item) => item.side === side && item.subjectId === partnerId) ?? false;

export async function markAsRead(mark: ReadMark): Promise<void> {
  await markRead(mark);
  await refetchChanged(ACTIVITY);
}

/** Keeps the inbox live, and counts whatever is on screen as read, however the user got there. */
export function useActivityTracking(): void {
  useInvalidateOn('activity:new', ACTIVITY);
  const pathname = usePathname();
  const { data, dataUpdatedAt } = useUnreadQuery();
  const onScreen = (data?.items ?? [])
    .filter(
      ({ subject, subjectId }) =>
        pathname.endsWith(`/${subjectId}`) || (subject === 'link' && pathname === '/partners'),
    )
    .map(({ subjectId }) => subjectId)
    .join();

  useEffect(() => {
    // A mark that fails leaves the badge, and is tried again after the next refetch.
    if (onScreen) markAsRead({ subjectIds: onScreen.split(',') }).catch(() => undefined);
  }, [onScreen, dataUpdatedAt]);
}
