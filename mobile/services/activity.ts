import type { ActivityItem, ReadMark, UnreadActivity } from '@fruit/domain/activity/schema';
import type { Page } from '@fruit/domain/paging';
import { http } from './http';

const PAGE_SIZE = 30;

export const fetchActivity = (cursor: string | undefined) =>
  http.get<Page<ActivityItem>>('/activity', { query: { cursor, limit: PAGE_SIZE } });
export const fetchUnread = () => http.get<UnreadActivity>('/activity/unread');
export const markRead = (mark: ReadMark) => http.post<UnreadActivity>('/activity/read', mark);
