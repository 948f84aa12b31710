import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { isOnline, onResync } from '@/stores/connection';
import { watchNetwork } from './network';

let stop;
const resync = jest.fn();
onResync(resync);

beforeEach(() => {
  jest.useFakeTimers();
  stop = watchNetwork();
});
afterEach(() => stop());

test('reachability is checked against our own server', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: expect.stringMatching(/\/api\/health$/), useNativeReachability: false }),
  );
});

test('airplane mode is offline at once, until the server answers again', async () => {
  global.fetch = jest
    .fn()
    .mockRejectedValueOnce(new TypeError('Network request failed'))
    .mockResolvedValue({ ok: true, status: 200, text: async () => '{}' });
  NetInfo.addEventListener.mock.calls[0][0]({ isConnected: false, isInternetReachable: false });
  expect(isOnline()).toBe(false);
  await jest.advanceTimersByTimeAsync(3000);
  expect(isOnline()).toBe(false);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(isOnline()).toBe(true);
  expect(resync).toHaveBeenCalledTimes(1);
  expect(fetch).toHaveBeenCalledTimes(2);
});

test('a return to the foreground resyncs', () => {
  const [, onChange] = AppState.addEventListener.mock.calls[0];
  onChange('background');
  expect(resync).not.toHaveBeenCalled();
  onChange('active');
  expect(resync).toHaveBeenCalledTimes(1);
});
