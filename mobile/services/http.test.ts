import { i18n } from '@/locales/i18n';
import french from '@/locales/fr';
import { isOnline, onResync, useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { signInAs } from '@/testing/accounts';
import { errorMessage } from './api-error';
import { http } from './http';

const fetchMock = jest.fn();
const answer = (status, body?) => ({
  status,
  ok: status < 400,
  text: async () => (typeof body === 'string' ? body : (JSON.stringify(body) ?? '')),
});
const untilAborted = (signal) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('aborted'))));
const failureOf = (request) =>
  request.then(
    () => Promise.reject(new Error('The request succeeded.')),
    (error) => error,
  );

beforeEach(async () => {
  jest.useFakeTimers();
  global.fetch = fetchMock.mockReset();
  useConnection.setState({ reachable: true });
  signInAs('ana');
  await i18n.changeLanguage('en');
});

test('sends the token, the idempotency key and a JSON body', async () => {
  fetchMock.mockResolvedValue(answer(201, { id: 'o1' }));
  await expect(http.post('/orders', { packages: 2 }, { idempotencyKey: 'k1' })).resolves.toEqual({ id: 'o1' });
  expect(fetchMock.mock.calls[0][1]).toMatchObject({
    body: '{"packages":2}',
    headers: { Authorization: 'Bearer token-ana', 'Content-Type': 'application/json', 'Idempotency-Key': 'k1' },
  });
});

test('leaves the content type of an upload to fetch, which adds the boundary', async () => {
  fetchMock.mockResolvedValue(answer(201, {}));
  await http.post('/certificates', new FormData());
  expect(fetchMock.mock.calls[0][1].headers).toEqual({ Authorization: 'Bearer token-ana' });
});

test('escapes a query, drops its blanks and follows the cursor', async () => {
  fetchMock
    .mockResolvedValueOnce(answer(200, { items: [1], nextCursor: 'c' }))
    .mockResolvedValueOnce(answer(200, { items: [2], nextCursor: null }));
  await expect(http.all('/companies', { query: { q: 'a&b=c', type: '', country: undefined } })).resolves.toEqual([
    1, 2,
  ]);
  expect(fetchMock.mock.calls[1][0]).toMatch(/\/api\/companies\?limit=1000&q=a%26b%3Dc&cursor=c$/);
});

test.each([
  ['before the headers', (_url, { signal }) => untilAborted(signal)],
  ['after the headers', async (_url, { signal }) => ({ status: 200, ok: true, text: () => untilAborted(signal) })],
])('gives up after 15 s on a server that stalls %s', async (_when, stall) => {
  fetchMock.mockImplementation(stall);
  const settled = jest.fn();
  void failureOf(http.get('/me')).then(settled);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(settled.mock.calls[0][0].code).toBe('timeout');
});

test('goes offline on a failed call, and resyncs on the next that gets through', async () => {
  const resync = jest.fn();
  const stop = onResync(resync);
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed')).mockResolvedValue(answer(200, {}));
  expect((await failureOf(http.get('/me'))).code).toBe('offline');
  expect(isOnline()).toBe(false);
  await http.get('/health');
  expect(isOnline()).toBe(true);
  expect(resync).toHaveBeenCalledTimes(1);
  stop();
});

test('a call that its caller cancels is no sign of being offline', async () => {
  fetchMock.mockImplementation((_url, { signal }) => untilAborted(signal));
  const controller = new AbortController();
  const failure = failureOf(http.get('/companies', { signal: controller.signal }));
  controller.abort();
  await failure;
  expect(isOnline()).toBe(true);
});

test('a 401 ends the session', async () => {
  fetchMock.mockResolvedValue(answer(401, { code: 'unauthenticated' }));
  await failureOf(http.get('/me'));
  expect(useSession.getState()).toMatchObject({ token: null, member: null, company: null });
});

test.each([200, 401])('a %i meant for an earlier session does not touch the next', async (status) => {
  fetchMock.mockResolvedValue(answer(status, { secret: 'of Ana' }));
  const failure = failureOf(http.get('/orders'));
  signInAs('ben');
  expect((await failure).code).toBe('unauthenticated');
  expect(useSession.getState().token).toBe('token-ben');
});

test('translates a refusal and its fields by their codes', async () => {
  for (const [name, texts] of Object.entries(french)) i18n.addResourceBundle('fr', name, texts);
  await i18n.changeLanguage('fr');
  const fieldIssues = {
    deliveryDate: { code: 'delivery_before_cutoff', params: { date: '2027-01-12' } },
    lot: { code: 'newer_than_the_app' },
  };
  fetchMock.mockResolvedValue(
    answer(422, { code: 'invalid_input', fields: { deliveryDate: '…', lot: 'Unknown lot.' }, fieldIssues }),
  );
  const error = await failureOf(http.post('/orders', {}));
  expect(errorMessage(error)).toBe('Vérifiez les champs signalés.');
  expect(error.fields).toEqual({ deliveryDate: expect.stringContaining('12 janv. 2027'), lot: 'Unknown lot.' });
});

test('a proxy’s error page is reported as an unavailable server', async () => {
  fetchMock.mockResolvedValue(answer(502, '<html>Bad gateway</html>'));
  expect(await failureOf(http.get('/me'))).toMatchObject({ status: 502, code: 'unavailable' });
});
