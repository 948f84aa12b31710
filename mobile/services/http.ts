import { MAX_PAGE_SIZE } from '@fruit/domain/limits';
import type { Page } from '@fruit/domain/paging';
import { setReachable } from '@/stores/connection';
import { endSession, useSession } from '@/stores/session';
import { ApiError } from './api-error';
import { serverOrigin } from './server-address';

export const TIMEOUT_MS = 15_000;
/** 10 MB over a poor mobile network. */
const UPLOAD_TIMEOUT_MS = 180_000;

export type Query = Record<string, string | number | boolean | null | undefined>;

export interface RequestOptions {
  query?: Query;
  signal?: AbortSignal;
  idempotencyKey?: string;
}

export function apiUrl(path: string, query: Query = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined || value === null || value === '' ? [] : [[name, String(value)]],
  );
  return `${serverOrigin}/api${path}${pairs.length > 0 ? `?${new URLSearchParams(pairs).toString()}` : ''}`;
}

export function authHeaders(): Record<string, string> {
  const { token } = useSession.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** The time-out covers the body too: a poor network often stalls after the headers. */
async function exchange(url: string, init: RequestInit, timeoutMs: number, signal?: AbortSignal) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    const text = await response.text();
    setReachable(true);
    return { status: response.status, ok: response.ok, text };
  } catch (error) {
    if (signal?.aborted) throw error;
    if (controller.signal.aborted) throw new ApiError({ code: 'timeout' });
    setReachable(false);
    throw new ApiError({ code: 'offline' });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

async function send<Answer>(method: string, path: string, body: unknown, options: RequestOptions = {}) {
  const { token } = useSession.getState();
  const isUpload = body instanceof FormData;
  const headers = authHeaders();
  if (body !== undefined && !isUpload) headers['Content-Type'] = 'application/json';
  if (options.idempotencyKey) headers['Idempotency-Key'] = options.idempotencyKey;

  const { status, ok, text } = await exchange(
    apiUrl(path, options.query),
    { method, headers, body: isUpload ? body : JSON.stringify(body) },
    isUpload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
    options.signal,
  );

  // An answer that outlived its session must neither end the next one nor leak into it.
  if (token !== useSession.getState().token) throw new ApiError({ code: 'unauthenticated', status: 401 });
  if (status === 401) endSession();
  if (!ok) throw ApiError.fromResponse(status, text);
  return (text ? JSON.parse(text) : undefined) as Answer;
}

/** Paths are given without `/api`. Every failure is an ApiError. */
export const http = {
  get: <Answer>(path: string, options?: RequestOptions) => send<Answer>('GET', path, undefined, options),
  post: <Answer>(path: string, body?: unknown, options?: RequestOptions) => send<Answer>('POST', path, body, options),
  patch: <Answer>(path: string, body: unknown, options?: RequestOptions) => send<Answer>('PATCH', path, body, options),
  put: <Answer>(path: string, body: unknown, options?: RequestOptions) => send<Answer>('PUT', path, body, options),
  delete: (path: string, options?: RequestOptions) => send<undefined>('DELETE', path, undefined, options),

  /** Every page of a list. */
  async all<Item>(path: string, options: RequestOptions = {}): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | null = null;
    do {
      const query: Query = { limit: MAX_PAGE_SIZE, ...options.query, cursor };
      const page: Page<Item> = await http.get<Page<Item>>(path, { ...options, query });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  },
};
