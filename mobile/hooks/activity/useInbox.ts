import { useMember } from '@/hooks/session';
import { useAction } from '@/hooks/useAction';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { fetchActivity } from '@/services/activity';
import { ACTIVITY, markAsRead } from './useUnread';

export function useInbox() {
  const inbox = usePagedQuery([...ACTIVITY, 'inbox', useMember().role], fetchActivity);
  const markAll = useAction(() => markAsRead({}));
  return { inbox, markAll, hasUnread: inbox.items.some((item) => !item.read) };
}
