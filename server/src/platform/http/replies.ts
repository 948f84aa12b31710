import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Attempt } from '../idempotency';
import type { JsonText } from '../json-text';

/** The response schema of a 204. */
export const noContent = z.undefined();

/** Lets a handler return JSON text where its route's schema describes the value. */
export function asJson<Value>(reply: { type(contentType: string): unknown }, text: JsonText<Value>): Value {
  reply.type('application/json; charset=utf-8');
  return text as Value;
}

export function attemptOf(
  request: Pick<FastifyRequest, 'actor' | 'headers' | 'body'> & { routeOptions: { url?: string } },
): Attempt {
  const key = request.headers['idempotency-key'];
  return {
    companyId: request.actor.companyId,
    route: request.routeOptions.url ?? '',
    key: key ? String(key) : undefined,
    body: request.body,
  };
}
