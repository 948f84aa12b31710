import { io } from 'socket.io-client';

/** One caller of the real API. `get`, `post` and the rest give `{status, body, headers}`; `ok.*` give the body or throw. */
export function createClient(url, token?) {
  async function send(method, path, body?, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answersJson = response.headers.get('content-type')?.includes('application/json') && bytes.length > 0;
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  async function sendOk(method, path, body?, headers?) {
    const response = await send(method, path, body, headers);
    if (response.status >= 300)
      throw new Error(`${method} ${path}: ${response.status} ${JSON.stringify(response.body)}`);
    return response.body;
  }

  const verbs = (call) => ({
    get: (path, query?) => call('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body?, headers?) => call('POST', path, body, headers),
    put: (path, body?) => call('PUT', path, body),
    patch: (path, body?) => call('PATCH', path, body),
    delete: (path) => call('DELETE', path),
  });
  const ok = verbs(sendOk);

  return {
    url,
    token,
    send,
    ...verbs(send),
    ok,
    /** The items of every page. */
    async all(path, query = {}) {
      const items = [];
      let cursor;
      do {
        const page = await ok.get(path, { ...query, ...(cursor && { cursor }) });
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
    /** A connected socket. `received(name)` gives the payloads so far, for use with `expect.poll`. */
    async connect() {
      const socket = io(url, { transports: ['websocket'], auth: { token }, reconnection: false, forceNew: true });
      const events = [];
      socket.onAny((name, payload) => events.push({ name, payload }));
      await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
      const received = (name) => events.filter((event) => event.name === name).map((event) => event.payload);
      return Object.assign(socket, { events, received });
    },
  };
}
