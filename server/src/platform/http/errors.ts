import type { ErrorCode } from '@fruit/domain/errors/codes';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../database/types';
import { Refusal, conflict, refusal } from '../refusals';

const FRAMEWORK_ERRORS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media_type',
  429: 'too_many_requests',
};

/** Turns anything thrown into what the caller may be told. */
export const refusalMapper =
  (database: Database, log: FastifyBaseLogger) =>
  (error: unknown): Refusal => {
    if (error instanceof Refusal) return error;
    const cause = database.classify(error);
    if (cause === 'duplicate' || cause === 'deadlock') return conflict('conflict');
    if (cause === 'unavailable') return refusal(503, 'unavailable');
    const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
    const code = FRAMEWORK_ERRORS[status];
    if (code) return refusal(status, code);
    if (status < 500) return refusal(422, 'malformed_request');
    // A database error's other properties can quote the row.
    log.error({ stack: error instanceof Error ? error.stack : String(error) }, 'request failed');
    return refusal(500, 'server_error');
  };
