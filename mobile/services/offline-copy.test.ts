import AsyncStorage from '@react-native-async-storage/async-storage';
import { endSession } from '@/stores/session';
import { signInAs } from '@/testing/accounts';
import { flushOfflineCopies, offlineCopy } from './offline-copy';

const market = offlineCopy('market');
const storedCopies = async () =>
  AsyncStorage.multiGet((await AsyncStorage.getAllKeys()).filter((key) => key !== 'session'));

async function saveNow(value) {
  jest.advanceTimersByTime(1);
  market.save(() => value);
  await flushOfflineCopies();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  signInAs('ana');
});

test('a burst of changes is written once, with its time', async () => {
  const produce = jest.fn(() => ['latest']);
  for (let n = 0; n < 50; n++) market.save(produce);
  await jest.advanceTimersByTimeAsync(500);
  expect(await market.load()).toEqual({ value: ['latest'], savedAt: Date.now() });
  expect(produce).toHaveBeenCalledTimes(1);
});

test('a large copy is split under Android’s row limit, never inside an emoji, and shrinks again', async () => {
  const value = '🍊'.repeat(600_000) + '€'.repeat(900_000);
  await saveNow(value);
  for (const [, row] of await storedCopies()) {
    expect(Buffer.byteLength(row)).toBeLessThan(2_000_000);
    expect(Buffer.from(row).toString() === row).toBe(true);
  }
  expect((await market.load()).value === value).toBe(true);
  await saveNow('small');
  expect(await storedCopies()).toHaveLength(2);
});

test('a refused write keeps the earlier copy, and the next write works', async () => {
  await saveNow('earlier');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  await saveNow('refused');
  expect((await market.load()).value).toBe('earlier');
  await saveNow('later');
  expect((await market.load()).value).toBe('later');
});

test('a write that stops halfway gives no mixed copy', async () => {
  await saveNow('a'.repeat(600_000));
  AsyncStorage.multiSet.mockImplementationOnce(async ([[key, row]]) => {
    await AsyncStorage.setItem(key, row);
    throw new Error('quota exceeded');
  });
  await saveNow('b'.repeat(600_000));
  expect(await market.load()).toBeNull();
});

test('one member never reads another’s copy', async () => {
  await saveNow('of Ana');
  signInAs('ben');
  expect(await market.load()).toBeNull();
});

test('the end of a session wipes what is saved and what is waiting', async () => {
  await saveNow('saved');
  market.save(() => 'waiting');
  endSession();
  await flushOfflineCopies();
  expect(await storedCopies()).toEqual([]);
});
