import { health } from '@fruit/domain/accounts/session';
import { sql } from 'kysely';
import type { Feature } from '../services';

export const healthCheck: Feature = (api, { db, config }) => {
  api.get(
    '/health',
    { config: { access: 'public' }, schema: { security: [], response: { 200: health } } },
    async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' as const, demo: config.demo };
    },
  );
};
