import { isOnline, onResync } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { signInAs } from '@/testing/accounts';
import { latestSocket } from '@/testing/fake-socket';
import { realtime } from './realtime';

jest.mock('socket.io-client', () => jest.requireActual('@/testing/fake-socket'));

beforeEach(() => {
  jest.useFakeTimers();
  signInAs('ana');
  realtime.connect('token-ana');
});
afterEach(realtime.disconnect);

function waitForRetry() {
  const start = Date.now();
  jest.advanceTimersToNextTimer();
  return Date.now() - start;
}

test('delivers events until the listener unsubscribes', () => {
  const listener = jest.fn();
  const stop = realtime.on('order:updated', listener);
  latestSocket().push('order:updated', { id: 'o1' });
  latestSocket().push('link:updated', { id: 'l1' });
  stop();
  latestSocket().push('order:updated', { id: 'o2' });
  expect(listener.mock.calls).toEqual([[{ id: 'o1' }]]);
});

test('is offline after a drop, backs off up to 15 s, and resyncs once back', () => {
  const socket = latestSocket();
  socket.accept();
  const resync = jest.fn();
  const stop = onResync(resync);
  socket.drop();
  expect(isOnline()).toBe(false);

  const waits = [undefined, 503, 429, 403, undefined, undefined, undefined, undefined].map((status) => {
    const wait = waitForRetry();
    socket.refuse(status);
    return wait;
  });
  expect(socket.attempts).toBe(9);
  expect(waits[0]).toBeLessThanOrEqual(500);
  expect(waits[7]).toBeGreaterThanOrEqual(7500);
  expect(Math.max(...waits)).toBeLessThanOrEqual(15_000);

  waitForRetry();
  socket.accept();
  expect(isOnline()).toBe(true);
  expect(resync).toHaveBeenCalledTimes(1);
  socket.drop();
  expect(waitForRetry()).toBeLessThanOrEqual(500);
  stop();
});

test('a 401 ends the session and the retries', () => {
  latestSocket().refuse(401);
  jest.runAllTimers();
  expect(useSession.getState().token).toBeNull();
  expect(latestSocket().attempts).toBe(1);
});

test('a returning network cuts the wait short, and leaves a live socket alone', () => {
  latestSocket().refuse();
  realtime.retryNow();
  latestSocket().accept();
  realtime.retryNow();
  jest.runAllTimers();
  expect(latestSocket()).toMatchObject({ attempts: 2, connected: true });
});

test('a request gives its data, throws its refusal, and is not queued offline', async () => {
  const socket = latestSocket();
  socket.acknowledge = jest
    .fn()
    .mockReturnValueOnce({ ok: true, data: 7 })
    .mockReturnValueOnce({ ok: false, code: 'not_found' });
  await expect(realtime.request('message:send', {})).rejects.toMatchObject({ code: 'offline' });
  socket.accept();
  await expect(realtime.request('message:send', {})).resolves.toBe(7);
  await expect(realtime.request('join', 'thread:1')).rejects.toMatchObject({ code: 'not_found' });
  expect(socket.acknowledge).toHaveBeenCalledTimes(2);
});
