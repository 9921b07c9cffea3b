import * as SecureStore from 'expo-secure-store';

const FORMAT = 1;

// A background poll must be able to read keys while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// An item may hold 2,048 bytes and a character takes up to four. AWS session tokens are longer.
const PART = /[^]{1,500}/gu;

const SLOTS = ['a', 'b'];

const read = (name) => SecureStore.getItemAsync(name, OPTIONS);
const partName = (name, slot, index) => `${name}.${slot}${index}`;

async function readPointer(name) {
  const pointer = JSON.parse(await read(name));
  return pointer?.format === FORMAT ? pointer : null;
}

// Last part first, so that an interrupted clearing leaves no gap to hide the rest behind.
async function clearSlot(name, slot) {
  let count = 0;
  while ((await read(partName(name, slot, count))) !== null) count += 1;
  while (count > 0) await SecureStore.deleteItemAsync(partName(name, slot, --count), OPTIONS);
}

/**
 * Text of any length that never leaves this device. A new value is written to the idle slot and
 * the pointer is switched last, so a crash leaves the old value or the new one, never a mixture.
 */
export const deviceKeychain = {
  async get(name) {
    const pointer = await readPointer(name);
    if (!pointer) return null;
    const parts = await Promise.all(
      Array.from({ length: pointer.parts }, (_, index) =>
        read(partName(name, pointer.slot, index)),
      ),
    );
    return parts.includes(null) ? null : parts.join('');
  },

  async set(name, text) {
    const [slot, oldSlot] = (await readPointer(name))?.slot === 'a' ? ['b', 'a'] : SLOTS;
    const parts = text.match(PART);
    await clearSlot(name, slot);
    for (const [index, part] of parts.entries()) {
      await SecureStore.setItemAsync(partName(name, slot, index), part, OPTIONS);
    }
    const pointer = { format: FORMAT, slot, parts: parts.length };
    await SecureStore.setItemAsync(name, JSON.stringify(pointer), OPTIONS);
    await clearSlot(name, oldSlot);
  },

  async remove(name) {
    await SecureStore.deleteItemAsync(name, OPTIONS);
    for (const slot of SLOTS) await clearSlot(name, slot);
  },
};
