import { askOnce } from '../scene';
import { accountOperations } from './accounts';
import { marketOperations } from './market';
import { partnerOperations } from './partners';
import { tradeOperations } from './trade';

export const OPERATIONS = [...accountOperations, ...partnerOperations, ...marketOperations, ...tradeOperations];

const STATUS_OF_CODE = {
  forbidden: 403,
  company_required: 403,
  own_proposal: 403,
  not_found: 404,
  too_many_requests: 429,
  server_error: 500,
  unavailable: 503,
};

/** The zod schemas of everything that the running server takes, by the name of its row. */
export function servedOperations({ routes, services }) {
  const served = new Map();
  for (const { method, url, schema = {} } of routes) {
    if (!url.startsWith('/api/') || url === '/api/*' || method === 'HEAD') continue;
    served.set(`${method} ${url.slice('/api'.length)}`, {
      params: schema.params,
      query: schema.querystring,
      body: schema.body,
    });
  }
  for (const [event, { schema }] of services.realtime.clientEvents.byName)
    served.set(`EVENT ${event}`, { body: schema });
  return served;
}

async function emit(caller, event, payload) {
  try {
    const reply = await askOnce(caller, event, payload);
    return { status: reply.ok ? 200 : (STATUS_OF_CODE[reply.code] ?? 422), body: reply };
  } catch (error) {
    if (!error.data) throw error;
    return { status: error.data.status, body: error.data };
  }
}

function formOf(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}

export function addressOf(name, { params, query }) {
  const [method, pattern] = name.split(' ');
  const path = pattern.replace(/\/:(\w+)/g, (_, key) => `/${encodeURIComponent(String(params[key]).toWellFormed())}`);
  return { method, path: query ? `${path}?${new URLSearchParams(query)}` : path };
}

/** Sends a request or an event. An event's acknowledgement is given the status that a route would answer with. */
export function perform(caller, name, request) {
  const { method, path } = addressOf(name, request);
  if (method === 'EVENT') return emit(caller, path, request.body);
  return caller.send(method, path, request.form ? formOf(request.form) : request.body, request.headers);
}

export const isRead = (name) => name.startsWith('GET ');
