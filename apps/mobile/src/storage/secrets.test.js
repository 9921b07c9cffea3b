import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { KEYS, memberOf } from './keys';
import { secrets } from './secrets';
import { resetDevice } from './testing/device';
import { deviceItems, syncedItems } from './testing/keychains';
import { wipeDevice } from './wipe';

const [one, two] = ['one', 'two'].map((id) => memberOf(KEYS.vendorKeys, id));
const LONG = { sessionToken: 'Ab1/'.repeat(1200), label: '🔥é'.repeat(900) };

beforeEach(resetDevice);

test('keeps every item on this device only, readable after the first unlock', async () => {
  await secrets.set(one, { clientSecret: 'first' });
  expect(await secrets.get(one)).toEqual({ clientSecret: 'first' });
  expect(new Set([...deviceItems.values()].map((item) => item.accessible))).toEqual(
    new Set([SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY]),
  );
  expect(syncedItems.size).toBe(0);
});

test('holds a value of over 2 KB, and leaves none of it behind when it is replaced', async () => {
  await secrets.set(one, LONG);
  expect(await secrets.get(one)).toEqual(LONG);
  await secrets.set(one, { clientSecret: 'short' });
  expect(JSON.stringify([...deviceItems])).not.toContain('Ab1/');
});

test('an interrupted write leaves the old value, and a wipe still finds its parts', async () => {
  await secrets.set(one, { clientSecret: 'old' });
  const spy = jest
    .spyOn(deviceItems, 'set')
    .mockImplementationOnce(Map.prototype.set)
    .mockImplementationOnce(() => {
      throw new Error('killed');
    });
  await expect(secrets.set(one, LONG)).rejects.toThrow('killed');
  spy.mockRestore();

  expect(await secrets.get(one)).toEqual({ clientSecret: 'old' });
  await wipeDevice();
  expect(deviceItems.size).toBe(0);
});

test('lists and erases the members of one key, and no other', async () => {
  await secrets.set(KEYS.sessionToken, 'token');
  await Promise.all([secrets.set(one, { id: 1 }), secrets.set(two, { id: 2 })]);
  await secrets.erase([one]);
  expect(await secrets.members(KEYS.vendorKeys)).toEqual([{ id: 2 }]);
  expect(await secrets.get(KEYS.sessionToken)).toBe('token');
});

if (Platform.OS === 'ios') {
  test('the sync toggle moves an item into iCloud Keychain and out again', async () => {
    await secrets.set(one, { clientSecret: 'moving' });
    await secrets.set(one, { clientSecret: 'moving' }, { synced: true });
    expect(syncedItems.get(one.name).accessible).toBe('AccessibleAfterFirstUnlock');
    expect(JSON.stringify([...deviceItems])).not.toContain('moving');
    expect(await secrets.get(one)).toEqual({ clientSecret: 'moving' });

    await secrets.set(one, { clientSecret: 'moving' });
    expect(syncedItems.size).toBe(0);
    expect(await secrets.get(one)).toEqual({ clientSecret: 'moving' });
  });

  test("a fresh install clears the last one's keys but not those of other devices", async () => {
    await secrets.set(one, { id: 1 });
    await secrets.set(two, { id: 2 }, { synced: true });
    await wipeDevice({ keepSynced: true });
    expect(deviceItems.size).toBe(0);
    expect(await secrets.members(KEYS.vendorKeys)).toEqual([{ id: 2 }]);
  });

  test('a wipe removes a synced item only once this device has taken it up', async () => {
    await secrets.set(one, { id: 1 }, { synced: true });
    deviceItems.clear();
    await wipeDevice();
    expect(syncedItems.size).toBe(1);

    await secrets.members(KEYS.vendorKeys);
    await wipeDevice();
    expect(syncedItems.size).toBe(0);
  });
} else {
  test('nothing syncs, even when asked to', async () => {
    await secrets.set(one, { id: 1 }, { synced: true });
    expect([secrets.canSync, syncedItems.size]).toEqual([false, 0]);
    expect(await secrets.get(one)).toEqual({ id: 1 });
  });
}
