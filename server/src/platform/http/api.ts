import compress from '@fastify/compress';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@fruit/domain/dates';
import { checkInput } from '@fruit/domain/validation';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  FastifySchemaCompiler,
  FastifyServerOptions,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import {
  requireAccess,
  requireActor,
  requirePerson,
  type Access,
  type Actor,
  type Authenticate,
  type Person,
} from '../callers';
import type { Config } from '../config';
import { invalidFields, notFound } from '../refusals';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Checked before the body is read. `member` unless a route says otherwise. */
    access?: Access;
  }
  interface FastifyRequest {
    caller: Person | undefined;
    readonly person: Person;
    readonly actor: Actor;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

const withoutBlanks = (query: unknown) =>
  Object.fromEntries(Object.entries(query ?? {}).filter(([, value]) => value !== ''));

const validator: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input: unknown) => {
    const { data, issues } = checkInput(schema, httpPart === 'querystring' ? withoutBlanks(input) : (input ?? {}));
    if (!issues) return { value: data };
    return { error: httpPart === 'params' ? notFound() : invalidFields(issues) };
  };

/** Response schemas only type the handlers and make the OpenAPI document. The tests hold every answer to them. */
export const compilersFactory = {
  buildValidator: () => validator,
  buildSerializer: () => () => JSON.stringify,
} as unknown as NonNullable<FastifyServerOptions['schemaController']>['compilersFactory'];

/** Many clients send the JSON content type even with no body, which Fastify refuses. */
function acceptEmptyJson(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
}

/** Everything that a request passes before and after its handler. */
export async function prepareApi(api: FastifyInstance, config: Config, authenticate: Authenticate): Promise<void> {
  acceptEmptyJson(api);

  api.decorateRequest('caller');
  api.decorateRequest('person', {
    getter(this: FastifyRequest) {
      return requirePerson(this.caller);
    },
  });
  api.decorateRequest('actor', {
    getter(this: FastifyRequest) {
      return requireActor(this.caller);
    },
  });

  // No cookies are used, so a page on another origin gains nothing without the token.
  await api.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition'],
    maxAge: 7200,
  });
  api.addHook('onRequest', async (request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (token) request.caller = await authenticate(token);
  });
  await api.register(rateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.caller?.email ?? request.ip,
  });
  api.addHook('preParsing', (request, _reply, _payload, done) => {
    requireAccess(request.caller, request.routeOptions.config.access ?? 'member');
    done();
  });
  await api.register(multipart);
  await api.register(compress, { encodings: ['gzip'], zlibOptions: { level: 3 }, globalDecompression: false });
}
