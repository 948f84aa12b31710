import { HOUR_MS } from '@fruit/domain/dates';
import type { Feature } from '../platform/services';
import { forgetOldCodes } from './codes';
import { authRoutes } from './routes';
import { forgetIdleSessions } from './sessions';

export const auth: Feature = (api, services) => {
  services.jobs.every('forget old codes', HOUR_MS, () => forgetOldCodes(services));
  services.jobs.every('forget idle sessions', HOUR_MS, () => forgetIdleSessions(services));
  return authRoutes(api, services);
};
