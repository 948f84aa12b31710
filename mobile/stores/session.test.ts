import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountOf, signInAs } from '@/testing/accounts';
import { endSession, onSessionEnd, setAccount, setSide, setUnit, useSession } from './session';

test('the session comes back from storage after a restart', async () => {
  signInAs('ana');
  const stored = await AsyncStorage.getItem('session');
  endSession();
  expect(await AsyncStorage.getItem('session')).not.toMatch(/token-ana|ana@/);
  await AsyncStorage.setItem('session', stored);
  await useSession.persist.rehydrate();
  expect(useSession.getState()).toMatchObject({ token: 'token-ana', member: { uid: 'ana' } });
});

test('side and unit are remembered for the same member, and start afresh for another', () => {
  signInAs('ana');
  setSide('supplier');
  setUnit('pallet');
  endSession();
  signInAs('ana');
  expect(useSession.getState()).toMatchObject({ side: 'supplier', unit: 'pallet' });
  signInAs('ben');
  expect(useSession.getState()).toMatchObject({ side: 'buyer', unit: 'package' });
});

test('a new role moves the member to its side', () => {
  signInAs('carla');
  setAccount(accountOf('carla', { role: 'supplier' }));
  expect(useSession.getState().side).toBe('supplier');
});

test('closing the company drops its data', () => {
  signInAs('ana');
  const ended = jest.fn();
  onSessionEnd(ended);
  setAccount(accountOf('ana'));
  expect(ended).not.toHaveBeenCalled();
  setAccount({ ...accountOf('ana'), member: null, company: null });
  expect(ended).toHaveBeenCalledTimes(1);
});

test.each([
  ['signs in on a new device', false, [], 'supplier'],
  ['has just set up', true, [], 'buyer'],
  ['has just set up, invited as a supplier', true, [{ as: 'supplier' }], 'supplier'],
])('the first side of a producer who %s', (uid, justSetUp, partnerInvitations, side) => {
  const account = { ...accountOf(uid), partnerInvitations };
  endSession();
  if (justSetUp) setAccount({ ...account, member: null, company: null });
  setAccount({ ...account, company: { ...account.company, type: 'producer' } });
  expect(useSession.getState().side).toBe(side);
});
