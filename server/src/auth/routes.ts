import { codeSent, signedIn, signInInput } from '@fruit/domain/accounts/session';
import { noContent } from '../platform/http/replies';
import type { Feature } from '../platform/services';
import { transact } from '../platform/transaction';
import { mailCode } from './codes';
import { endSessions } from './sessions';
import { signInToDemo, signInWithCode } from './sign-in';

export const authRoutes: Feature = (api, services) => {
  api.post(
    '/auth/signin',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Without a code, mails one. With it, gives a token',
        security: [],
        body: signInInput,
        response: { 200: signedIn, 202: codeSent },
      },
    },
    async ({ body }, reply) => {
      if (services.config.demo) return signInToDemo(services, body);
      if (body.code !== undefined) return signInWithCode(services, body, body.code);
      return reply.code(202).send(await mailCode(services, body.email, body.language ?? 'en'));
    },
  );

  api.post(
    '/auth/signout',
    { config: { access: 'person' }, schema: { response: { 204: noContent } } },
    async ({ person }, reply) => {
      await transact(services, (tx) => endSessions(tx, person));
      return reply.code(204).send();
    },
  );
};
