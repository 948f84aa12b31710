import { DAY_MS } from '@fruit/domain/dates';
import type { Feature } from '../platform/services';
import { forgetItemsBefore } from './inbox.queries';
import { mailPendingItems } from './mailing';
import { activityRoutes } from './routes';

const MAIL_EVERY_MS = 1000;
const KEPT_FOR_MS = 90 * DAY_MS;

export const activity: Feature = (api, services) => {
  const { jobs, db, clock } = services;
  jobs.every('mail activity', MAIL_EVERY_MS, () => mailPendingItems(services));
  jobs.every('forget old activity', DAY_MS / 4, () => forgetItemsBefore(db, clock.now() - KEPT_FOR_MS));
  return activityRoutes(api, services);
};
