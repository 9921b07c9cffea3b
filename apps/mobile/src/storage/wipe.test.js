import { create } from 'zustand';

import { disk } from './disk';
import { KEYS, memberOf } from './keys';
import { keyValue } from './keyValue';
import { persistedSlice, slicesLoaded } from './persistedSlice';
import { secrets } from './secrets';
import { diskContents, resetDevice, watchWrites } from './testing/device';
import { deviceItems } from './testing/keychains';
import { wipeDevice } from './wipe';

async function openSlice(key) {
  const store = create(persistedSlice(key, () => ({ text: '' })));
  await slicesLoaded();
  return store;
}

beforeEach(resetDevice);

test('a slice comes back after a restart, and starts afresh if it is damaged', async () => {
  await (await openSlice(KEYS.drafts)).setState({ text: 'half a comment' });
  expect((await openSlice(KEYS.drafts)).getState().text).toBe('half a comment');

  await disk.write([[KEYS.drafts.name, '{"state":']]);
  expect((await openSlice(KEYS.drafts)).getState().text).toBe('');
});

test('a slice keeps its state when the disk is full, and saves it with the next change', async () => {
  const drafts = await openSlice(KEYS.drafts);
  const writes = watchWrites(0);
  await drafts.setState({ text: 'kept' });
  writes.room = Infinity;
  await drafts.setState({ text: 'kept' });
  await drafts.setState({ text: 'kept' });
  expect(writes.names).toEqual([KEYS.drafts.name]);
  expect((await openSlice(KEYS.drafts)).getState().text).toBe('kept');
});

test('a wipe leaves only the keys that are marked to survive', async () => {
  for (const key of Object.values(KEYS)) {
    for (const own of [key, memberOf(key, 'member')]) {
      await (key.secret ? secrets : keyValue).set(own, 'something');
    }
  }
  await wipeDevice();

  const survivors = Object.values(KEYS).filter((key) => key.survives && !key.secret);
  expect(survivors).toEqual(expect.arrayContaining([KEYS.preferences, KEYS.subscription]));
  expect(Object.keys(await diskContents()).sort()).toEqual(
    survivors.flatMap(({ name }) => [name, `${name}.member`]).sort(),
  );
  expect([...deviceItems.keys()].filter((name) => /token|vendor/.test(name))).toEqual([]);
});

test('a wipe resets slices in memory, and nothing is written back after it', async () => {
  const [drafts, preferences] = [await openSlice(KEYS.drafts), await openSlice(KEYS.preferences)];
  await drafts.setState({ text: 'private' });
  await preferences.setState({ text: 'dark' });
  await wipeDevice();
  expect([drafts.getState().text, preferences.getState().text]).toEqual(['', 'dark']);

  await drafts.setState({ text: 'late' });
  await keyValue.set(KEYS.inbox, ['late']);
  expect(Object.keys(await diskContents())).toEqual([KEYS.preferences.name]);
});
