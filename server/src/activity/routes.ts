import { activityItem, readMark, unreadActivity } from '@fruit/domain/activity/schema';
import { pageOf, pageQuery } from '@fruit/domain/paging';
import type { Feature } from '../platform/services';
import { transact } from '../platform/transaction';
import { listInbox, listUnread, markRead } from './inbox.queries';

export const activityRoutes: Feature = (api, services) => {
  api.get(
    '/activity',
    { schema: { querystring: pageQuery, response: { 200: pageOf(activityItem) } } },
    ({ actor, query }) => listInbox(services.db, actor, query),
  );

  api.get('/activity/unread', { schema: { response: { 200: unreadActivity } } }, ({ actor }) =>
    listUnread(services.db, actor),
  );

  api.post(
    '/activity/read',
    { schema: { body: readMark, response: { 200: unreadActivity } } },
    async ({ actor, body }) => {
      await transact(services, (tx) => markRead(tx.db, actor, body));
      return listUnread(services.db, actor);
    },
  );
};
